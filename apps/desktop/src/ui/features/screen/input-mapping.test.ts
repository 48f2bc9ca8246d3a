import { FULL_DISPLAY } from '@nearside/protocol/features/control';
import { expect, test } from 'vitest';
import { toDisplayPoint, toKeyInput, toWheelInput } from './input-mapping';

const ELEMENT = { x: 100, y: 50, width: 400, height: 800 };
const LOWER_HALF = { x: 0, y: 0.5, width: 1, height: 0.5 };
const WHEEL = { clientX: 300, clientY: 450, deltaX: 0, deltaY: 100, deltaMode: 0, ctrlKey: false };

const mapKey = (key: string, modifiers = {}) =>
  toKeyInput(
    { key, shiftKey: false, ctrlKey: false, metaKey: false, altKey: false, ...modifiers },
    FULL_DISPLAY,
  );

test('maps a click in an app window into that app’s region', () => {
  expect(toDisplayPoint({ clientX: 200, clientY: 450 }, ELEMENT, LOWER_HALF)).toEqual({
    x: 0.25,
    y: 0.75,
  });
});

test('keeps a drag that leaves the window inside its region', () => {
  expect(toDisplayPoint({ clientX: 900, clientY: -40 }, ELEMENT, LOWER_HALF)).toEqual({
    x: 1,
    y: 0.5,
  });
});

test('scrolls the content as far as the wheel scrolls a page', () => {
  expect(toWheelInput(WHEEL, ELEMENT, FULL_DISPLAY)).toMatchObject({
    type: 'scroll',
    deltaY: 0.125,
  });
});

test('zooms in for Control and an upward wheel', () => {
  expect(
    toWheelInput({ ...WHEEL, ctrlKey: true, deltaY: -100 }, ELEMENT, FULL_DISPLAY),
  ).toMatchObject({ type: 'pinch', scale: 1.5 });
});

test('sends Command+A as Control+A', () => {
  expect(mapKey('a', { metaKey: true })).toEqual({
    type: 'key',
    key: 'a',
    hasShift: false,
    hasControl: true,
  });
});

test.each([
  ['a character', 'a', {}],
  ['a character typed with AltGr', 'a', { ctrlKey: true, altKey: true }],
  ['paste', 'v', { ctrlKey: true }],
  ['Shift+Tab', 'Tab', { shiftKey: true }],
])('leaves %s to the browser', (_name, key, modifiers) => {
  expect(mapKey(key, modifiers)).toBeNull();
});
