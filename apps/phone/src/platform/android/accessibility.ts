import type { Key, NavigationAction } from '@nearside/protocol/features/control';
import { NearsideAccessibility } from '../../../modules/nearside-accessibility';
import type { Accessibility } from '../accessibility';
import { toUnsubscribe } from './subscription';

/** `AccessibilityService.GLOBAL_ACTION_*`. */
const GLOBAL_ACTIONS: Record<NavigationAction, number> = {
  back: 1,
  home: 2,
  recents: 3,
  notifications: 4,
};

/** `KeyEvent.KEYCODE_*`. */
const KEY_CODES: Record<Key, number> = {
  ArrowUp: 19,
  ArrowDown: 20,
  ArrowLeft: 21,
  ArrowRight: 22,
  a: 29,
  c: 31,
  x: 52,
  z: 54,
  Tab: 61,
  Enter: 66,
  Backspace: 67,
  Delete: 112,
  Home: 122,
  End: 123,
};
const META_SHIFT_ON = 0x1;
const META_CTRL_ON = 0x1000;

export function createAccessibility(): Accessibility {
  return {
    getDisplayState: () => NearsideAccessibility.getDisplayState(),
    onDisplayStateChange: (listener) =>
      toUnsubscribe(NearsideAccessibility.addListener('onDisplayStateChange', listener)),
    dispatchGesture: (strokes, durationMs) =>
      NearsideAccessibility.dispatchGesture(
        strokes.map(({ from, to, ...stroke }) => ({
          ...stroke,
          fromX: from.x,
          fromY: from.y,
          toX: to.x,
          toY: to.y,
        })),
        durationMs,
      ),
    navigate: (action) => NearsideAccessibility.performGlobalAction(GLOBAL_ACTIONS[action]),
    commitText: (text) => NearsideAccessibility.commitText(text),
    sendKey: ({ key, hasShift, hasControl }) =>
      NearsideAccessibility.sendKey(
        KEY_CODES[key],
        (hasShift ? META_SHIFT_ON : 0) | (hasControl ? META_CTRL_ON : 0),
      ),
    getTextField: (packageName) => NearsideAccessibility.getTextField(packageName),
    setText: (packageName, text) => NearsideAccessibility.setText(packageName, text),
    setSelection: (packageName, start, end) =>
      NearsideAccessibility.setSelection(packageName, start, end),
    submitTextField: (packageName) => NearsideAccessibility.submitTextField(packageName),
  };
}
