import { openWindow } from '../../app';
import { showToast } from '../../components';

export const APP_WINDOW_ID = 'app';

/** Launches an app on the phone and shows it in its own window. */
export function openAppWindow(pairingId: string, packageName: string): void {
  const appWindow = openWindow(APP_WINDOW_ID, pairingId, { package: packageName });
  if (appWindow) {
    appWindow.focus();
    return;
  }
  // A browser opens a window only in response to a click or a key press.
  showToast('The app is ready to open in its own window', {
    action: { label: 'Open', onSelect: () => openAppWindow(pairingId, packageName) },
  });
}
