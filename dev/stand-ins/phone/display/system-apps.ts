import type { SimulatedApp } from './types';

export const NEARSIDE_APP: SimulatedApp = {
  packageName: 'app.nearside',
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
