import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const LINUX_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
];
const MAC_APPLICATIONS = ['Chromium', 'Google Chrome', 'Microsoft Edge'];
const WINDOWS_EXECUTABLES = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];
const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];

function listCandidates(platform: NodeJS.Platform, environment: NodeJS.ProcessEnv): string[] {
  const combinePaths = (directories: string[], names: string[]) =>
    names.flatMap((name) => directories.filter(Boolean).map((directory) => join(directory, name)));

  if (platform === 'win32') {
    return combinePaths(
      WINDOWS_ROOT_VARIABLES.map((name) => environment[name] ?? ''),
      WINDOWS_EXECUTABLES,
    );
  }
  if (platform === 'darwin') {
    const executables = MAC_APPLICATIONS.map((name) => `${name}.app/Contents/MacOS/${name}`);
    return combinePaths(['/Applications', join(homedir(), 'Applications')], executables);
  }
  return combinePaths(environment.PATH?.split(delimiter) ?? [], LINUX_COMMANDS);
}

/** Returns `CHROME_PATH`, or else an installed browser that supports `--app`, or else null. */
export function findAppBrowser(
  platform: NodeJS.Platform,
  environment: NodeJS.ProcessEnv,
): string | null {
  return (
    environment.CHROME_PATH ||
    (listCandidates(platform, environment).find((path) => existsSync(path)) ?? null)
  );
}

/**
 * A browser installed as a snap cannot read hidden directories such as the data directory.
 * Returns that snap's own directory, which only this user can enter, or null for another browser.
 */
export function findSnapDirectory(browserPath: string | null): string | null {
  if (browserPath !== null && !/chromium(-browser)?$/.test(browserPath)) return null;
  // Firefox is the default browser on the systems that install browsers as snaps.
  const snapName = browserPath === null ? 'firefox' : 'chromium';
  return existsSync(join('/snap/bin', snapName))
    ? join(homedir(), 'snap', snapName, 'common')
    : null;
}
