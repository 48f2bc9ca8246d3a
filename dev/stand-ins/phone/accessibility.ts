import { applyKey, insertText } from '@nearside/phone/src/features/control/text-editing';
import type {
  Accessibility,
  DisplayWindow,
  TextField,
} from '@nearside/phone/src/platform/accessibility';
import type { Rect } from '@nearside/protocol/features/control';
import { createStore } from 'zustand/vanilla';
import type { StandInContext } from './context';
import type { DisplayStandIn } from './display';
import { DENSITY, splitDisplay } from './display/layout';
import { NEARSIDE_APP } from './display/system-apps';
import { createTouchStandIn } from './display/touch';
import type { Widget } from './display/types';

function toPixels({ x, y, width, height }: Rect): Rect {
  return { x: x * DENSITY, y: y * DENSITY, width: width * DENSITY, height: height * DENSITY };
}

export function createAccessibilityStandIn(
  { permissions, lifecycle, scheduler }: StandInContext,
  display: DisplayStandIn,
) {
  /** The service has an input connection from Android 14. */
  const store = createStore(() => ({ hasInputConnection: true }));
  const touch = createTouchStandIn(display, scheduler);
  const isEnabled = () => permissions.isGranted('accessibility');

  function listWindows(): DisplayWindow[] {
    const windows = display.layOutWindows().map(({ app, bounds, isFocused }): DisplayWindow => ({
      type: 'application',
      packageName: app.packageName,
      isOwn: app === NEARSIDE_APP,
      isFocused,
      hasConfirmButton: false,
      bounds: toPixels(bounds),
    }));
    const { divider } = splitDisplay(display.getSize(), windows.length);
    if (!divider) return windows;
    return [
      {
        type: 'divider',
        packageName: 'com.android.systemui',
        isOwn: false,
        isFocused: false,
        hasConfirmButton: false,
        bounds: toPixels(divider),
      },
      ...windows,
    ];
  }

  function findFocusedWidget(packageName: string | null): Widget | undefined {
    const window = display
      .layOutWindows()
      .find(({ app, isFocused }) =>
        packageName === null ? isFocused : app.packageName === packageName,
      );
    return isEnabled()
      ? window?.widgets.find(({ id }) => id === window.focusedWidgetId)
      : undefined;
  }

  function editField(
    packageName: string | null,
    edit: (field: TextField) => Partial<TextField> | null,
  ): boolean {
    const field = findFocusedWidget(packageName)?.field;
    if (!field) return false;
    Object.assign(field, edit(field));
    display.notifyChange();
    return true;
  }

  function submitField(packageName: string | null): boolean {
    const widget = findFocusedWidget(packageName);
    widget?.onSubmit?.();
    display.notifyChange();
    return widget !== undefined;
  }

  const accessibility: Accessibility = {
    async getDisplayState() {
      if (!isEnabled()) return null;
      const { width, height } = toPixels({ x: 0, y: 0, ...display.getSize() });
      return {
        width,
        height,
        isLocked: !lifecycle.store.getState().isScreenOn,
        windows: listWindows(),
      };
    },
    onDisplayStateChange(listener) {
      const subscriptions = [
        display.store,
        lifecycle.store,
        permissions.store,
        permissions.promptStore,
      ].map((source) => source.subscribe(() => listener()));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async dispatchGesture(strokes, durationMs) {
      const isCompleted = isEnabled() && touch.applyStrokes(strokes);
      await new Promise<void>((resolve) => scheduler.schedule(durationMs, resolve));
      return isCompleted;
    },
    async navigate(action) {
      if (isEnabled()) display.navigate(action);
      return isEnabled();
    },
    commitText: async (text) =>
      store.getState().hasInputConnection && editField(null, (field) => insertText(field, text)),
    async sendKey(keyPress) {
      if (!store.getState().hasInputConnection) return false;
      const isSubmit = keyPress.key === 'Enter' && !findFocusedWidget(null)?.field?.isMultiline;
      return isSubmit ? submitField(null) : editField(null, (field) => applyKey(field, keyPress));
    },
    async getTextField(packageName) {
      const field = findFocusedWidget(packageName)?.field;
      return field
        ? { ...field, text: field.isPassword ? '•'.repeat(field.text.length) : field.text }
        : null;
    },
    setText: async (packageName, text) =>
      editField(packageName, () => ({
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      })),
    setSelection: async (packageName, selectionStart, selectionEnd) =>
      editField(packageName, () => ({ selectionStart, selectionEnd })),
    submitTextField: async (packageName) => submitField(packageName),
  };

  return {
    ...accessibility,
    store,
    setInputConnection: (hasInputConnection: boolean) => store.setState({ hasInputConnection }),
    getPressedPointerCount: touch.getPressedPointerCount,
    /** A real finger on the screen cancels the injected gesture. */
    touchScreen: touch.cancelTouch,
  };
}
