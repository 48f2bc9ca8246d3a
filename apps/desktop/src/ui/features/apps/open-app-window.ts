import { openWindow } from '../../app';
import { showToast } from '../../components';

export const APP_WINDOW_ID = 'app';
/** Asks an open app window to launch its app again. */
export const SHOW_APP_MESSAGE = 'showApp';

/** Opening a window's address again would reload it, which ends the sharing. */
const appWindows = new Map<string, Window>();

/** Launches an app on the phone and shows it in its own window. */
export function openAppWindow(pairingId: string, packageName: string): void {
  const key = `${pairingId} ${packageName}`;
  const existingWindow = appWindows.get(key);
  if (existingWindow && !existingWindow.closed) {
    existingWindow.postMessage(SHOW_APP_MESSAGE, location.origin);
    existingWindow.focus();
    return;
  }

  const appWindow = openWindow(APP_WINDOW_ID, pairingId, { package: packageName });
  if (appWindow) {
    appWindows.set(key, appWindow);
    return;
  }
  // A browser opens a window only in response to a click or a key press.
  showToast('The app is ready to open in its own window', {
    tone: 'info',
    action: { label: 'Open', onSelect: () => openAppWindow(pairingId, packageName) },
  });
}
