import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { TYPE_STYLES, type TypeStyleName } from '@nearside/design';
import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, named `<family>-<weight>` after `TYPE_STYLES`. */
export const FONTS = {
  'sans-400': Inter_400Regular,
  'sans-500': Inter_500Medium,
  'sans-600': Inter_600SemiBold,
  'sans-700': Inter_700Bold,
  'mono-500': JetBrainsMono_500Medium,
  ...Ionicons.font,
};

export function getTextStyle(name: TypeStyleName): TextStyle {
  const { family, weight, size, lineHeight, letterSpacing } = TYPE_STYLES[name];
  return {
    fontFamily: `${family}-${weight}`,
    fontSize: size,
    lineHeight,
    letterSpacing,
    textTransform: name === 'section' ? 'uppercase' : 'none',
  };
}
