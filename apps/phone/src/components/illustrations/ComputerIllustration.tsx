import { usePalette } from '../../theme';
import { Canvas } from './Canvas';
import { LaptopFigure } from './DeviceFigures';

interface ComputerIllustrationProps {
  maxWidth: number;
  isLit?: boolean;
}

export function ComputerIllustration({ maxWidth, isLit = true }: ComputerIllustrationProps) {
  const palette = usePalette();
  return (
    <Canvas width={148} height={100} maxWidth={maxWidth} glowColor={palette.accent}>
      <LaptopFigure transform="translate(8 8)" isLit={isLit} />
    </Canvas>
  );
}
