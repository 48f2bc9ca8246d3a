import { describe, expect, test } from 'vitest';
import type { DisplayState, DisplayWindow } from '../../platform/accessibility';
import { getInputRefusal, getNavigationRefusal } from './input-guard';

const SIZE = { width: 1080, height: 2400 };
const APP_WINDOW: DisplayWindow = {
  type: 'application',
  packageName: 'org.example.notes',
  isOwn: false,
  isFocused: true,
  hasConfirmButton: false,
  bounds: { x: 0, y: 0, ...SIZE },
};
const DIALOG_BOUNDS = { x: 60, y: 900, width: 960, height: 600 };

function createState(...windows: Partial<DisplayWindow>[]): DisplayState {
  return {
    ...SIZE,
    isLocked: false,
    windows: windows.map((window) => ({ ...APP_WINDOW, ...window })),
  };
}

describe('getInputRefusal', () => {
  test.each<[string, Partial<DisplayWindow>]>([
    ['an ordinary app', {}],
    ['a dialog of an ordinary app', { hasConfirmButton: true }],
    ['the notification shade', { packageName: 'com.android.systemui', type: 'system' }],
    ['a page of the Settings app', { packageName: 'com.android.settings' }],
    ['an overlay without content', { packageName: null, type: 'system', isFocused: false }],
    [
      'the navigation bar',
      {
        packageName: 'com.android.systemui',
        type: 'system',
        isFocused: false,
        bounds: DIALOG_BOUNDS,
      },
    ],
    ['autofill suggestions', { packageName: 'android', isFocused: false, bounds: DIALOG_BOUNDS }],
  ])('accepts input on %s', (_name, window) => {
    expect(getInputRefusal(createState(window))).toBeNull();
  });

  test.each<[string, Partial<DisplayWindow>]>([
    ['a Nearside screen', { packageName: 'app.nearside', isOwn: true }],
    ['a permission prompt', { packageName: 'com.google.android.permissioncontroller' }],
    ['the package installer', { packageName: 'com.android.packageinstaller' }],
    ['a System UI activity', { packageName: 'com.android.systemui' }],
    [
      'a System UI dialog',
      { packageName: 'com.android.systemui', type: 'system', hasConfirmButton: true },
    ],
    ['a Settings dialog', { packageName: 'com.android.settings', hasConfirmButton: true }],
    [
      'a Settings dialog with hidden buttons',
      { packageName: 'com.android.settings', bounds: DIALOG_BOUNDS },
    ],
    [
      'a Settings dialog in the unfocused half of a split screen',
      { packageName: 'com.android.settings', isFocused: false, bounds: DIALOG_BOUNDS },
    ],
    ['a manufacturer’s permission prompt', { packageName: 'com.oplus.securitypermission' }],
    ['a focused window without content', { packageName: null, type: 'system' }],
    ['an unfocused app without content', { packageName: null, isFocused: false }],
  ])('refuses input on %s', (_name, window) => {
    expect(getInputRefusal(createState(window))).toBe('screen_protected');
  });

  test('refuses input while Nearside is the unfocused half of a split screen', () => {
    expect(getInputRefusal(createState({}, { isOwn: true, isFocused: false }))).toBe(
      'screen_protected',
    );
  });

  test('refuses input while Android reports no window', () => {
    expect(getInputRefusal(createState())).toBe('screen_protected');
  });

  test('refuses input while the phone is locked', () => {
    expect(getInputRefusal({ ...createState({}), isLocked: true })).toBe('phone_locked');
  });

  test('refuses input while the accessibility service is off', () => {
    expect(getInputRefusal(null)).toBe('permission_needed');
  });
});

describe('getNavigationRefusal', () => {
  test('accepts navigation away from a protected screen', () => {
    expect(getNavigationRefusal(createState({ isOwn: true }))).toBeNull();
  });

  test('refuses navigation while the phone is locked', () => {
    expect(getNavigationRefusal({ ...createState({}), isLocked: true })).toBe('phone_locked');
  });
});
