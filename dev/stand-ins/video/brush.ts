import type { Rect } from '@nearside/protocol/features/control';
import type { Color } from '../images/raster';

export type Canvas = OffscreenCanvasRenderingContext2D;

export const COLORS = {
  page: '#f5f6fa',
  card: '#ffffff',
  text: '#1b1f2a',
  mutedText: '#667085',
  outline: '#b6bdcc',
};

export const formatColor = (color: Color, alpha = 1) => `rgb(${color.join(' ')} / ${alpha})`;

export function fillRoundRect(
  canvas: Canvas,
  { x, y, width, height }: Rect,
  radius: number,
  fill: string | CanvasGradient,
) {
  canvas.fillStyle = fill;
  canvas.beginPath();
  canvas.roundRect(x, y, width, height, radius);
  canvas.fill();
}

export function fillCircle(canvas: Canvas, x: number, y: number, radius: number, fill: string) {
  fillRoundRect(
    canvas,
    { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    radius,
    fill,
  );
}

export function strokePath(canvas: Canvas, path: string, color: string, lineWidth: number) {
  Object.assign(canvas, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
  canvas.stroke(new Path2D(path));
}

/** Runs `paint` with drawing limited to `bounds`. */
export function paintClipped(
  canvas: Canvas,
  { x, y, width, height }: Rect,
  radius: number,
  paint: () => void,
) {
  canvas.save();
  canvas.beginPath();
  canvas.roundRect(x, y, width, height, radius);
  canvas.clip();
  paint();
  canvas.restore();
}

interface TextStyle {
  size?: number;
  weight?: number;
  color?: string;
  align?: CanvasTextAlign;
  maxWidth?: number;
}

export function measureText(
  canvas: Canvas,
  text: string,
  { size = 15, weight = 400 }: TextStyle = {},
): number {
  canvas.font = `${weight} ${size}px Roboto, system-ui, sans-serif`;
  return canvas.measureText(text).width;
}

/** `y` is the middle of the line. Returns the width of the text. */
export function fillText(
  canvas: Canvas,
  text: string,
  x: number,
  y: number,
  style: TextStyle = {},
): number {
  const width = measureText(canvas, text, style);
  Object.assign(canvas, {
    fillStyle: style.color ?? COLORS.text,
    textAlign: style.align ?? 'left',
    textBaseline: 'middle',
  });
  canvas.fillText(text, x, y, style.maxWidth);
  return width;
}
