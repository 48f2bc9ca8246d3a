import { encodeBase64 } from '@nearside/protocol';

/** Above what any carrier's MMS limit leaves room for. The phone scales further as needed. */
const MAX_EDGE = 1600;
const JPEG_QUALITY = 0.85;

export interface Picture {
  id: string;
  name: string;
  jpegBase64: string;
}

/** Converts `file` to an upright JPEG without metadata. Rejects when it is no readable image. */
export async function readPicture(file: File): Promise<Picture> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot draw a ${canvas.width}x${canvas.height} canvas`);
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return {
    id: crypto.randomUUID(),
    name: file.name,
    jpegBase64: encodeBase64(new Uint8Array(await jpeg.arrayBuffer())),
  };
}
