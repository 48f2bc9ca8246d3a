import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { filesBehavior } from '@nearside/dev/headless/files';
import { expect, test } from 'vitest';
import { listFiles, startTransferDevices } from '../support/transfers';

async function runSendFile({ desktop }, paths) {
  let output = '';
  const write = (text) => (output += text);
  const args = ['send-file', ...paths, '--data-directory', desktop.dataDirectory];
  return { exitStatus: await runCli(args, { writeOut: write, writeErr: write }), output };
}

test('send-file succeeds once the headless phone has saved every file', async () => {
  const devices = await startTransferDevices({ isAccepting: false });
  filesBehavior.afterStart({ runtime: devices.phone.runtime });
  const paths = [
    await devices.createSource('a.txt', 'a'),
    await devices.createSource('b c.txt', 'b'),
  ];

  expect(await runSendFile(devices, paths)).toEqual({
    exitStatus: 0,
    output: expect.stringContaining('Sent 2 files (2 B)'),
  });
  expect(await listFiles(devices.getOutputDirectory('toPhone'))).toEqual(['a.txt', 'b c.txt']);
});

test('send-file names a path that does not exist', async () => {
  expect(await runSendFile(await startTransferDevices(), ['missing.txt'])).toEqual({
    exitStatus: 1,
    output: expect.stringContaining('No such file or folder: missing.txt'),
  });
});

test('send-file fails when the phone declines', async () => {
  const devices = await startTransferDevices({ isAccepting: false });
  const result = runSendFile(devices, [await devices.createSource('a.txt', 'a')]);
  await expect.poll(devices.getOffers).toHaveLength(1);
  devices.getOffers()[0].decline();

  expect(await result).toEqual({ exitStatus: 1, output: expect.stringContaining('Declined') });
});
