import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { CHAT_APP } from '@nearside/dev/sample-data/notifications';
import { expect, it } from 'vitest';
import { startNotificationDevices } from '../support/notifications';

async function runListCommand({ dataDirectory }, ...options) {
  const output = { stdout: '', stderr: '' };
  const exitStatus = await runCli(
    ['list-notifications', '--data-directory', dataDirectory, ...options],
    {
      writeOut: (text) => (output.stdout += text),
      writeErr: (text) => (output.stderr += text),
    },
  );
  return { exitStatus, ...output };
}

it('prints one line for each notification, without escape sequences', async () => {
  const { desktop, postAndWait } = await startNotificationDevices();
  await postAndWait({ ...CHAT_APP, title: 'Maya', text: '\u001b[31mHello\nthere' });

  expect(await runListCommand(desktop)).toMatchObject({
    exitStatus: 0,
    stdout: 'Chatter, just now: Maya: Hello there\n',
  });
});

it('prints JSON', async () => {
  const { desktop, postAndWait } = await startNotificationDevices();
  await postAndWait({ ...CHAT_APP, text: 'Your code is 482913', postedAt: 0 });

  const { stdout } = await runListCommand(desktop, '--json');

  expect(JSON.parse(stdout)).toMatchObject([
    { ...CHAT_APP, oneTimeCode: '482913', postedAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

it('fails while the phone is offline', async () => {
  const { phone, desktop, waitForRoute } = await startNotificationDevices();
  phone.network.setConnection('none');
  await waitForRoute(null);

  expect(await runListCommand(desktop)).toMatchObject({
    exitStatus: 1,
    stderr: expect.stringContaining('Not connected'),
  });
});
