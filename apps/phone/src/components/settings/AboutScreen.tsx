import { PRODUCT_NAME, TAGLINE } from '@nearside/design';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/use-runtime';
import { SPACING } from '../../theme';
import { Mark } from '../illustrations/Mark';
import { AppText, Row, Screen, Section } from '../ui';

export function AboutScreen() {
  const router = useRouter();
  const { appVersion } = useServices().device;
  return (
    <Screen title="About" hasBackButton>
      <View accessible style={styles.brand}>
        <Mark size={84} />
        <AppText variant="headline" isCentered>
          {PRODUCT_NAME}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {TAGLINE}
        </AppText>
        <AppText variant="mono" color="textTertiary" isCentered>
          Version {appVersion}
        </AppText>
      </View>
      <Section title="Privacy">
        <Row
          icon="lock-closed-outline"
          tone="success"
          title="End-to-end encrypted"
          subtitle="Only this phone and your computer can read what you share"
        />
        <Row
          icon="cloud-outline"
          tone="success"
          title="The relay only passes it on"
          subtitle="It cannot read any of it"
        />
        <Row
          icon="eye-off-outline"
          tone="success"
          title="No tracking"
          subtitle="No account, ads or analytics"
        />
      </Section>
      <Section>
        <Row
          icon="code-slash-outline"
          title="Open-source licences"
          onPress={() => router.navigate('/licenses')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
