/** Stands in for Android's image decoder. */
export interface ImageRenderer {
  /**
   * Returns an upright JPEG whose longer edge is at most `maxEdge` pixels. `source` is the content
   * of an image file, or SVG text. Rejects when it cannot be decoded.
   */
  renderJpeg(source: Uint8Array | string, maxEdge: number): Promise<Uint8Array>;
}
