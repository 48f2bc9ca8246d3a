import { useId, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

/** A lit screen has the same colours in every palette, like a photograph. */
const SCREEN = {
  top: '#3d6bf2',
  bottom: '#8b5cf6',
  ink: '#ffffff',
  sun: '#ffd98a',
  sky: '#ff9d8a',
  hill: '#3a2a8c',
};
const BEZEL = '#141927';

interface FigureProps {
  /** An SVG transform that positions the figure. */
  transform: string;
  isLit?: boolean;
}

interface DisplayProps {
  width: number;
  height: number;
  radius: number;
  isLit: boolean;
  children: ReactNode;
}

function Display({ width, height, radius, isLit, children }: DisplayProps) {
  const palette = usePalette();
  const gradientId = useId();
  const isDark = palette.scheme === 'dark';
  const unlitBezel = isDark ? BEZEL : palette.outline;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={SCREEN.top} />
          <Stop offset={1} stopColor={SCREEN.bottom} />
        </LinearGradient>
      </Defs>
      <Rect
        width={width}
        height={height}
        rx={radius}
        fill={isLit ? BEZEL : unlitBezel}
        stroke={isDark ? palette.outline : 'none'}
        strokeWidth={1}
      />
      <Rect
        x={3}
        y={3}
        width={width - 6}
        height={height - 6}
        rx={radius - 3}
        fill={isLit ? `url(#${gradientId})` : palette.raised}
      />
      {isLit && children}
    </>
  );
}

/** A landscape photo of 30 by 24. */
function PhotoFigure({ transform }: FigureProps) {
  return (
    <G transform={transform}>
      <Rect width={30} height={24} rx={4} fill={SCREEN.sky} />
      <Circle cx={21.5} cy={8} r={3.5} fill={SCREEN.sun} />
      <Path d="M0 18l9-9 9 9 5-4 7 5v1a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4z" fill={SCREEN.hill} />
    </G>
  );
}

/** 52 by 104. */
export function PhoneFigure({ transform, isLit = true }: FigureProps) {
  return (
    <G transform={transform}>
      <Display width={52} height={104} radius={11} isLit={isLit}>
        <Rect x={8} y={19} width={27} height={10} rx={5} fill={SCREEN.ink} opacity={0.35} />
        <Rect x={20} y={33} width={24} height={10} rx={5} fill={SCREEN.ink} />
        <PhotoFigure transform="translate(8 47)" />
        <Rect x={26} y={75} width={18} height={10} rx={5} fill={SCREEN.ink} />
        <Rect x={18} y={95} width={16} height={2} rx={1} fill={SCREEN.ink} opacity={0.7} />
      </Display>
      <Circle cx={26} cy={9} r={1.8} fill={BEZEL} />
    </G>
  );
}

/** 132 by 84. */
export function LaptopFigure({ transform, isLit = true }: FigureProps) {
  const palette = usePalette();
  return (
    <G transform={transform}>
      <G transform="translate(9 0)">
        <Display width={114} height={77} radius={7} isLit={isLit}>
          <Path d="M7 3h29v71H7a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4z" fill={BEZEL} opacity={0.28} />
          {[13, 26, 39, 52].map((y, index) => (
            <G key={y} opacity={index === 0 ? 1 : 0.45}>
              <Circle cx={11.5} cy={y} r={3.6} fill={SCREEN.ink} />
              <Rect x={18} y={y - 1.4} width={13} height={2.8} rx={1.4} fill={SCREEN.ink} />
            </G>
          ))}
          <Rect x={42} y={9} width={34} height={9} rx={4.5} fill={SCREEN.ink} opacity={0.35} />
          <Rect x={75} y={21} width={30} height={9} rx={4.5} fill={SCREEN.ink} />
          <PhotoFigure transform="translate(42 32)" />
          <Rect x={83} y={48} width={22} height={9} rx={4.5} fill={SCREEN.ink} />
          <Rect x={42} y={63} width={63} height={6} rx={3} fill={SCREEN.ink} opacity={0.25} />
        </Display>
      </G>
      <Path d="M0 78h132v1a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5z" fill={palette.outline} />
      <Path
        d="M55 78h22a2.5 2.5 0 0 1-2.5 2.5h-17A2.5 2.5 0 0 1 55 78z"
        fill={BEZEL}
        opacity={0.5}
      />
    </G>
  );
}
