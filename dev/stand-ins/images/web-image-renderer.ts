import type { ImageRenderer } from './image-renderer';

const JPEG_QUALITY = 0.85;

async function decodeImage(source: Uint8Array | string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(
    typeof source === 'string'
      ? new Blob([source], { type: 'image/svg+xml' })
      : new Blob([source.slice()]),
  );
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

export const webImageRenderer: ImageRenderer = {
  async renderJpeg(source, maxEdge) {
    const image = await decodeImage(source);
    const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
    const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
    const canvas = new OffscreenCanvas(scaleEdge(image.width), scaleEdge(image.height));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
