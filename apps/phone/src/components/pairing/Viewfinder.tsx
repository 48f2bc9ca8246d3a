import { PALETTES } from '@nearside/design';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineStyles, RADII, SPACING, usePalette } from '../../theme';
import { AppText } from '../ui';

const TARGET_FRACTION = 0.7;
const CORNER_RADIUS = 18;
const CORNER_LENGTH = 20;

interface ViewfinderProps {
  isConnecting: boolean;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({ isConnecting, children }: ViewfinderProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Target
          width={size.width}
          height={size.height}
          color={isConnecting ? PALETTES.dark.success : PALETTES.dark.text}
        />
      </View>
      {isConnecting && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={palette.accent} />
          <AppText accessibilityLiveRegion="polite" variant="strong" style={styles.progressText}>
            Reaching your computer…
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Dims the preview outside a centred square, and marks the square's corners. */
function Target({ width, height, color }: { width: number; height: number; color: string }) {
  const side = Math.min(width, height) * TARGET_FRACTION;
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  const [radius, edge] = [CORNER_RADIUS, side - 2 * CORNER_RADIUS];
  const arc = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const square = `M${left + radius} ${top}h${edge}${arc(1, 1)}v${edge}${arc(-1, 1)}h${-edge}${arc(-1, -1)}v${-edge}${arc(1, -1)}z`;
  const corner = `M${left} ${top + radius + CORNER_LENGTH}v${-CORNER_LENGTH}${arc(1, -1)}h${CORNER_LENGTH}`;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 0H${width}V${height}H0z${square}`}
        fillRule="evenodd"
        fill="#000000"
        opacity={0.5}
      />
      {[0, 90, 180, 270].map((angle) => (
        <Path
          key={angle}
          d={corner}
          transform={`rotate(${angle} ${width / 2} ${height / 2})`}
          fill="none"
          stroke={color}
          strokeWidth={4}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

const useStyles = defineStyles((palette) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: PALETTES.dark.raised,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: palette.card,
  },
  progressText: { flex: 1 },
}));
