import jpeg from 'jpeg-js';
import type { ImageCodec } from './raster';

const JPEG_QUALITY = 85;

export const nodeImageCodec: ImageCodec = {
  async decodeJpeg(bytes) {
    const { width, height, data } = jpeg.decode(bytes, { useTArray: true });
    return { width, height, data: new Uint8ClampedArray(data) };
  },
  encodeJpeg: async (raster) => jpeg.encode(raster, JPEG_QUALITY).data,
};
