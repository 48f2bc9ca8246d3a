import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRecordingPrograms } from '../../../test/recording-programs';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { createLoginItem } from './login-item';

function setUpLoginItem(platform, command = ['node', 'index.js']) {
  const homeDirectory = createTemporaryDirectory();
  const programs = createRecordingPrograms();
  return {
    loginItem: createLoginItem({ platform, environment: {}, homeDirectory, command, programs }),
    calls: programs.calls,
    readHomeFile: (path) => readFileSync(join(homeDirectory, path), 'utf8'),
  };
}

test.each(['linux', 'darwin'])('the entry on %s can be added and removed', async (platform) => {
  const { loginItem } = setUpLoginItem(platform);
  await loginItem.setEnabled(true);
  expect(await loginItem.isEnabled()).toBe(true);
  await loginItem.setEnabled(false);
  expect(await loginItem.isEnabled()).toBe(false);
});

test('the Linux entry quotes reserved characters', async () => {
  const { loginItem, readHomeFile } = setUpLoginItem('linux', ['node', '/my apps/100%/$x']);
  await loginItem.setEnabled(true);
  expect(readHomeFile('.config/autostart/nearside.desktop')).toContain(
    'Exec="node" "/my apps/100%%/\\\\$x"',
  );
});

test('the macOS entry escapes markup', async () => {
  const { loginItem, readHomeFile } = setUpLoginItem('darwin', ['node', '/R&D/index.js']);
  await loginItem.setEnabled(true);
  expect(readHomeFile('Library/LaunchAgents/app.nearside.companion.plist')).toContain(
    '<string>node</string><string>/R&amp;D/index.js</string>',
  );
});

test('the Windows entry quotes paths with spaces', async () => {
  const { loginItem, calls } = setUpLoginItem('win32', ['C:\\Program Files\\node.exe', 'index.js']);
  await loginItem.setEnabled(true);
  expect(calls[0].args).toContain(
    'conhost.exe --headless "C:\\Program Files\\node.exe" "index.js"',
  );
});
