import { clamp, type Point, type Size } from '@nearside/protocol/features/control';
import type { Accessibility, Stroke } from '../../platform/accessibility';

/** Android rejects a duration of 0. */
const PRESS_DURATION_MS = 1;
const MOVE_DURATION_MS = 16;

/** Positions by pointer id, in display pixels. */
export type PointerPositions = ReadonlyMap<number, Point>;

/** Maps a position on the wire to a whole pixel of `display`, whatever the video's size. */
export function toDisplayPixel({ x, y }: Point, display: Size): Point {
  return {
    x: clamp(Math.floor(x * display.width), 0, display.width - 1),
    y: clamp(Math.floor(y * display.height), 0, display.height - 1),
  };
}

export type Touchscreen = ReturnType<typeof createTouchscreen>;

/** Turns pointer changes into chained gestures. Each call must finish before the next one starts. */
export function createTouchscreen(accessibility: Pick<Accessibility, 'dispatchGesture'>) {
  let pressedPointers: PointerPositions = new Map();

  /** Every pressed pointer takes part in each gesture, because Android cancels one that is left out. */
  async function dispatch(targets: PointerPositions, liftedIds: number[], durationMs: number) {
    const strokes = [...new Map([...pressedPointers, ...targets])].map(
      ([pointerId, to]): Stroke => ({
        pointerId,
        from: pressedPointers.get(pointerId) ?? to,
        to,
        isContinuation: pressedPointers.has(pointerId),
        willContinue: !liftedIds.includes(pointerId),
      }),
    );
    const hasEffect = strokes.some(
      ({ from, to, isContinuation, willContinue }) =>
        !isContinuation || !willContinue || from.x !== to.x || from.y !== to.y,
    );
    if (!hasEffect) return;
    const isCompleted = await accessibility.dispatchGesture(strokes, durationMs);
    const remainingStrokes = strokes.filter(({ willContinue }) => isCompleted && willContinue);
    pressedPointers = new Map(remainingStrokes.map(({ pointerId, to }) => [pointerId, to]));
  }

  const selectPointers = (positions: PointerPositions, isPressed: boolean) =>
    new Map([...positions].filter(([pointerId]) => pressedPointers.has(pointerId) === isPressed));

  return {
    isPressed: () => pressedPointers.size > 0,
    pressPointers: (positions: PointerPositions) =>
      dispatch(selectPointers(positions, false), [], PRESS_DURATION_MS),
    movePointers: (positions: PointerPositions, durationMs = MOVE_DURATION_MS) =>
      dispatch(selectPointers(positions, true), [], durationMs),
    /** Moves the pointers to `positions` and lifts them there. */
    liftPointers: (positions: PointerPositions, durationMs = PRESS_DURATION_MS) =>
      dispatch(selectPointers(positions, true), [...positions.keys()], durationMs),
    liftAllPointers: () => dispatch(new Map(), [...pressedPointers.keys()], PRESS_DURATION_MS),
  };
}
