import { PRODUCT_NAME } from '@nearside/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { useServices } from '../../hooks/use-runtime';
import { SPACING } from '../../theme';
import { Mark } from '../illustrations/Mark';
import { AppText, BulletList, Card, Row, Screen, Section, Sheet } from '../ui';

const PRIVACY_FACTS = [
  {
    icon: 'lock-closed-outline',
    text: 'What you share is encrypted between this phone and your computer.',
  },
  { icon: 'cloud-outline', text: 'The relay passes it on, but cannot read it.' },
  { icon: 'eye-off-outline', text: 'No account, no ads and no analytics.' },
] as const;

export function AboutScreen() {
  const { appVersion } = useServices().device;
  const [shownLicense, setShownLicense] = useState<(typeof licenses)[number] | null>(null);
  const closeLicense = () => setShownLicense(null);

  return (
    <Screen title="About" hasBackButton>
      <Card isPadded style={styles.card}>
        <View style={styles.brand}>
          <Mark size={52} />
          <View style={styles.names}>
            <AppText variant="heading">{PRODUCT_NAME}</AppText>
            <AppText variant="mono" color="textTertiary">
              Version {appVersion}
            </AppText>
          </View>
        </View>
        <BulletList items={PRIVACY_FACTS} />
      </Card>
      <Section title="Open-source licences">
        {licenses.map((license) => (
          <Row
            key={license.name}
            title={license.name}
            subtitle={license.license}
            onPress={() => setShownLicense(license)}
          />
        ))}
      </Section>
      {shownLicense && (
        <Sheet
          title={shownLicense.name}
          onClose={closeLicense}
          actions={[{ label: 'Close', variant: 'secondary', onPress: closeLicense }]}
        >
          <AppText variant="caption" color="textSecondary">
            {shownLicense.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
