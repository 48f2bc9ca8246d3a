import { drawLandscape } from '@nearside/dev/sample-data/drawings';
import { nodeImageCodec } from '@nearside/dev/stand-ins/images/node-image-codec';
import { drawRaster } from '@nearside/dev/stand-ins/images/raster';
import { PERSONAL_SIM, WORK_SIM } from '@nearside/dev/stand-ins/phone/sms/sms-radio';
import { encodeBase64 } from '@nearside/protocol';
import { describe, expect, it } from 'vitest';
import { DANIEL, MAYA, PRIYA, startMessagingDevices } from '../support/messages';

const SENT = { status: 'sent', error: null };

describe('recipients and bodies', () => {
  it('sends a number in national format to its one recipient', async () => {
    const { sendText, listTransmissions } = await startMessagingDevices();
    expect(await sendText({ to: ['(202) 555-0143'], body: '说 привет ąęł ı 한글' })).toEqual(SENT);
    expect(listTransmissions()).toMatchObject([
      { kind: 'sms', to: [MAYA], body: '说 привет ąęł ı 한글' },
    ]);
  });

  it('refuses a number without its area code', async () => {
    const { queueText } = await startMessagingDevices();
    await expect(queueText({ to: ['555-0143'] })).rejects.toMatchObject({
      cause: { code: 'number_invalid' },
    });
  });

  it('accepts 1,600 code points, however many UTF-16 units they take', async () => {
    const { sendText } = await startMessagingDevices();
    expect(await sendText({ body: '😀'.repeat(1600) })).toEqual(SENT);
  });

  it('fails 1,601 characters on the phone, where Activity lists the length error', async () => {
    const { sendText, listActivity, listTransmissions } = await startMessagingDevices();
    const expected = { status: 'failed', error: 'text_too_long' };
    expect(await sendText({ body: 'a'.repeat(1601) })).toEqual(expected);
    expect(listActivity()).toMatchObject([expected]);
    expect(listTransmissions()).toEqual([]);
  });

  it('fails without the SMS permission, and Activity lists that', async () => {
    const { phone, sendText, listActivity } = await startMessagingDevices();
    phone.permissions.setStatus('sms', 'denied');
    const expected = { status: 'failed', error: 'permission_needed' };
    expect(await sendText()).toEqual(expected);
    expect(listActivity()).toMatchObject([expected]);
  });

  it('fails while messages are turned off', async () => {
    const { phone, pairingId, sendText } = await startMessagingDevices();
    await phone.runtime.toggles.setEnabled(pairingId, 'messages', false);
    expect(await sendText()).toEqual({ status: 'failed', error: 'feature_disabled' });
  });
});

describe('segments', () => {
  const TWO_SEGMENT_BODIES = [
    ['a', 161],
    ['ê', 71],
    ['😀', 36],
  ];

  it.each(TWO_SEGMENT_BODIES)('sends %s × %i as two segments', async (character, count) => {
    const { sendText, listTransmissions } = await startMessagingDevices();
    expect(await sendText({ body: character.repeat(count) })).toEqual(SENT);
    expect(listTransmissions()).toMatchObject([{ segmentCount: 2 }]);
  });

  it('does not report a text as sent when one of its segments fails', async () => {
    const { phone, sendText } = await startMessagingDevices();
    phone.smsRadio.setBehavior('lastSegmentFails');
    expect(await sendText({ body: 'a'.repeat(161) })).toEqual({
      status: 'unconfirmed',
      error: 'text_partly_sent',
    });
  });
});

describe('MMS', () => {
  it('sends a reply to three participants as one group MMS', async () => {
    const { sendText, listTransmissions } = await startMessagingDevices();
    expect(await sendText({ to: [MAYA, DANIEL, PRIYA], body: 'Hi all 👋' })).toEqual(SENT);
    expect(listTransmissions()).toMatchObject([
      { kind: 'mms', to: [MAYA, DANIEL, PRIYA], body: 'Hi all 👋' },
    ]);
  });

  it('sends a picture without a body', async () => {
    const { sendText, listTransmissions } = await startMessagingDevices();
    const jpeg = await nodeImageCodec.encodeJpeg(drawLandscape('morning'));
    expect(await sendText({ body: '', pictures: [encodeBase64(jpeg)] })).toEqual(SENT);
    expect(await nodeImageCodec.decodeJpeg(listTransmissions()[0].pictures[0])).toMatchObject({
      width: 640,
    });
  });

  it('scales a picture down until it fits the carrier’s limit', async () => {
    const { sendText, listTransmissions } = await startMessagingDevices();
    const noise = drawRaster(700, 700, (x, y) => [
      (x * y * 7e7) % 256,
      (x * x * y * 9e7) % 256,
      (x * y * y * 5e7) % 256,
    ]);
    const jpeg = await nodeImageCodec.encodeJpeg(noise);
    expect(await sendText({ pictures: [encodeBase64(jpeg)] })).toEqual(SENT);
    expect(
      (await nodeImageCodec.decodeJpeg(listTransmissions()[0].pictures[0])).width,
    ).toBeLessThan(700);
  });
});

describe('two SIMs', () => {
  function startWithThreadOnSecondSim() {
    return startMessagingDevices({
      phone: {
        prepare(phone) {
          phone.smsRadio.setSims([PERSONAL_SIM, WORK_SIM]);
          phone.smsStore.receiveText({ from: '(202) 555-0143', body: 'Hi', simId: WORK_SIM.id });
        },
      },
    });
  }

  it.each([
    ['a reply with the SIM that received the thread', { to: [MAYA] }, WORK_SIM.id],
    ['a new conversation with the default SIM', { to: [DANIEL] }, PERSONAL_SIM.id],
    [
      'a reply with the SIM that the user chose',
      { to: [MAYA], simId: PERSONAL_SIM.id },
      PERSONAL_SIM.id,
    ],
  ])('sends %s', async (_title, text, expectedSimId) => {
    const { sendText, listTransmissions } = await startWithThreadOnSecondSim();
    await sendText(text);
    expect(listTransmissions()).toMatchObject([{ simId: expectedSimId }]);
  });

  it('fails rather than replace a chosen SIM that was removed', async () => {
    const { sendText } = await startMessagingDevices();
    expect(await sendText({ simId: WORK_SIM.id })).toEqual({
      status: 'failed',
      error: 'sim_unavailable',
    });
  });
});
