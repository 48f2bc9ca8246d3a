import { getErrorText, MAX_PAIRING_COUNT } from '@nearside/protocol';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { usePeers } from '../../hooks/use-computers';
import { AppText, Button, Screen, Sheet } from '../ui';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen() {
  const router = useRouter();
  const peers = usePeers();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const closeLimitSheet = () => setIsLimitSheetOpen(false);

  function addComputer() {
    if (peers.length < MAX_PAIRING_COUNT) router.navigate('/pair');
    else setIsLimitSheetOpen(true);
  }

  return (
    <Screen
      title="Devices"
      headerAction={
        <AppText
          variant="mono"
          color="textTertiary"
          aria-label={`${peers.length} of ${MAX_PAIRING_COUNT} computers paired`}
        >
          {peers.length} / {MAX_PAIRING_COUNT}
        </AppText>
      }
    >
      {peers.map((peer) => (
        <DeviceRow key={peer.pairingId} peer={peer} />
      ))}
      <Button variant="tonal" icon="add" label="Add computer" onPress={addComputer} />
      <AppText variant="caption" color="textTertiary" isCentered>
        Swipe right to rename, left to unpair.
      </AppText>
      {isLimitSheetOpen && (
        <Sheet
          icon="laptop-outline"
          tone="warning"
          title="No room for another computer"
          message={`${getErrorText('pairing_limit')}.`}
          onClose={closeLimitSheet}
          actions={[{ label: 'OK', onPress: closeLimitSheet }]}
        />
      )}
    </Screen>
  );
}
