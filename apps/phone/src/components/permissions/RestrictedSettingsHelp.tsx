import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import { BulletList, Row, Section, Sheet } from '../ui';

const STEPS = [
  { icon: 'information-circle-outline', text: 'Open Nearside’s App info.' },
  { icon: 'ellipsis-vertical', text: 'Tap the menu at the top, then “Allow restricted settings”.' },
  { icon: 'arrow-undo-outline', text: 'Come back here and tap Grant again.' },
] as const;

export function RestrictedSettingsHelp() {
  const { permissions } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const openAppInfo = useAction(() => permissions.openAppSettings().then(close));

  return (
    <Section>
      <Row
        icon="help-circle-outline"
        tone="neutral"
        title="Android won’t let you?"
        subtitle="Help with restricted settings"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Allow restricted settings"
          message="For apps installed outside an app store, Android locks SMS, notification access and accessibility until you unlock them."
          onClose={close}
          actions={[
            { label: 'Close', variant: 'secondary', onPress: close },
            { label: 'Open App info', onPress: openAppInfo.run },
          ]}
        >
          <BulletList items={STEPS} />
        </Sheet>
      )}
    </Section>
  );
}
