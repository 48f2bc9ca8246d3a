import type { ConnectionStatus } from '@nearside/design';
import { Circle, G, Path } from 'react-native-svg';
import { usePalette, type ColorName } from '../../theme';
import { Canvas } from './Canvas';
import { LaptopFigure, PhoneFigure } from './DeviceFigures';

interface RouteDrawing {
  color: ColorName;
  linePath: string;
  isDotted: boolean;
  nodeY: number;
  /** Stroked around the origin, inside the node. */
  glyphPath: string;
}

const STRAIGHT_LINE = 'M82 72H174';

const ROUTE_DRAWINGS: Record<ConnectionStatus, RouteDrawing> = {
  lan: {
    color: 'success',
    linePath: STRAIGHT_LINE,
    isDotted: false,
    nodeY: 72,
    glyphPath: 'M-9-3a13 13 0 0 1 18 0M-5 1.5a7.2 7.2 0 0 1 10 0M0 6v.1',
  },
  relay: {
    color: 'accent',
    linePath: 'M82 78C104 78 100 40 128 40S152 78 174 78',
    isDotted: false,
    nodeY: 40,
    glyphPath: 'M-5 6a4.5 4.5 0 0 1-.6-9A6 6 0 0 1 6-2a4 4 0 0 1-.5 8z',
  },
  offline: {
    color: 'textTertiary',
    linePath: STRAIGHT_LINE,
    isDotted: true,
    nodeY: 72,
    glyphPath: 'M-5-5L5 5M5-5L-5 5',
  },
  paused: {
    color: 'warning',
    linePath: STRAIGHT_LINE,
    isDotted: true,
    nodeY: 72,
    glyphPath: 'M-3.5-6V6M3.5-6V6',
  },
};

/** The phone, the computer and the route between them. */
export function LinkIllustration({ status }: { status: ConnectionStatus }) {
  const palette = usePalette();
  const { color, linePath, isDotted, nodeY, glyphPath } = ROUTE_DRAWINGS[status];
  const stroke = palette[color];
  return (
    <Canvas width={320} height={136} maxWidth={380} glowColor={stroke}>
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={isDotted ? '0.1 7' : undefined}
      />
      <G transform={`translate(128 ${nodeY})`}>
        <Circle r={25} fill={stroke} opacity={0.14} />
        <Circle r={18} fill={palette.card} stroke={stroke} strokeWidth={1.5} />
        <Path
          d={glyphPath}
          fill="none"
          stroke={stroke}
          strokeWidth={2.3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <PhoneFigure transform="translate(22 16)" />
      <LaptopFigure transform="translate(173 36)" isLit={!isDotted} />
    </Canvas>
  );
}
