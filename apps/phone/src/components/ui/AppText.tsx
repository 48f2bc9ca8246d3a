import type { TypeStyleName } from '@nearside/design';
import { Text, type TextProps } from 'react-native';
import { getTextStyle, usePalette, type ColorName } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TypeStyleName;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant),
        { color: palette[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
    />
  );
}
