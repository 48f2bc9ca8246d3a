import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startPrivateBus } from '../../../test/private-bus';
import { createRecordingPrograms } from '../../../test/recording-programs';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { createShell } from './shell';

const UI_URL = 'http://127.0.0.1:5000/?token=secret-token';

function setUpShell(platform, environment = {}) {
  const programs = createRecordingPrograms();
  const dataDirectory = createTemporaryDirectory();
  const shell = createShell({ platform, environment, dataDirectory, programs });
  return { shell, calls: programs.calls, pagePath: join(dataDirectory, 'nearside-window.html') };
}

test('the window gets its token from a private page and not from the command line', async () => {
  const { shell, calls, pagePath } = setUpShell('linux', {
    DISPLAY: ':0',
    CHROME_PATH: '/opt/chrome',
  });
  await shell.openWindow(UI_URL);
  expect(calls[0].args).toContain(`--app=file://${pagePath}`);
  expect(JSON.stringify(calls)).not.toContain('secret-token');
  expect(readFileSync(pagePath, 'utf8')).toContain(UI_URL);
  expect(statSync(pagePath).mode & 0o777).toBe(0o600);
});

test('the default browser opens the window when no Chromium is installed', async () => {
  const { shell, calls } = setUpShell('linux', { DISPLAY: ':0', PATH: '' });
  await shell.openWindow(UI_URL);
  expect(calls).toMatchObject([
    { command: 'xdg-open', args: [expect.stringMatching(/window\.html$/)] },
  ]);
});

test('opening the window fails without a display', async () => {
  await expect(setUpShell('linux').shell.openWindow(UI_URL)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each(['file:///notes.txt', 'javascript:void 0', '--help', ''])(
  'the URL "%s" is refused',
  async (url) => {
    await expect(setUpShell('linux').shell.openUrl(url)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  },
);

test('Windows receives a path as data and not as script', async () => {
  const { shell, calls } = setUpShell('win32');
  await shell.openPath('/first.txt');
  await shell.openPath('/it’s $(here).txt');
  expect(calls[1]).toEqual({ ...calls[0], input: { target: '/it’s $(here).txt' } });
});

test('the directory opens when no Linux file manager can select the file', async () => {
  const { shell, calls } = setUpShell('linux', {
    DBUS_SESSION_BUS_ADDRESS: await startPrivateBus(),
  });
  await shell.showInFileManager('/downloads/invoice.pdf');
  expect(calls).toMatchObject([{ command: 'xdg-open', args: ['/downloads'] }]);
});
