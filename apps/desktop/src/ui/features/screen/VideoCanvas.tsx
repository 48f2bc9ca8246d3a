import type { Rect } from '@nearside/protocol/features/control';
import { useEffect, useRef } from 'react';
import styles from './Stage.module.css';
import type { Viewer } from './viewer';

/** Draws `region` of `frame` at its own resolution. */
export function drawRegion(canvas: HTMLCanvasElement, frame: VideoFrame, region: Rect): void {
  const { displayWidth, displayHeight } = frame;
  const width = Math.max(1, Math.round(region.width * displayWidth));
  const height = Math.max(1, Math.round(region.height * displayHeight));
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  canvas
    .getContext('2d', { alpha: false })
    ?.drawImage(frame, -Math.round(region.x * displayWidth), -Math.round(region.y * displayHeight));
}

/** Draws only the newest frame, once for each refresh of the display. */
export function VideoCanvas({ viewer, region }: { viewer: Viewer; region: Rect }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    let animationFrameId: number | null = null;

    function draw() {
      animationFrameId = null;
      const frame = viewer.getLatestFrame();
      if (frame && canvasRef.current) drawRegion(canvasRef.current, frame, region);
    }

    draw();
    const unsubscribe = viewer.onFrame(() => (animationFrameId ??= requestAnimationFrame(draw)));
    return () => {
      unsubscribe();
      if (animationFrameId !== null) cancelAnimationFrame(animationFrameId);
    };
  }, [viewer, region]);

  return (
    <canvas ref={canvasRef} role="img" aria-label="Your phone’s screen" className={styles.canvas} />
  );
}
