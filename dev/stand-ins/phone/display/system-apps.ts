import { OWN_PACKAGE_NAME } from '@nearside/phone/src/platform/apps';
import type { SimulatedApp } from './types';

export const NEARSIDE_APP: SimulatedApp = {
  packageName: OWN_PACKAGE_NAME,
  label: 'Nearside',
  color: [43, 87, 201],
  glyph: 'house',
  getPage: () => ({
    title: 'Nearside',
    widgets: [
      {
        id: 'status',
        role: 'row',
        label: 'Nearside is open',
        detail: 'Its screens are in the preview',
      },
    ],
  }),
};

export const PERMISSION_PROMPT_APP: SimulatedApp = {
  packageName: 'com.google.android.permissioncontroller',
  label: 'Permission controller',
  color: [68, 84, 106],
  glyph: 'check',
  getPage: () => ({
    title: 'Allow this permission?',
    widgets: [{ id: 'allow', role: 'button', label: 'Allow' }],
  }),
};

export const LAUNCHER_PACKAGE_NAME = 'com.android.launcher3';

/** The notification shade. Other apps' notifications are simulated in the preview's panel. */
export function createShadePage(): SimulatedApp {
  const settings = ['Flashlight', 'Dark theme'].map((label) => ({ label, isChecked: false }));
  return {
    packageName: LAUNCHER_PACKAGE_NAME,
    label: 'Quick settings',
    color: [44, 62, 128],
    glyph: 'sun',
    getPage: () => ({
      title: 'Quick settings',
      widgets: settings.map((setting) => ({
        id: setting.label,
        role: 'switch',
        ...setting,
        onClick: () => (setting.isChecked = !setting.isChecked),
      })),
    }),
  };
}

/** The home screen and the lists that Android draws itself. */
export function createLauncherPage(
  title: string,
  listApps: () => SimulatedApp[],
  openApp: (packageName: string) => void,
): SimulatedApp {
  return {
    packageName: LAUNCHER_PACKAGE_NAME,
    label: title,
    color: [44, 62, 128],
    glyph: 'house',
    getPage: () => ({
      title,
      widgets: listApps().map((app) => ({
        id: app.packageName,
        role: 'appIcon',
        label: app.label,
        app,
        onClick: () => openApp(app.packageName),
      })),
    }),
  };
}
