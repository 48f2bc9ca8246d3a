import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import { Canvas } from './Canvas';
import { LaptopFigure, PhoneFigure } from './DeviceFigures';

/** The same conversation on a computer and on the phone beside it. */
export function WelcomeIllustration() {
  const palette = usePalette();
  return (
    <Canvas width={320} height={196} maxWidth={400} glowColor={palette.accent}>
      <LaptopFigure transform="translate(8 26) scale(1.8)" />
      <PhoneFigure transform="translate(246 62) scale(1.2)" />
      <Path
        d="M238 38q40-4 40 18"
        fill="none"
        stroke={palette.success}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.1 6"
      />
      <G transform="translate(266 32)">
        <Circle r={14} fill={palette.success} />
        <Path
          d="M-5-1h10v7H-5zM-3-1v-2.5a3 3 0 0 1 6 0V-1"
          fill="none"
          stroke={palette.onAccent}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </G>
    </Canvas>
  );
}
