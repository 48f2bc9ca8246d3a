import { getErrorText, type ErrorCode } from '@nearside/protocol';
import { useRef } from 'react';
import { useGoBack } from '../../hooks/use-go-back';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { Banner, Button, OnboardingFrame } from '../ui';
import type { CameraAccess } from './use-camera-access';
import { usePairingAdvice } from './use-pairing-advice';
import { Viewfinder } from './Viewfinder';

interface ScanStepProps {
  camera: CameraAccess;
  isConnecting: boolean;
  error: ErrorCode | null;
  onEnterManually(): void;
}

export function ScanStep({ camera, isConnecting, error, onEnterManually }: ScanStepProps) {
  const { pairing } = useRuntime().link;
  const {
    haptics,
    camera: { ScannerView },
  } = useServices();
  const goBack = useGoBack();
  const advice = usePairingAdvice(error);
  const lastScannedText = useRef<string | null>(null);

  /** The camera reports a code on every frame, but each code gets one attempt. */
  function handleScan(text: string) {
    if (isConnecting || text === lastScannedText.current) return;
    lastScannedText.current = text;
    haptics.play('selection');
    pairing.startWithQrCode(text);
  }

  function scanAgain() {
    lastScannedText.current = null;
    pairing.reset();
  }

  return (
    <OnboardingFrame
      step={1}
      title="Scan the code"
      explanation="Open Nearside on your computer and point the camera at the QR code it shows."
      onBack={goBack}
      footer={
        <Button
          variant="secondary"
          icon="keypad-outline"
          label="Enter code manually"
          onPress={onEnterManually}
        />
      }
    >
      {error && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={getErrorText(error)}
          message={advice}
          action={advice ? { label: 'Try again', onPress: scanAgain } : undefined}
        />
      )}
      <Viewfinder isConnecting={isConnecting}>
        {camera.status === 'granted' && (
          <ScannerView onScan={handleScan} onError={camera.reportFailure} />
        )}
      </Viewfinder>
    </OnboardingFrame>
  );
}
