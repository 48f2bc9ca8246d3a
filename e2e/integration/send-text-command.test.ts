import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { messagesBehavior } from '@nearside/dev/headless/messages';
import { expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';

async function runSendText({ desktop }, to, body) {
  let output = '';
  const write = (text) => (output += text);
  const args = ['send-text', '--to', to, '--body', body, '--data-directory', desktop.dataDirectory];
  return { exitStatus: await runCli(args, { writeOut: write, writeErr: write }), output };
}

it('succeeds once the text is in the headless phone’s sent-sms.jsonl', async () => {
  const devices = await startPairedDevices();
  messagesBehavior.beforeStart(devices);
  expect(await runSendText(devices, '(202) 555-0143', 'Two\nlines')).toEqual({
    exitStatus: 0,
    output: 'Sent to +12025550143\n',
  });
  expect(await readFile(join(devices.directory, 'sent-sms.jsonl'), 'utf8')).toBe(
    '{"to":"+12025550143","body":"Two\\nlines"}\n',
  );
});

it.each([
  ['an incomplete number', '555-0143', 'Hi', 'Add the area code'],
  ['a blank body', '2025550143', ' ', 'nothing to send'],
  ['an over-long body', '2025550143', 'a'.repeat(1601), 'up to 1,600 characters'],
])('fails for %s and names the cause', async (_title, to, body, expected) => {
  expect(await runSendText(await startPairedDevices(), to, body)).toEqual({
    exitStatus: 1,
    output: expect.stringContaining(expected),
  });
});

it('fails when the text is not confirmed', async () => {
  const devices = await startPairedDevices();
  devices.phone.smsRadio.setBehavior('carrier_error');
  expect(await runSendText(devices, '2025550143', 'Hi')).toEqual({
    exitStatus: 1,
    output: expect.stringContaining('Not confirmed'),
  });
});
