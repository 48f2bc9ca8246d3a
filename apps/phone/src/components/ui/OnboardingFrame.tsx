import { MOTION } from '@nearside/design';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortLandscape } from '../../hooks/use-is-short-landscape';
import { CONTENT_COLUMN, defineStyles, HEADER_BAR_HEIGHT, RADII, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ScreenFrame } from './ScreenFrame';

const STEP_NUMBERS = [1, 2, 3] as const;

interface OnboardingFrameProps {
  step: (typeof STEP_NUMBERS)[number];
  title: string;
  explanation: string;
  onBack?(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the three pairing steps: Scan, Confirm and Permissions. Sideways, it has two panes. */
export function OnboardingFrame({
  step,
  title,
  explanation,
  onBack,
  footer,
  children,
}: OnboardingFrameProps) {
  const styles = useStyles();
  const isShortLandscape = useIsShortLandscape();
  const { bottom } = useSafeAreaInsets();
  const stepBar = <StepBar step={step} onBack={onBack} />;
  const texts = (
    <View style={styles.texts}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="textSecondary">{explanation}</AppText>
    </View>
  );
  const body = (
    <Animated.View entering={FadeInRight.duration(MOTION.transitionMs)} style={styles.body}>
      {children}
    </Animated.View>
  );

  if (isShortLandscape) {
    return (
      <ScreenFrame>
        <View style={[styles.panes, { paddingBottom: bottom }]}>
          <View style={styles.pane}>
            {stepBar}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {texts}
              <View style={styles.paneFooter}>{footer}</View>
            </ScrollView>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.pane}
            contentContainerStyle={styles.content}
          >
            {body}
          </ScrollView>
        </View>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame footer={footer}>
      {stepBar}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {texts}
        {body}
      </ScrollView>
    </ScreenFrame>
  );
}

function StepBar({ step, onBack }: Pick<OnboardingFrameProps, 'step' | 'onBack'>) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-back" label="Back" color="text" onPress={onBack} />}
      <View style={[styles.segments, !onBack && styles.segmentsAtGutter]}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= step && styles.reachedSegment]} />
        ))}
      </View>
      <AppText
        variant="mono"
        color="textTertiary"
        aria-label={`Step ${step} of ${STEP_NUMBERS.length}`}
      >
        {step} / {STEP_NUMBERS.length}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    ...CONTENT_COLUMN,
    minHeight: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  segments: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    marginLeft: SPACING.xs,
    marginRight: SPACING.lg,
  },
  segmentsAtGutter: { marginLeft: SPACING.md },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: palette.raised },
  reachedSegment: { backgroundColor: palette.accent },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  paneFooter: { flexGrow: 1, justifyContent: 'flex-end' },
  texts: { gap: SPACING.sm },
  body: { flexGrow: 1, gap: SPACING.md },
}));
