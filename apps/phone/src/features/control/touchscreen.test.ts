import { describe, expect, test, vi } from 'vitest';
import type { Stroke } from '../../platform/accessibility';
import { createTouchscreen, toDisplayPixel } from './touchscreen';
import { createWheel } from './wheel';

const DISPLAY = { width: 1080, height: 2400 };
const POINT = { x: 10, y: 20 };

function createRecordedTouchscreen() {
  const dispatchGesture = vi.fn(async (_strokes: Stroke[], _durationMs: number) => true);
  const listGestures = () => dispatchGesture.mock.calls.map(([strokes]) => strokes);
  return { dispatchGesture, listGestures, touchscreen: createTouchscreen({ dispatchGesture }) };
}

describe('toDisplayPixel', () => {
  test('maps a position in a 608x1024 video to the same spot of a 600x1024 display', () => {
    expect(toDisplayPixel({ x: 456 / 608, y: 256 / 1024 }, { width: 600, height: 1024 })).toEqual({
      x: 450,
      y: 256,
    });
  });

  test('keeps the far corner on the display', () => {
    expect(toDisplayPixel({ x: 1, y: 1 }, DISPLAY)).toEqual({ x: 1079, y: 2399 });
  });
});

describe('touchscreen', () => {
  test('continues a resting finger when another one is pressed', async () => {
    const { touchscreen, listGestures } = createRecordedTouchscreen();

    await touchscreen.pressPointers(new Map([[0, POINT]]));
    await touchscreen.pressPointers(new Map([[1, { x: 50, y: 50 }]]));

    expect(listGestures()[1]).toMatchObject([
      { pointerId: 0, from: POINT, to: POINT, isContinuation: true, willContinue: true },
      { pointerId: 1, isContinuation: false, willContinue: true },
    ]);
  });

  test('dispatches nothing for a move to the same pixel', async () => {
    const { touchscreen, listGestures } = createRecordedTouchscreen();
    await touchscreen.pressPointers(new Map([[0, POINT]]));

    await touchscreen.movePointers(new Map([[0, POINT]]));

    expect(listGestures()).toHaveLength(1);
  });

  test('does not continue a gesture that Android cancelled', async () => {
    const { touchscreen, dispatchGesture, listGestures } = createRecordedTouchscreen();
    dispatchGesture.mockResolvedValueOnce(false);
    await touchscreen.pressPointers(new Map([[0, POINT]]));

    await touchscreen.liftPointers(new Map([[0, POINT]]));

    expect(listGestures()).toHaveLength(1);
  });
});

describe('wheel', () => {
  const SMALL_STEP = { type: 'scroll', x: 0.5, y: 0.5, deltaX: 0, deltaY: 1 / 64 } as const;

  test('never turns a small step into a tap', async () => {
    const { touchscreen, listGestures } = createRecordedTouchscreen();

    await createWheel(touchscreen).scroll(SMALL_STEP, DISPLAY);

    expect(listGestures()).toEqual([]);
  });

  test('adds small steps up to one swipe', async () => {
    const { touchscreen, listGestures } = createRecordedTouchscreen();
    const wheel = createWheel(touchscreen);

    await wheel.scroll(SMALL_STEP, DISPLAY);
    await wheel.scroll(SMALL_STEP, DISPLAY);

    expect(listGestures()[1]).toMatchObject([{ from: { y: 1200 }, to: { y: 1125 } }]);
  });

  test('starts a swipe away from the edge of the display', async () => {
    const { touchscreen, listGestures } = createRecordedTouchscreen();

    await createWheel(touchscreen).scroll({ ...SMALL_STEP, y: 0, deltaY: 0.5 }, DISPLAY);

    expect(listGestures()[1]).toMatchObject([{ from: { y: 192 }, to: { y: 0 } }]);
  });
});
