import type { Scheduler } from '@nearside/link';
import type { Stroke } from '@nearside/phone/src/platform/accessibility';
import type { Point } from '@nearside/protocol/features/control';
import type { DisplayStandIn } from '.';
import { containsPoint, DENSITY } from './layout';
import type { SimulatedWindow } from './types';

const TOUCH_SLOP_DP = 8;
const LONG_PRESS_TIMEOUT_MS = 400;

interface Touch {
  window: SimulatedWindow;
  start: Point;
  startTime: number;
  isDrag: boolean;
}

const toDp = ({ x, y }: Point): Point => ({ x: x / DENSITY, y: y / DENSITY });
const getDistance = (first: Point, second: Point) =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Recognizes clicks, long presses, drags and pinches in injected strokes, as Android's views do. */
export function createTouchStandIn(display: DisplayStandIn, scheduler: Scheduler) {
  let pressedPointers = new Map<number, Point>();
  let touch: Touch | null = null;

  function cancelTouch() {
    pressedPointers = new Map();
    touch = null;
  }

  /** Android cancels a gesture that does not continue exactly the fingers that are down. */
  function continuesPressedPointers(strokes: Stroke[]): boolean {
    const continuations = strokes.filter(({ isContinuation }) => isContinuation);
    return (
      continuations.length === pressedPointers.size &&
      continuations.every(({ pointerId, from }) => {
        const position = pressedPointers.get(pointerId);
        return position !== undefined && getDistance(position, from) === 0;
      })
    );
  }

  function beginTouch(start: Point): Touch | null {
    const window = display.layOutWindows().find(({ bounds }) => containsPoint(bounds, start));
    if (!window) return null;
    display.focusWindow(window);
    return { window, start, startTime: scheduler.getMonotonicTime(), isDrag: false };
  }

  function moveTouch(current: Touch, first: Stroke, second: Stroke | undefined) {
    current.isDrag ||=
      second !== undefined || getDistance(toDp(first.to), current.start) > TOUCH_SLOP_DP;
    if (second)
      display.zoomWindow(
        current.window,
        getDistance(first.to, second.to) / getDistance(first.from, second.from),
      );
    else if (current.isDrag)
      display.scrollWindow(current.window, (first.from.y - first.to.y) / DENSITY);
  }

  function endTouch({ window, start, startTime, isDrag }: Touch) {
    const widget = window.widgets.find(({ bounds }) => containsPoint(bounds, start));
    if (isDrag || !widget || !containsPoint(window.viewport, start)) return;
    if (widget.onLongClick && scheduler.getMonotonicTime() - startTime >= LONG_PRESS_TIMEOUT_MS) {
      widget.onLongClick();
      display.notifyChange();
    } else {
      display.clickWidget(window, widget);
    }
  }

  return {
    cancelTouch,
    getPressedPointerCount: () => pressedPointers.size,

    /** Returns false when Android would cancel the gesture. */
    applyStrokes(strokes: Stroke[]): boolean {
      const [first, second] = strokes;
      if (!first || strokes.some(({ from, to }) => Math.min(from.x, from.y, to.x, to.y) < 0)) {
        throw new Error('strokes must not be empty or have a negative coordinate');
      }
      if (!strokes.some(({ isContinuation }) => isContinuation)) {
        touch = beginTouch(toDp(first.from));
      } else if (!continuesPressedPointers(strokes)) {
        cancelTouch();
        return false;
      }
      pressedPointers = new Map(
        strokes
          .filter(({ willContinue }) => willContinue)
          .map(({ pointerId, to }) => [pointerId, to]),
      );
      if (touch) moveTouch(touch, first, second);
      if (touch && pressedPointers.size === 0) endTouch(touch);
      return true;
    },
  };
}
