import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { formatJson, formatLine } from '@nearside/desktop/src/cli/output';
import { takePhoto } from '@nearside/dev/sample-data/photos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startNotificationDevices } from '../support/notifications';
import { RECIPIENT } from './user';

const MARKUP = '<b a="">&amp;';
/** Sets the window title, clears the screen in both encodings, and reverses the line. */
const ESCAPES = '\u001b]0;x\u0007\u001b[2J\u009b2J\r\u202e';
const HOSTILE_TEXT = `${MARKUP}${ESCAPES}.`;
const CONTROL_CHARACTER = /[^\P{Cc}\n]|\u202e/u;

/** Devices on which every string that the phone supplies is `HOSTILE_TEXT`. */
async function startHostileDevices() {
  const devices = await startNotificationDevices({
    phone: {
      name: HOSTILE_TEXT,
      prepare: (phone) =>
        phone.contacts.addContacts([
          { name: HOSTILE_TEXT, numbers: [{ number: RECIPIENT, label: 'mobile' }] },
        ]),
    },
  });
  takePhoto(devices.phone, 0, { name: HOSTILE_TEXT });
  await devices.postAndWait({ appLabel: HOSTILE_TEXT, title: HOSTILE_TEXT, text: HOSTILE_TEXT });

  return devices;
}

async function readOutput({ desktop }, args) {
  let output = '';
  const write = (text) => (output += text);
  await runCli([...args, '--data-directory', desktop.dataDirectory], {
    writeOut: write,
    writeErr: write,
  });
  return output;
}

test('every command prints the phone’s strings without control characters', async () => {
  const devices = await startHostileDevices();
  const commands = [
    ['get-status'],
    ['list-notifications'],
    ['list-photos'],
    ['get-status', '--phone', 'other'],
  ];
  for (const args of commands.flatMap((command) => [command, [...command, '--json']])) {
    const output = await readOutput(devices, args);
    expect(output, args.join(' ')).toContain('<b a=');
    expect(output, args.join(' ')).not.toMatch(CONTROL_CHARACTER);
  }
});

test('alerts for a notification, a text and a file keep markup literal and drop control characters', async () => {
  const { phone, desktop, pairingId, listAlerts } = await startHostileDevices();
  await desktop.api.messages.listConversations({ pairingId });
  const uri = await phone.files.addFile(`Documents/${HOSTILE_TEXT}txt`, new Uint8Array(1));
  await phone.runtime.features.files.sendFiles(pairingId, [uri]);
  phone.smsStore.receiveText({ from: RECIPIENT, body: HOSTILE_TEXT });
  await expect.poll(listAlerts).toHaveLength(3);
  for (const { title, body } of listAlerts()) {
    expect(body).toContain(MARKUP);
    expect(`${title}${body}`).not.toMatch(/[^\P{Cc}\n\t]/u);
  }
});

const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...HOSTILE_TEXT, '\n'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});

test('any text becomes one terminal line without control characters', () => {
  fc.assert(
    fc.property(anyText, (text) => !/\p{Cc}|\u202e/u.test(formatLine(text))),
    { seed: 1 },
  );
});

test('any text survives JSON output, which has no control characters', () => {
  fc.assert(
    fc.property(
      anyText,
      (text) => JSON.parse(formatJson(text)) === text && !CONTROL_CHARACTER.test(formatJson(text)),
    ),
    { seed: 1 },
  );
});
