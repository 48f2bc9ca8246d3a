import { useLayoutEffect, useRef, type ComponentProps } from 'react';

interface BitmapCanvasProps extends Omit<ComponentProps<'canvas'>, 'ref'> {
  image: ImageBitmap | OffscreenCanvas;
}

/** Displays `image` at its own resolution. */
export function BitmapCanvas({ image, ...props }: BitmapCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => canvasRef.current?.getContext('2d')?.drawImage(image, 0, 0), [image]);
  return <canvas ref={canvasRef} role="img" width={image.width} height={image.height} {...props} />;
}
