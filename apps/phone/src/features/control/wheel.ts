import { clamp, type InputOf, type Point, type Size } from '@nearside/protocol/features/control';
import { toDisplayPixel, type Touchscreen } from './touchscreen';

const SWIPE_DURATION_MS = 60;
/** A finger that rests before it lifts does not fling the content. */
const REST_DURATION_MS = 50;
/** Keeps a press away from the edges, where it would start a system gesture. */
const EDGE_MARGIN = 0.08;
/** Of the display's shorter edge. Android takes a shorter swipe for a tap. */
const MIN_SWIPE_DISTANCE = 0.05;
/** Of the display's shorter edge. Android ignores a pinch whose fingers are closer. */
const MIN_PINCH_SPAN = 0.48;
const MIN_PINCH_SCALE = 1.15;
const MAX_PINCH_SCALE = 1.7;

const toPositions = (points: Point[]) => new Map(points.entries());

/** Emulates a wheel with fingers. Steps too small for a gesture add up until they are large enough. */
export function createWheel(touchscreen: Touchscreen) {
  let pendingDelta = { x: 0, y: 0 };
  let pendingScale = 1;

  async function swipe(from: Point[], to: Point[], display: Size) {
    const toPixels = (points: Point[]) =>
      toPositions(points.map((point) => toDisplayPixel(point, display)));
    await touchscreen.pressPointers(toPixels(from));
    await touchscreen.movePointers(toPixels(to), SWIPE_DURATION_MS);
    await touchscreen.liftPointers(toPixels(to), REST_DURATION_MS);
  }

  return {
    async scroll({ x, y, deltaX, deltaY }: InputOf<'scroll'>, display: Size): Promise<void> {
      const delta = { x: pendingDelta.x + deltaX, y: pendingDelta.y + deltaY };
      const distance = Math.hypot(delta.x * display.width, delta.y * display.height);
      const isTooShort = distance < MIN_SWIPE_DISTANCE * Math.min(display.width, display.height);
      pendingDelta = isTooShort ? delta : { x: 0, y: 0 };
      if (isTooShort) return;
      const from = {
        x: clamp(x, EDGE_MARGIN, 1 - EDGE_MARGIN),
        y: clamp(y, EDGE_MARGIN, 1 - EDGE_MARGIN),
      };
      await swipe([from], [{ x: from.x - delta.x, y: from.y - delta.y }], display);
    },

    async pinch({ x, y, scale }: InputOf<'pinch'>, display: Size): Promise<void> {
      const totalScale = pendingScale * scale;
      const magnitude = Math.min(Math.max(totalScale, 1 / totalScale), MAX_PINCH_SCALE);
      pendingScale = magnitude < MIN_PINCH_SCALE ? totalScale : 1;
      if (magnitude < MIN_PINCH_SCALE) return;
      const narrowRadius =
        (MIN_PINCH_SPAN * Math.min(display.width, display.height)) / display.width / 2;
      const wideRadius = narrowRadius * magnitude;
      const centerX = clamp(x, EDGE_MARGIN + wideRadius, 1 - EDGE_MARGIN - wideRadius);
      const centerY = clamp(y, EDGE_MARGIN, 1 - EDGE_MARGIN);
      const getFingers = (radius: number) =>
        [-radius, radius].map((offset) => ({ x: centerX + offset, y: centerY }));
      const [fromRadius, toRadius] =
        totalScale > 1 ? [narrowRadius, wideRadius] : [wideRadius, narrowRadius];
      await swipe(getFingers(fromRadius), getFingers(toRadius), display);
    },
  };
}
