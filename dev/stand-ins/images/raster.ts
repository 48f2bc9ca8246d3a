/** RGBA pixels, row by row. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** Stands in for Android's bitmap codecs. */
export interface ImageCodec {
  /** Rejects when `bytes` is not a JPEG. */
  decodeJpeg(bytes: Uint8Array): Promise<Raster>;
  encodeJpeg(raster: Raster): Promise<Uint8Array>;
}

export type Color = readonly [red: number, green: number, blue: number];

/** `getColor` receives coordinates from 0 to 1, measured from the top left corner. */
export function drawRaster(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Color,
): Raster {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data.set(getColor((column + 0.5) / width, (row + 0.5) / height), (row * width + column) * 4);
    }
  }
  return { width, height, data };
}

/** Scales `source` down, by nearest neighbor, until its longer edge is at most `maxEdge`. */
export function shrinkRaster(source: Raster, maxEdge: number): Raster {
  const scale = maxEdge / Math.max(source.width, source.height);
  if (scale >= 1) return source;
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  return drawRaster(scaleEdge(source.width), scaleEdge(source.height), (x, y) => {
    const offset =
      (Math.floor(y * source.height) * source.width + Math.floor(x * source.width)) * 4;
    const [red = 0, green = 0, blue = 0] = source.data.subarray(offset, offset + 3);
    return [red, green, blue];
  });
}
