import { useServices } from '../../hooks/use-runtime';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

const INDICATORS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  role: keyof typeof INDICATORS;
  isChecked: boolean;
  onPress(): void;
  isDisabled?: boolean;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  isDisabled = false,
  ...content
}: ChoiceRowProps) {
  const { haptics } = useServices();
  const { checked, unchecked } = INDICATORS[role];
  const uncheckedColor = isDisabled ? 'hairline' : 'outline';

  function choose() {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      feedback="tint"
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={choose}
    >
      <RowContent
        tone={isChecked ? 'accent' : 'neutral'}
        {...content}
        trailing={
          <Icon
            name={isChecked ? checked : unchecked}
            size={26}
            color={isChecked ? 'accent' : uncheckedColor}
          />
        }
      />
    </Touchable>
  );
}
