import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { escapeMarkup } from './markup';
import type { Programs } from './programs';
import type { LoginItem } from './types';

const LAUNCH_AGENT_LABEL = 'app.nearside.companion';
const WINDOWS_RUN_VALUE = [
  'HKCU\\Software\\Microsoft\\Windows\\CurrentVersion\\Run',
  '/v',
  'Nearside',
];

export interface LoginItemOptions {
  platform: NodeJS.Platform;
  environment: NodeJS.ProcessEnv;
  homeDirectory: string;
  /** The executable and its arguments. */
  command: string[];
  programs: Programs;
}

function createFileLoginItem(path: string, content: string): LoginItem {
  return {
    isEnabled: async () => existsSync(path),
    async setEnabled(isEnabled) {
      if (!isEnabled) return rm(path, { force: true });
      await mkdir(dirname(path), { recursive: true });
      await writeFileAtomic(path, content);
    },
  };
}

/** The Desktop Entry Specification applies argument quoting, then string escapes and field codes. */
function quoteDesktopEntryArgument(argument: string): string {
  const quoted = `"${argument.replace(/["`$\\]/g, '\\$&')}"`;
  return quoted.replaceAll('\\', '\\\\').replaceAll('\n', '\\n').replaceAll('%', '%%');
}

function createDesktopEntry(command: string[]): string {
  return `[Desktop Entry]
Type=Application
Name=Nearside
Comment=Your phone on this computer
Exec=${command.map(quoteDesktopEntryArgument).join(' ')}
Icon=phone
Terminal=false
`;
}

function createLaunchAgent(command: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>Label</key><string>${LAUNCH_AGENT_LABEL}</string>
  <key>ProgramArguments</key>
  <array>${command.map((argument) => `<string>${escapeMarkup(argument)}</string>`).join('')}</array>
  <key>RunAtLoad</key><true/>
  <key>ProcessType</key><string>Interactive</string>
</dict>
</plist>
`;
}

function createWindowsLoginItem(command: string[], programs: Programs): LoginItem {
  // A headless console host keeps Node's console window off the screen.
  const commandLine = `conhost.exe --headless ${command.map((argument) => `"${argument}"`).join(' ')}`;
  // reg.exe exits with status 1 when the value does not exist.
  const isEnabled = () =>
    programs.run('reg.exe', ['query', ...WINDOWS_RUN_VALUE]).then(
      () => true,
      () => false,
    );
  return {
    isEnabled,
    async setEnabled(shouldEnable) {
      if (shouldEnable)
        await programs.run('reg.exe', [
          'add',
          ...WINDOWS_RUN_VALUE,
          '/t',
          'REG_SZ',
          '/d',
          commandLine,
          '/f',
        ]);
      else if (await isEnabled())
        await programs.run('reg.exe', ['delete', ...WINDOWS_RUN_VALUE, '/f']);
    },
  };
}

export function createLoginItem({
  platform,
  environment,
  homeDirectory,
  command,
  programs,
}: LoginItemOptions): LoginItem {
  if (platform === 'win32') return createWindowsLoginItem(command, programs);
  if (platform === 'darwin') {
    const path = join(homeDirectory, 'Library', 'LaunchAgents', `${LAUNCH_AGENT_LABEL}.plist`);
    return createFileLoginItem(path, createLaunchAgent(command));
  }
  const configDirectory = environment.XDG_CONFIG_HOME || join(homeDirectory, '.config');
  return createFileLoginItem(
    join(configDirectory, 'autostart', 'nearside.desktop'),
    createDesktopEntry(command),
  );
}
