/** Fractions of the image's width and height, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  type: 'stroke';
  color: string;
  /** A fraction of the image's longer edge. */
  width: number;
  points: Point[];
}

/** Each edit applies to the result of the edits before it. */
export type Edit =
  | Stroke
  | { type: 'rotate'; direction: 1 | -1 }
  | ({ type: 'crop'; width: number; height: number } & Point);

export function createCanvasContext(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
  return context;
}

export function drawStroke(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  stroke: Stroke,
) {
  const { width, height } = context.canvas;
  context.strokeStyle = stroke.color;
  context.lineWidth = stroke.width * Math.max(width, height);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.beginPath();
  // The first point is repeated, so that a single click leaves a dot.
  for (const { x, y } of [...stroke.points.slice(0, 1), ...stroke.points])
    context.lineTo(x * width, y * height);
  context.stroke();
}

/** Returns a new canvas, or `context` itself after drawing on it. */
function applyEdit(context: OffscreenCanvasRenderingContext2D, edit: Edit) {
  const { canvas } = context;
  const { width, height } = canvas;
  switch (edit.type) {
    case 'stroke':
      drawStroke(context, edit);
      return context;
    case 'rotate': {
      const rotated = createCanvasContext(height, width);
      rotated.translate(height / 2, width / 2);
      rotated.rotate((edit.direction * Math.PI) / 2);
      rotated.drawImage(canvas, -width / 2, -height / 2);
      rotated.resetTransform();
      return rotated;
    }
    case 'crop': {
      const cropped = createCanvasContext(
        Math.max(1, Math.floor(edit.width * width)),
        Math.max(1, Math.floor(edit.height * height)),
      );
      cropped.drawImage(canvas, -Math.round(edit.x * width), -Math.round(edit.y * height));
      return cropped;
    }
  }
}

export function applyEdits(source: ImageBitmap, edits: Edit[]): OffscreenCanvas {
  const context = createCanvasContext(source.width, source.height);
  context.drawImage(source, 0, 0);
  return edits.reduce(applyEdit, context).canvas;
}
