import { drawLandscape } from '@nearside/dev/sample-data/drawings';
import { nodeImageCodec } from '@nearside/dev/stand-ins/images/node-image-codec';
import { encodeBase64 } from '@nearside/protocol';
import { expect, it } from 'vitest';
import { createMarker, startMarkerCheck } from '../support/marker-check';
import { MAYA, startMessagingDevices } from '../support/messages';

it('carries a contact, a text and a picture reply over the relay without exposing them', async () => {
  const devices = await startMessagingDevices({
    hasBackend: true,
    phone: { connection: 'clientIsolation' },
  });
  const { phone, listConversations, sendText, listTransmissions } = devices;
  await devices.waitForRoute('relay');
  const { findMarker } = await startMarkerCheck(devices);
  const marker = createMarker();
  const jpeg = await nodeImageCodec.encodeJpeg(drawLandscape('morning'));

  phone.contacts.addContacts([{ name: marker, numbers: [{ number: MAYA, label: '' }] }]);
  phone.smsStore.receiveText({ from: MAYA, body: marker });
  await expect.poll(listConversations).toMatchObject([{ title: marker, snippet: marker }]);
  expect(await sendText({ body: marker, pictures: [encodeBase64(jpeg)] })).toMatchObject({
    status: 'sent',
  });

  expect(listTransmissions()).toMatchObject([
    { kind: 'mms', body: marker, pictures: [expect.anything()] },
  ]);
  expect(await findMarker(marker)).toEqual([]);
});
