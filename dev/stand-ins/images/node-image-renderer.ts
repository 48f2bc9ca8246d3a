import type { ImageRenderer } from './image-renderer';

const JPEG_QUALITY = 85;

/** Native code, as on Android. It reads HEIF with AV1 but not with HEVC. */
export const nodeImageRenderer: ImageRenderer = {
  async renderJpeg(source, maxEdge) {
    const { default: sharp } = await import('sharp');
    return sharp(typeof source === 'string' ? Buffer.from(source) : source)
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  },
};
