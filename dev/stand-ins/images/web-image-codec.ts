import type { ImageCodec } from './raster';

const JPEG_QUALITY = 0.85;

function createCanvasContext(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
  return context;
}

export const webImageCodec: ImageCodec = {
  async decodeJpeg(bytes) {
    const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
    const context = createCanvasContext(bitmap.width, bitmap.height);
    context.drawImage(bitmap, 0, 0);
    return context.getImageData(0, 0, bitmap.width, bitmap.height);
  },
  async encodeJpeg({ width, height, data }) {
    const context = createCanvasContext(width, height);
    context.putImageData(new ImageData(data, width, height), 0, 0);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
