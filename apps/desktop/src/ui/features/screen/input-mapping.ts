import {
  clamp,
  keySchema,
  type Input,
  type Point,
  type Rect,
} from '@nearside/protocol/features/control';

/** `WheelEvent.deltaMode` counts pixels, lines or pages. */
const PIXELS_BY_DELTA_MODE = [1, 32, 600];
/** The wheel movement, in pixels, that zooms by a factor of e. */
const PINCH_PIXELS = 100;
const MAX_PINCH_STEP = 1.5;
/** Of the viewer's height. */
const PAGE_SCROLL_DISTANCE = 0.5;

type ClientPoint = Pick<MouseEvent, 'clientX' | 'clientY'>;
type Wheel = ClientPoint & Pick<WheelEvent, 'deltaX' | 'deltaY' | 'deltaMode' | 'ctrlKey'>;
type KeyDown = Pick<KeyboardEvent, 'key' | 'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey'>;

/** `element` shows `region` of the display. A point outside it maps to the region's edge. */
export function toDisplayPoint(
  { clientX, clientY }: ClientPoint,
  element: Rect,
  region: Rect,
): Point {
  return {
    x: Math.min(1, region.x + clamp((clientX - element.x) / element.width, 0, 1) * region.width),
    y: Math.min(1, region.y + clamp((clientY - element.y) / element.height, 0, 1) * region.height),
  };
}

/** Browsers report a touchpad's pinch as the wheel with Control. */
export function toWheelInput(wheel: Wheel, element: Rect, region: Rect): Input {
  const point = toDisplayPoint(wheel, element, region);
  const pixelsPerUnit = PIXELS_BY_DELTA_MODE[wheel.deltaMode] ?? 1;
  if (wheel.ctrlKey) {
    const scale = Math.exp((-wheel.deltaY * pixelsPerUnit) / PINCH_PIXELS);
    return { type: 'pinch', ...point, scale: clamp(scale, 1 / MAX_PINCH_STEP, MAX_PINCH_STEP) };
  }
  return {
    type: 'scroll',
    ...point,
    deltaX: clamp((wheel.deltaX * pixelsPerUnit) / element.width, -1, 1) * region.width,
    deltaY: clamp((wheel.deltaY * pixelsPerUnit) / element.height, -1, 1) * region.height,
  };
}

/** Returns null for a key that the browser handles: characters, paste, and Shift+Tab, which leaves. */
export function toKeyInput(
  { key, shiftKey, ctrlKey, metaKey, altKey }: KeyDown,
  region: Rect,
): Input | null {
  if (altKey || (key === 'Tab' && shiftKey)) return null;
  if (key === 'Escape') return { type: 'navigate', action: 'back' };
  if (key === 'PageDown' || key === 'PageUp') {
    const deltaY = (key === 'PageDown' ? 1 : -1) * PAGE_SCROLL_DISTANCE * region.height;
    return {
      type: 'scroll',
      x: region.x + region.width / 2,
      y: region.y + (region.height + deltaY) / 2,
      deltaX: 0,
      deltaY,
    };
  }
  const hasControl = ctrlKey || metaKey;
  const isCharacter = key.length === 1;
  const phoneKey = keySchema.safeParse(isCharacter ? key.toLowerCase() : key).data;
  if (!phoneKey || (isCharacter && !hasControl)) return null;
  return { type: 'key', key: phoneKey, hasShift: shiftKey, hasControl };
}
