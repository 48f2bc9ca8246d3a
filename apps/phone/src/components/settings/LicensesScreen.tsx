import { useState } from 'react';
import licenses from '../../../assets/licenses.json';
import { AppText, CardSegment, ListScreen, Row, Sheet } from '../ui';

export function LicensesScreen() {
  const [shownLicense, setShownLicense] = useState<(typeof licenses)[number] | null>(null);
  const closeLicense = () => setShownLicense(null);

  return (
    <>
      <ListScreen
        title="Licences"
        hasBackButton
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
            <Row title={item.name} subtitle={item.license} onPress={() => setShownLicense(item)} />
          </CardSegment>
        )}
      />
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
    </>
  );
}
