import { drawRaster, type Color, type Raster } from '../../images/raster';

/** A line with round ends from (x1, y1) to (x2, y2), on a 24 by 24 grid. */
type Line = readonly [x1: number, y1: number, x2: number, y2: number];
type Ring = readonly [x: number, y: number, radius: number];

const GRID_SIZE = 24;
const STROKE_RADIUS = 0.8;

/** Connects the points (x, y), (x, y), ... of `coordinates`. */
function createPolyline(...coordinates: number[]): Line[] {
  return Array.from({ length: coordinates.length / 2 - 1 }, (_, index) => {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = coordinates.slice(2 * index);
    return [x1, y1, x2, y2];
  });
}

// prettier-ignore
const GLYPHS = {
  check: createPolyline(7, 12.5, 10.5, 16, 17, 8.5),
  lines: [[7.5, 8, 16.5, 8], [7.5, 12, 16.5, 12], [7.5, 16, 13, 16]],
  bubble: createPolyline(6.5, 7, 17.5, 7, 17.5, 15, 11, 15, 8, 17.5, 8, 15, 6.5, 15, 6.5, 7),
  pin: [[12, 10, 4], [12, 10, 0.4], ...createPolyline(8.7, 12.4, 12, 18, 15.3, 12.4)],
  bars: [[7.5, 17, 7.5, 13], [12, 17, 12, 7], [16.5, 17, 16.5, 10]],
  sun: [[12, 12, 2.8], [12, 5.5, 12, 6.5], [12, 17.5, 12, 18.5], [5.5, 12, 6.5, 12], [17.5, 12, 18.5, 12]],
  note: [[9.5, 15.5, 2], ...createPolyline(11.5, 15.5, 11.5, 6.5, 16, 8.5)],
  clock: [[12, 12, 6], ...createPolyline(12, 9, 12, 12, 14.2, 13.4)],
  envelope: [...createPolyline(6, 8, 18, 8, 18, 16.5, 6, 16.5, 6, 8), ...createPolyline(6, 8, 12, 13, 18, 8)],
  play: createPolyline(9.5, 7, 17, 12, 9.5, 17, 9.5, 7),
  mountain: [...createPolyline(5.5, 17, 10, 10, 13, 14.5, 15, 12.5, 18.5, 17, 5.5, 17), [16, 7.5, 0.6]],
  house: createPolyline(7, 11, 12, 6.5, 17, 11, 17, 17.5, 7, 17.5, 7, 11),
  wheels: [[8, 14.5, 2.6], [16, 14.5, 2.6], ...createPolyline(8, 14.5, 11, 9, 14.5, 9, 16, 14.5)],
} satisfies Record<string, (Line | Ring)[]>;
export type Glyph = keyof typeof GLYPHS;

function getDistance(shape: Line | Ring, x: number, y: number): number {
  if (shape.length === 3) return Math.abs(Math.hypot(x - shape[0], y - shape[1]) - shape[2]);
  const [x1, y1, x2, y2] = shape;
  const [deltaX, deltaY] = [x2 - x1, y2 - y1];
  const projection = ((x - x1) * deltaX + (y - y1) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(x - x1 - fraction * deltaX, y - y1 - fraction * deltaY);
}

/** Draws `glyph` in white on a gradient of `color`. */
export function drawAppIcon(
  { glyph, color }: { glyph: Glyph; color: Color },
  edgePixels: number,
): Raster {
  const shapes: (Line | Ring)[] = GLYPHS[glyph];
  return drawRaster(edgePixels, edgePixels, (x, y) => {
    const distance = Math.min(
      ...shapes.map((shape) => getDistance(shape, x * GRID_SIZE, y * GRID_SIZE)),
    );
    const coverage = ((STROKE_RADIUS - distance) * edgePixels) / GRID_SIZE + 0.5;
    const whiteness = Math.min(1, Math.max(coverage, 0.18 * (1 - y)));
    const blend = (channel: number) => channel + (255 - channel) * whiteness;
    return [blend(color[0]), blend(color[1]), blend(color[2])];
  });
}
