import { PALETTES } from '@nearside/design';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import { Canvas } from './Canvas';
import { LaptopFigure, PhoneFigure } from './DeviceFigures';

/** Each glyph is stroked around the origin, on a tile that `transform` positions. */
const TILES = [
  {
    transform: 'translate(100 52) rotate(-10)',
    color: PALETTES.dark.success,
    glyphPath: 'M-8-7H8V4H0L-5 8V4H-8z',
  },
  {
    transform: 'translate(150 30) rotate(2)',
    color: PALETTES.dark.accent,
    glyphPath: 'M-6-9H2L7-4V9H-6zM-2 1H3M-2 5H3',
  },
  {
    transform: 'translate(200 40) rotate(11)',
    color: PALETTES.dark.warning,
    glyphPath: 'M-9 7L-3-2L1 3L4 0L9 7zM4-6h.1',
  },
];

/** A text, a file and a photo between the phone and the computer. */
export function TransferIllustration() {
  const palette = usePalette();
  return (
    <Canvas width={320} height={176} maxWidth={320} glowColor={palette.accent}>
      <Path
        d="M58 92C90 24 220 4 240 84"
        fill="none"
        stroke={palette.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.1 7"
      />
      <PhoneFigure transform="translate(26 62)" />
      <LaptopFigure transform="translate(168 86)" />
      {TILES.map(({ transform, color, glyphPath }) => (
        <G key={color} transform={transform}>
          <Circle r={24} fill={color} opacity={0.16} />
          <Rect x={-17} y={-17} width={34} height={34} rx={10} fill={color} />
          <Path
            d={glyphPath}
            fill="none"
            stroke={PALETTES.dark.onAccent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Canvas>
  );
}
