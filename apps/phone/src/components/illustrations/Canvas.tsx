import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

interface CanvasProps {
  width: number;
  height: number;
  /** The colour of the halo behind the drawing. */
  glowColor: string;
  maxWidth: number;
  children: ReactNode;
}

/** A decorative drawing that scales with its parent's width. */
export function Canvas({ width, height, glowColor, maxWidth, children }: CanvasProps) {
  const glowId = useId();
  return (
    <View aria-hidden style={{ width: '100%', maxWidth, alignSelf: 'center' }}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={glowColor} stopOpacity={0.26} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse
            cx={width / 2}
            cy={height / 2}
            rx={width / 2}
            ry={height / 2}
            fill={`url(#${glowId})`}
          />
          {children}
        </Svg>
      </View>
    </View>
  );
}
