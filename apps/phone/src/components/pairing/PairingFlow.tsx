import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { selectComputer } from '../../stores/selection';
import { ConfirmStep } from './ConfirmStep';
import { ManualCodeStep } from './ManualCodeStep';
import { ScanStep } from './ScanStep';
import { useCameraAccess } from './use-camera-access';

/** Shows the step that the pairing attempt has reached. Leaving the route cancels the attempt. */
export function PairingFlow() {
  const { pairing } = useRuntime().link;
  const { haptics } = useServices();
  const state = useStore(pairing.store);
  const camera = useCameraAccess();
  const [isManualEntryChosen, setIsManualEntryChosen] = useState(false);

  useEffect(() => {
    const unsubscribe = pairing.store.subscribe((nextState) => {
      if (nextState.step === 'failed') haptics.play('rejection');
      if (nextState.step === 'paired') {
        haptics.play('confirmation');
        selectComputer(nextState.pairingId);
      }
    });
    return () => {
      unsubscribe();
      pairing.reset();
    };
  }, [pairing, haptics]);

  function chooseManualEntry(isChosen: boolean) {
    pairing.reset();
    setIsManualEntryChosen(isChosen);
  }

  if (state.step === 'paired') return <Redirect href="/setup" />;
  if (state.step === 'confirming') return <ConfirmStep {...state} />;

  const attempt = {
    isConnecting: state.step === 'connecting',
    error: state.step === 'failed' ? state.error : null,
  };
  const isCameraUsable = camera.status === 'checking' || camera.status === 'granted';
  if (isCameraUsable && !isManualEntryChosen) {
    return (
      <ScanStep {...attempt} camera={camera} onEnterManually={() => chooseManualEntry(true)} />
    );
  }
  return (
    <ManualCodeStep {...attempt} camera={camera} onScanInstead={() => chooseManualEntry(false)} />
  );
}
