import type { DisplayState, DisplayWindow } from '../../platform/accessibility';

export type InputRefusal = 'permission_needed' | 'phone_locked' | 'screen_protected';

/** Packages whose every window grants access. Manufacturers ship them under their own prefix. */
const CONSENT_PACKAGE_PATTERN =
  /\.(permissioncontroller|packageinstaller|vpndialogs|companiondevicemanager)$|^com\.lbe\.security\.miui$/;
const SYSTEM_UI_PACKAGE = 'com.android.systemui';
/** Packages that show consent dialogs among their ordinary windows. */
const SYSTEM_PACKAGES = ['android', SYSTEM_UI_PACKAGE, 'com.android.settings'];

function isProtectedWindow({
  type,
  packageName,
  isOwn,
  isFocused,
  hasConfirmButton,
}: DisplayWindow): boolean {
  // A focused window that hides its content from the service could be any dialog.
  if (packageName === null) return isFocused;
  return (
    isOwn ||
    CONSENT_PACKAGE_PATTERN.test(packageName) ||
    (packageName === SYSTEM_UI_PACKAGE && type === 'application') ||
    (hasConfirmButton && SYSTEM_PACKAGES.includes(packageName))
  );
}

/**
 * Returns why Back, Home and Recents are refused, or null. They grant nothing, so they also work on
 * a protected screen, which the user could not leave otherwise. `state` is null while the
 * accessibility service is off.
 */
export function getNavigationRefusal(state: DisplayState | null): InputRefusal | null {
  if (!state) return 'permission_needed';
  return state.isLocked ? 'phone_locked' : null;
}

/**
 * Returns why touches and keys from a computer are refused, or null. A computer must not be able to
 * grant itself access, so this covers Android's consent dialogs and all of Nearside's own screens.
 */
export function getInputRefusal(state: DisplayState | null): InputRefusal | null {
  const isProtected = !state?.windows.length || state.windows.some(isProtectedWindow);
  return getNavigationRefusal(state) ?? (isProtected ? 'screen_protected' : null);
}
