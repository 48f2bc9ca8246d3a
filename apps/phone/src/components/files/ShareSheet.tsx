import type { Peer } from '@nearside/link';
import { getErrorText } from '@nearside/protocol';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useComputerName, usePeers, useRefusal, useSelectedPeer } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import type { SharedItem } from '../../platform/share-intake';
import { setPendingShare, usePendingShare } from '../../stores/pending-share';
import { usePalette } from '../../theme';
import { ChoiceRow, Row, Section, Sheet, showToast } from '../ui';
import type { ShareTarget } from './share-target';
import { SHARE_TARGETS } from './share-targets';
import { SharedItemsPreview } from './SharedItemsPreview';

const close = () => setPendingShare(null);

/** Asks what to do with the items that another app shared. */
export function ShareSheet() {
  const items = usePendingShare();
  const peers = usePeers();
  const selectedPeer = useSelectedPeer();
  const [chosenPairingId, setChosenPairingId] = useState<string>();
  const peer = peers.find(({ pairingId }) => pairingId === chosenPairingId) ?? selectedPeer;
  if (!items) return null;

  if (!peer) {
    return (
      <Sheet
        icon="laptop-outline"
        title="Pair a computer first"
        message="Nearside sends what you share to your computer. Pair one, then share again."
        onClose={close}
        actions={[{ label: 'OK', onPress: close }]}
      />
    );
  }
  return <TargetSheet items={items} peers={peers} peer={peer} onChoose={setChosenPairingId} />;
}

interface TargetSheetProps {
  items: SharedItem[];
  peers: Peer[];
  peer: Peer;
  onChoose(pairingId: string): void;
}

function TargetSheet({ items, peers, peer, onChoose }: TargetSheetProps) {
  const name = useComputerName(peer);
  const targets = SHARE_TARGETS.filter((target) => target.canHandle(items));
  return (
    <Sheet
      title={`Send to ${name}`}
      message={targets.length === 0 ? 'Nearside cannot send this kind of item.' : undefined}
      onClose={close}
      actions={[{ label: 'Cancel', variant: 'secondary', onPress: close }]}
    >
      <SharedItemsPreview items={items} />
      {peers.length > 1 && (
        <Section title="Computer">
          {peers.map((other) => (
            <ComputerRow
              key={other.pairingId}
              peer={other}
              isChecked={other === peer}
              onChoose={onChoose}
            />
          ))}
        </Section>
      )}
      {targets.length > 0 && (
        <Section>
          {targets.map((target) => (
            <TargetRow key={target.title} target={target} items={items} peer={peer} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

function ComputerRow({
  peer,
  isChecked,
  onChoose,
}: Pick<TargetSheetProps, 'peer' | 'onChoose'> & { isChecked: boolean }) {
  return (
    <ChoiceRow
      role="radio"
      icon="laptop-outline"
      title={useComputerName(peer)}
      isChecked={isChecked}
      onPress={() => onChoose(peer.pairingId)}
    />
  );
}

function TargetRow({
  target,
  items,
  peer,
}: Pick<TargetSheetProps, 'items' | 'peer'> & { target: ShareTarget }) {
  const runtime = useRuntime();
  const palette = usePalette();
  const refusal = useRefusal(peer, target.feature);
  const send = useAction(async () => {
    showToast(await target.send(items, { runtime, peer }), 'info');
    close();
  });
  const { icon, title, subtitle } = target;

  if (send.isPending) {
    return (
      <Row
        icon={icon}
        title={title}
        subtitle="Sending…"
        trailing={<ActivityIndicator aria-label="Sending" color={palette.accent} />}
      />
    );
  }
  if (refusal === null)
    return <Row icon={icon} title={title} subtitle={subtitle} onPress={send.run} />;
  if (refusal === 'offline' && target.isUsableOffline) {
    return (
      <Row
        icon={icon}
        title={title}
        subtitle="Not connected. It waits for up to 10 minutes"
        onPress={send.run}
      />
    );
  }
  return <Row icon={icon} tone="neutral" title={title} subtitle={getErrorText(refusal)} />;
}
