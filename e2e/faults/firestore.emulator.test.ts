import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { filesBehavior } from '@nearside/dev/headless/files';
import { KB } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { startPairedDevices } from '../support/devices';
import { listRoomDocuments } from '../support/firebase-admin';
import { getRoomId } from '../support/relay-recorder';
import { FileLedger } from './file-ledger';
import { createRandom } from './random';
import { TextLedger } from './text-ledger';
import { createUser } from './user';

const MAX_FAULT_DELAY_MS = 300;

const FAULTS = {
  async 'route change'({ phone, waitForRoute }) {
    phone.network.setConnection('sameNetwork');
    await waitForRoute('lan');
    phone.network.setConnection('otherNetwork');
  },
  async pause({ phone }) {
    phone.runtime.pause.setPaused(true);
    await sleep(MAX_FAULT_DELAY_MS);
    phone.runtime.pause.setPaused(false);
  },
  'restart of the companion': ({ desktop }) => desktop.restart(),
};

test.each(Object.keys(FAULTS))('texts and files on the relay survive a %s', async (fault) => {
  const devices = await startPairedDevices({
    hasBackend: true,
    phone: { connection: 'otherNetwork' },
  });
  const { phone, desktop, pairingId, directory } = devices;
  const texts = new TextLedger();
  const files = new FileLedger(directory, {
    toPc: desktop.services.defaultDownloadDirectory,
    toPhone: join(phone.directory, 'Download'),
  });
  const user = createUser({
    pairingId,
    texts,
    files,
    getCompanion: () => desktop,
    getRuntime: () => phone.runtime,
  });
  phone.smsRadio.onTransmit(({ body }) => texts.recordTransmission(body, true));
  await filesBehavior.afterStart({ runtime: phone.runtime });

  await Promise.all([user.sendText(), user.sendText()]);
  await Promise.all([user.sendFiles('toPc', [600 * KB]), user.sendFiles('toPhone', [KB, 0, KB])]);
  await sleep(createRandom(fault).getInteger(0, MAX_FAULT_DELAY_MS));
  await FAULTS[fault](devices);

  await expect.poll(user.listViolations).toEqual([]);
  await expect.poll(() => texts.countDelivered()).toBe(2);
  const roomId = await getRoomId(phone, pairingId);
  await expect.poll(() => listRoomDocuments(roomId, 'objects')).toEqual([]);
});
