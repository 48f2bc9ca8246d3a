import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { startPairedDevices } from '../support/devices';

test('a start deletes the temporary files of interrupted writes, and no download', async () => {
  const { desktop, pairingId } = await startPairedDevices();
  await desktop.stop();
  const paths = [
    'secrets.json.123',
    `phones/${pairingId}/outbox.bin.123`,
    `transfers/jobs/${pairingId}/job.json.123`,
    'Downloads/backup.json.123',
  ];
  const resolvePath = (path) => join(desktop.dataDirectory, path);
  for (const path of paths.map(resolvePath)) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, '');
  }

  await desktop.restart();

  await expect
    .poll(() => paths.filter((path) => existsSync(resolvePath(path))))
    .toEqual(['Downloads/backup.json.123']);
});
