import { PRODUCT_NAME, TAGLINE } from '@nearside/design';
import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortLandscape } from '../../hooks/use-is-short-landscape';
import { CONTENT_COLUMN, HEADER_BAR_HEIGHT, SPACING } from '../../theme';
import { Mark } from '../illustrations/Mark';
import { WelcomeIllustration } from '../illustrations/WelcomeIllustration';
import { PendingDeletionBanner } from '../settings/PendingDeletionBanner';
import { AppText, BulletList, Button, IconButton, ScreenFrame } from '../ui';

const BENEFITS = [
  { icon: 'chatbubbles-outline', text: 'Texts, calls, notifications, photos and files' },
  { icon: 'wifi-outline', text: 'Connects by itself, at home or away' },
  { icon: 'lock-closed-outline', text: 'End-to-end encrypted, with no account' },
] as const;

export function WelcomeScreen() {
  const router = useRouter();
  const isShortLandscape = useIsShortLandscape();
  return (
    <ScreenFrame
      footer={
        <Button
          label="Pair with computer"
          icon="qr-code-outline"
          onPress={() => router.navigate('/pair')}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Mark size={30} />
          <AppText variant="heading" style={styles.wordmark}>
            {PRODUCT_NAME}
          </AppText>
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/unpaired-settings')}
          />
        </View>
        <PendingDeletionBanner />
        <View style={[styles.pitch, isShortLandscape && styles.landscapePitch]}>
          <View style={isShortLandscape ? styles.sideIllustration : styles.illustration}>
            <WelcomeIllustration />
          </View>
          <View style={[styles.texts, isShortLandscape && styles.sideTexts]}>
            <AppText
              role="heading"
              variant={isShortLandscape ? 'headline' : 'title'}
              style={!isShortLandscape && styles.tagline}
            >
              {TAGLINE}
            </AppText>
            <BulletList items={BENEFITS} />
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  brand: {
    minHeight: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: -SPACING.md,
  },
  wordmark: { flex: 1 },
  pitch: { flexGrow: 1, gap: SPACING.lg },
  landscapePitch: { flexDirection: 'row', alignItems: 'flex-start' },
  sideIllustration: { width: 208 },
  texts: { gap: SPACING.lg },
  sideTexts: { flex: 1, gap: SPACING.md },
  // At 200%, the longest word still fits a 360 dp screen.
  tagline: { fontSize: 31, lineHeight: 38 },
  illustration: { flexGrow: 1, justifyContent: 'center' },
});
