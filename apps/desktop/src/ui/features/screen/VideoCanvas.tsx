import type { Rect, Size } from '@nearside/protocol/features/control';
import { useEffect, useRef } from 'react';
import styles from './Stage.module.css';
import type { Viewer } from './viewer';

/** Draws `region` of `frame`, scaled down to at most `maxWidth` pixels. */
export function drawRegion(
  canvas: HTMLCanvasElement,
  frame: VideoFrame,
  region: Rect,
  maxWidth = Infinity,
): void {
  const sourceWidth = region.width * frame.displayWidth;
  const sourceHeight = region.height * frame.displayHeight;
  const scale = Math.min(1, maxWidth / sourceWidth);
  const size: Size = {
    width: Math.max(1, Math.round(sourceWidth * scale)),
    height: Math.max(1, Math.round(sourceHeight * scale)),
  };
  if (canvas.width !== size.width || canvas.height !== size.height) Object.assign(canvas, size);

  const context = canvas.getContext('2d', { alpha: false });
  if (!context) return;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(
    frame,
    region.x * frame.displayWidth,
    region.y * frame.displayHeight,
    sourceWidth,
    sourceHeight,
    0,
    0,
    size.width,
    size.height,
  );
}

/** Draws only the newest frame, once for each refresh of the display. */
export function VideoCanvas({ viewer, region }: { viewer: Viewer; region: Rect }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let animationFrameId: number | null = null;

    const draw = () => {
      animationFrameId = null;
      const frame = viewer.getLatestFrame();
      if (frame) drawRegion(canvas, frame, region, canvas.clientWidth * devicePixelRatio);
    };
    const scheduleDraw = () => void (animationFrameId ??= requestAnimationFrame(draw));

    // It also reports the initial size.
    const resizeObserver = new ResizeObserver(scheduleDraw);
    resizeObserver.observe(canvas);
    const unsubscribe = viewer.onFrame(scheduleDraw);
    return () => {
      unsubscribe();
      resizeObserver.disconnect();
      if (animationFrameId !== null) cancelAnimationFrame(animationFrameId);
    };
  }, [viewer, region]);

  return (
    <canvas ref={canvasRef} role="img" aria-label="Your phone’s screen" className={styles.canvas} />
  );
}
