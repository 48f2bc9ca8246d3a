import { getErrorText, type ErrorCode } from '@nearside/protocol';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useGoBack } from '../../hooks/use-go-back';
import { useHardwareBack } from '../../hooks/use-hardware-back';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { getTextStyle } from '../../theme';
import { AppText, Banner, Button, OnboardingFrame, TextField } from '../ui';
import type { CameraAccess } from './use-camera-access';
import { usePairingAdvice } from './use-pairing-advice';

interface ManualCodeStepProps {
  camera: CameraAccess;
  isConnecting: boolean;
  error: ErrorCode | null;
  onScanInstead(): void;
}

export function ManualCodeStep({
  camera,
  isConnecting,
  error,
  onScanInstead,
}: ManualCodeStepProps) {
  const { pairing } = useRuntime().link;
  const goBack = useGoBack();
  const advice = usePairingAdvice(error);
  const [code, setCode] = useState('');
  const canScan = camera.status === 'granted';
  const submit = () => pairing.startWithManualCode(code);
  const leaveStep = canScan ? onScanInstead : goBack;

  useHardwareBack(leaveStep);

  function changeCode(text: string) {
    if (error) pairing.reset();
    setCode(text);
  }

  return (
    <OnboardingFrame
      step={1}
      title="Enter the code"
      explanation="Open Nearside on your computer. The 8 characters are shown with its QR code."
      onBack={leaveStep}
      footer={
        <Button
          label="Connect"
          isLoading={isConnecting}
          isDisabled={code.trim() === ''}
          onPress={submit}
        />
      }
    >
      <CameraNotice camera={camera} />
      <TextField
        label="Enter code manually"
        placeholder="XXXX-XXXX"
        value={code}
        error={error && getErrorText(error)}
        readOnly={isConnecting}
        autoFocus={canScan}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeCode}
        onSubmitEditing={submit}
        style={styles.code}
      />
      {advice && (
        <AppText variant="caption" color="textSecondary">
          {advice}
        </AppText>
      )}
      {canScan && (
        <Button
          variant="plain"
          icon="qr-code-outline"
          label="Scan the QR code instead"
          onPress={onScanInstead}
        />
      )}
    </OnboardingFrame>
  );
}

/** Explains why the scanner is not shown. */
function CameraNotice({ camera }: { camera: CameraAccess }) {
  const { permissions } = useServices();
  const openSettings = useAction(() => permissions.openAppSettings());
  const notice = { tone: 'warning', icon: 'camera-outline' } as const;

  switch (camera.status) {
    case 'denied':
      return (
        <Banner
          {...notice}
          title="Camera access is off"
          message="Allow it to scan the QR code, or type the code below."
          action={{ label: 'Allow camera', onPress: camera.request }}
        />
      );
    case 'blocked':
      return (
        <Banner
          {...notice}
          title="Camera access is blocked"
          message="Allow it under Permissions in App info, or type the code below."
          action={{ label: 'Open App info', onPress: openSettings.run }}
        />
      );
    case 'failed':
      return (
        <Banner
          {...notice}
          title="The camera did not start"
          message="Another app may be using it."
          action={{ label: 'Try again', onPress: camera.request }}
        />
      );
    case 'unavailable':
      return (
        <Banner {...notice} title="This phone has no camera" message="Type the code instead." />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  code: { ...getTextStyle('code'), fontSize: 24, lineHeight: 34, textAlign: 'center' },
});
