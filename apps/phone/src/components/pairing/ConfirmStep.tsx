import { formatMatchNumber } from '@nearside/design';
import type { PhonePairingState } from '@nearside/link';
import { getErrorText } from '@nearside/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/use-go-back';
import { useIsShortLandscape } from '../../hooks/use-is-short-landscape';
import { useRuntime } from '../../hooks/use-runtime';
import { SPACING } from '../../theme';
import { ComputerIllustration } from '../illustrations/ComputerIllustration';
import { AppText, Banner, Button, Card, ChoiceRow, OnboardingFrame } from '../ui';

type ConfirmStepProps = Extract<PhonePairingState, { step: 'confirming' }>;

export function ConfirmStep({ desktopName, matchNumber, isWaiting, error }: ConfirmStepProps) {
  const { pairing } = useRuntime().link;
  const goBack = useGoBack();
  const isShortLandscape = useIsShortLandscape();
  const [isMatchConfirmed, setIsMatchConfirmed] = useState(false);

  return (
    <OnboardingFrame
      step={2}
      title="Confirm pairing"
      explanation="Allow only if your own computer shows this same number."
      onBack={goBack}
      footer={
        <View style={styles.buttons}>
          <Button variant="secondary" label="Cancel" onPress={goBack} style={styles.button} />
          <Button
            label="Allow"
            isDisabled={!isMatchConfirmed}
            isLoading={isWaiting}
            onPress={() => pairing.allow()}
            style={styles.button}
          />
        </View>
      }
    >
      {error && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={getErrorText(error)}
          message="Try Allow again, or cancel and scan a new code."
        />
      )}
      <View style={styles.computer}>
        {!error && !isShortLandscape && <ComputerIllustration maxWidth={190} />}
        <AppText variant="heading" isCentered>
          {desktopName}
        </AppText>
        <AppText
          variant="code"
          color="accent"
          isCentered
          style={styles.matchNumber}
          aria-label={`Match number ${Array.from(matchNumber).join(' ')}`}
        >
          {formatMatchNumber(matchNumber)}
        </AppText>
      </View>
      {isWaiting ? (
        <Banner icon="laptop-outline" title="Now confirm on the computer" />
      ) : (
        <Card>
          <ChoiceRow
            role="checkbox"
            title="The numbers match"
            isChecked={isMatchConfirmed}
            onPress={() => setIsMatchConfirmed(!isMatchConfirmed)}
          />
        </Card>
      )}
    </OnboardingFrame>
  );
}

const styles = StyleSheet.create({
  computer: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  // At 200%, the six digits still fit one line.
  matchNumber: { fontSize: 36, lineHeight: 46 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
