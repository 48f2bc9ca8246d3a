import { useState } from 'react';
import { View } from 'react-native';
import { useSetting } from '../../hooks/use-settings';
import { settingsSchema, type Settings } from '../../runtime/settings';
import { ChoiceRow, Row, Section, Sheet, type IconName } from '../ui';

const APPEARANCES: Record<
  Settings['appearance'],
  { title: string; subtitle?: string; icon: IconName }
> = {
  system: { title: 'System', subtitle: 'Follows Android', icon: 'phone-portrait-outline' },
  light: { title: 'Light', icon: 'sunny-outline' },
  dark: { title: 'Dark', icon: 'moon-outline' },
  amoled: { title: 'AMOLED', subtitle: 'Pure black', icon: 'contrast-outline' },
};

export function AppearanceRow() {
  const [appearance, setAppearance] = useSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Row
        icon="color-palette-outline"
        title="Appearance"
        subtitle={APPEARANCES[appearance].title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Appearance" onClose={close} actions={[{ label: 'Done', onPress: close }]}>
          <Section>
            <View role="radiogroup" aria-label="Appearance">
              {settingsSchema.shape.appearance.unwrap().options.map((option) => (
                <ChoiceRow
                  key={option}
                  role="radio"
                  {...APPEARANCES[option]}
                  isChecked={option === appearance}
                  onPress={() => setAppearance(option)}
                />
              ))}
            </View>
          </Section>
        </Sheet>
      )}
    </>
  );
}
