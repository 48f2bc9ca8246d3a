import type { Rect } from '@nearside/protocol/features/control';
import { drawRegion } from './VideoCanvas';

/** Downloads `region` of `frame` as a PNG named after the local time. */
export function saveScreenshot(frame: VideoFrame, region: Rect): void {
  const canvas = document.createElement('canvas');
  drawRegion(canvas, frame, region);
  // The Swedish format is ISO 8601 with a space. Windows forbids colons in file names.
  const time = new Date().toLocaleString('sv').replaceAll(':', '.');
  const link = document.createElement('a');
  link.href = canvas.toDataURL('image/png');
  link.download = `Phone screenshot ${time}.png`;
  link.click();
}
