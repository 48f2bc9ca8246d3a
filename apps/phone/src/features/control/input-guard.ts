import type { DisplayState, DisplayWindow } from '../../platform/accessibility';

export type InputRefusal = 'permission_needed' | 'phone_locked' | 'screen_protected';

/** Packages whose every window grants access. Manufacturers ship them under their own prefix. */
const CONSENT_PACKAGE_SUFFIXES = [
  '.android.keychain',
  '.certinstaller',
  '.companiondevicemanager',
  '.credentialmanager',
  '.healthconnect.controller',
  '.lbe.security.miui',
  '.managedprovisioning',
  '.miui.securitycenter',
  '.packageinstaller',
  '.permissioncontroller',
  '.permissionmanager',
  '.safecenter',
  '.securitypermission',
  '.systemmanager',
  '.vpndialogs',
];
const FRAMEWORK_PACKAGE = 'android';
const SYSTEM_UI_PACKAGE = 'com.android.systemui';
/** Packages that show consent dialogs among their ordinary windows. */
const SYSTEM_PACKAGES = [
  FRAMEWORK_PACKAGE,
  SYSTEM_UI_PACKAGE,
  'com.android.phone',
  'com.android.providers.media.module',
  'com.android.settings',
  'com.google.android.gms',
  'com.google.android.providers.media.module',
  'com.samsung.accessibility',
];

/**
 * From Android 14 a dialog can hide its buttons from the service, so its position also counts: a page
 * starts at the top of the display. The framework's unfocused popups are autofill suggestions.
 */
function isDialog({ packageName, isFocused, hasConfirmButton, bounds }: DisplayWindow): boolean {
  return hasConfirmButton || (bounds.y > 0 && (isFocused || packageName !== FRAMEWORK_PACKAGE));
}

function isProtectedWindow(window: DisplayWindow): boolean {
  const { type, packageName, isOwn, isFocused } = window;
  if (isOwn) return true;
  // System bars and overlays. The unfocused half of a split screen is an application window.
  if (type !== 'application' && !isFocused) return false;
  // A window that hides its content from the service could be any dialog.
  if (packageName === null) return true;
  return (
    CONSENT_PACKAGE_SUFFIXES.some((suffix) => packageName.endsWith(suffix)) ||
    (packageName === SYSTEM_UI_PACKAGE && type === 'application') ||
    (SYSTEM_PACKAGES.includes(packageName) && isDialog(window))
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
