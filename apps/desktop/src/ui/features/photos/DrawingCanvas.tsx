import { useRef, type PointerEvent } from 'react';
import { BitmapCanvas } from './BitmapCanvas';
import { drawStroke, type Stroke } from './edits';
import styles from './PhotoEditor.module.css';

export type Pen = Pick<Stroke, 'color' | 'width'>;

interface DrawingCanvasProps {
  image: OffscreenCanvas;
  pen: Pen;
  onStroke(stroke: Stroke): void;
}

export function DrawingCanvas({ image, pen, onStroke }: DrawingCanvasProps) {
  const strokeRef = useRef<Stroke | null>(null);

  function extendStroke({
    currentTarget: canvas,
    clientX,
    clientY,
  }: PointerEvent<HTMLCanvasElement>) {
    const stroke = strokeRef.current;
    const context = stroke && canvas.getContext('2d');
    if (!context) return;
    const { left, top, width, height } = canvas.getBoundingClientRect();
    stroke.points.push({ x: (clientX - left) / width, y: (clientY - top) / height });
    drawStroke(context, { ...stroke, points: stroke.points.slice(-2) });
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>) {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    strokeRef.current = { type: 'stroke', ...pen, points: [] };
    extendStroke(event);
  }

  function finishStroke() {
    if (strokeRef.current) onStroke(strokeRef.current);
    strokeRef.current = null;
  }

  return (
    <BitmapCanvas
      image={image}
      aria-label="Edited photo"
      className={styles.drawing}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={finishStroke}
    />
  );
}
