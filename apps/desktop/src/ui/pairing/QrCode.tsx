import { create } from 'qrcode';
import { useMemo } from 'react';

/** The light border that scanners need, in modules. */
const QUIET_ZONE_SIZE = 4;

function drawQrCode(text: string): { size: number; path: string } {
  // A screen shows no damage, and the lowest level gives the largest modules.
  const { size, data } = create(text, { errorCorrectionLevel: 'L' }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + QUIET_ZONE_SIZE} ${Math.floor(index / size) + QUIET_ZONE_SIZE}h1v1h-1z`
      : '',
  );
  return { size: size + 2 * QUIET_ZONE_SIZE, path: squares.join('') };
}

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, className }: { text: string; className?: string }) {
  const { size, path } = useMemo(() => drawQrCode(text), [text]);
  return (
    <svg
      role="img"
      aria-label="Pairing QR code"
      viewBox={`0 0 ${size} ${size}`}
      shapeRendering="crispEdges"
      className={className}
    >
      <rect width={size} height={size} fill="white" />
      <path d={path} fill="black" />
    </svg>
  );
}
