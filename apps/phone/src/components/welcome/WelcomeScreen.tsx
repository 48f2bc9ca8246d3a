import { PRODUCT_NAME, TAGLINE } from '@nearside/design';
import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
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
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <AppText role="heading" variant="title" style={styles.tagline}>
          {TAGLINE}
        </AppText>
        <BulletList items={BENEFITS} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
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
  tagline: { fontSize: 31, lineHeight: 38 },
  illustration: { flexGrow: 1, justifyContent: 'center' },
});
