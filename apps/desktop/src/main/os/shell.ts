import { mkdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { LinkError } from '@nearside/protocol';
import writeFileAtomic from 'write-file-atomic';
import { PRIVATE_DIRECTORY_MODE, PRIVATE_FILE_MODE } from '../storage/files';
import { findAppBrowser, findSnapDirectory } from './browser';
import { callMethod, connectToBus } from './dbus';
import { escapeMarkup } from './markup';
import { runPowerShell, type Programs } from './programs';
import type { Shell } from './types';

const WINDOW_SIZE = '1280,820';

export interface ShellOptions {
  platform: NodeJS.Platform;
  environment: NodeJS.ProcessEnv;
  dataDirectory: string;
  programs: Programs;
}

/** Other users can read a process's arguments, so the browser gets `url` from a private page. */
async function writeRedirectPage(directory: string, url: string): Promise<string> {
  const path = join(directory, 'nearside-window.html');
  const html = `<!doctype html><meta charset="utf-8"><meta name="color-scheme" content="light dark"><meta http-equiv="refresh" content="0;url=${escapeMarkup(url)}"><title>Nearside</title>`;
  await mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  await writeFileAtomic(path, html, { mode: PRIVATE_FILE_MODE, fsync: false });
  return path;
}

async function selectInLinuxFileManager(path: string, busAddress: string): Promise<void> {
  const bus = await connectToBus(busAddress);
  try {
    await callMethod(bus, {
      destination: 'org.freedesktop.FileManager1',
      path: '/org/freedesktop/FileManager1',
      interface: 'org.freedesktop.FileManager1',
      member: 'ShowItems',
      signature: 'ass',
      body: [[pathToFileURL(path).href], ''],
    });
  } finally {
    bus.disconnect();
  }
}

export function createShell({
  platform,
  environment,
  dataDirectory,
  programs,
}: ShellOptions): Shell {
  /** `target` is an absolute path or a URL, so it is never read as an option. */
  function openTarget(target: string): Promise<void> {
    if (platform === 'win32')
      return runPowerShell(programs, '$null = [Diagnostics.Process]::Start($data.target)', {
        target,
      });
    if (platform === 'darwin') return programs.run('open', [target]);
    // xdg-open may run for as long as the program that it starts.
    return programs.launch('xdg-open', [target]);
  }

  return {
    async openWindow(url) {
      if (platform === 'linux' && !environment.DISPLAY && !environment.WAYLAND_DISPLAY) {
        throw new LinkError('unavailable', 'neither DISPLAY nor WAYLAND_DISPLAY is set');
      }
      const browserPath = findAppBrowser(platform, environment);
      const pagePath = await writeRedirectPage(
        findSnapDirectory(browserPath) ?? dataDirectory,
        url,
      );
      if (browserPath === null) return openTarget(pagePath);
      // Chromium refuses to start as root with its sandbox.
      const rootArguments = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
      await programs.launch(browserPath, [
        `--app=${pathToFileURL(pagePath).href}`,
        `--window-size=${WINDOW_SIZE}`,
        '--no-first-run',
        ...rootArguments,
      ]);
    },
    async openUrl(text) {
      const url = URL.parse(text);
      if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
        throw new LinkError('invalid_request', 'url is not an http or https URL');
      }
      await openTarget(url.href);
    },
    openPath: (path) => openTarget(resolve(path)),
    async showInFileManager(relativePath) {
      const path = resolve(relativePath);
      // Explorer parses its own command line, and needs the path as a separate argument.
      if (platform === 'win32') return programs.launch('explorer.exe', ['/select,', path]);
      if (platform === 'darwin') return programs.run('open', ['-R', path]);
      // Not every file manager implements the interface that selects a file.
      await selectInLinuxFileManager(path, environment.DBUS_SESSION_BUS_ADDRESS ?? 'session').catch(
        () => openTarget(dirname(path)),
      );
    },
  };
}
