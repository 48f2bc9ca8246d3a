import { MARK } from '@nearside/design';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme';

export function Mark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Path d={MARK.archPath} fill={palette.text} />
        <Path d={MARK.phonePath} fill={palette.accent} />
      </Svg>
    </View>
  );
}
