import { expect, test } from 'vitest';
import { MAYA, startMessagingDevices } from '../support/messages';

test.each([
  [
    'messages are turned off',
    ({ phone, pairingId }) => phone.runtime.toggles.setEnabled(pairingId, 'messages', false),
  ],
  ['the phone is unpaired', ({ desktop, pairingId }) => desktop.link.unpair(pairingId)],
])('the alert for a text closes when %s', async (_name, revoke) => {
  const devices = await startMessagingDevices({
    phone: {
      prepare: ({ smsStore }) => void smsStore.receiveText({ from: MAYA, body: 'Earlier' }),
    },
  });
  const { listVisible } = devices.desktop.services.alertPresenter;
  await devices.waitForConversations(1);
  devices.phone.smsStore.receiveText({ from: MAYA, body: 'Private' });
  await expect.poll(listVisible).toHaveLength(1);
  await revoke(devices);
  await expect.poll(listVisible).toEqual([]);
});
