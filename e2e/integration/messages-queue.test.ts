import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  RADIO_TIMEOUT_MS,
  SERVICE_POLL_INTERVAL_MS,
} from '@nearside/phone/src/features/messages/send-queue';
import { HOUR_MS, MINUTE_MS } from '@nearside/protocol';
import { SEND_TIMEOUT_MS, sendText } from '@nearside/protocol/features/messages';
import { describe, expect, it, vi } from 'vitest';
import { MAYA, startMessagingDevices } from '../support/messages';

const EXPIRED = { status: 'failed', error: 'text_expired' };

async function disconnect({ phone, waitForRoute }) {
  phone.network.setConnection('none');
  await waitForRoute(null);
}

async function reconnect({ phone, waitForRoute }) {
  phone.network.setConnection('sameNetwork');
  await phone.runtime.link.reconnect();
  await waitForRoute('lan');
}

/** Texts go out in order, so anything still waiting would reach the radio before this one. */
async function listBodiesAfterProbe({ phone, sendText, listTransmissions }) {
  phone.smsRadio.setService(true);
  phone.smsRadio.setBehavior('sent');
  await sendText({ body: 'Probe' });
  return listTransmissions().map(({ body }) => body);
}

describe('while the link is down', () => {
  async function startWithQueuedText() {
    const devices = await startMessagingDevices();
    await disconnect(devices);
    return { ...devices, id: (await devices.queueText()).id };
  }

  it('sends queued texts in order when the link returns', async () => {
    const devices = await startWithQueuedText();
    await devices.queueText({ body: 'Second' });
    await reconnect(devices);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Second', 'Probe']);
  });

  it('keeps a queued text across a restart of the companion', async () => {
    const devices = await startWithQueuedText();
    await devices.desktop.restart();
    await reconnect(devices);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  it('fails a text after 10 minutes, and never sends it later', async () => {
    const devices = await startWithQueuedText();
    await devices.clock.jump(SEND_TIMEOUT_MS);
    await devices.waitForOutboxItem(EXPIRED);
    await reconnect(devices);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Probe']);
  });

  it('does not send a cancelled text', async () => {
    const devices = await startWithQueuedText();
    await devices.desktop.api.messages.discard({ pairingId: devices.pairingId, id: devices.id });
    await reconnect(devices);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Probe']);
  });

  it('stores neither a queued text nor a draft in the clear', async () => {
    const { desktop, pairingId } = await startWithQueuedText();
    await desktop.api.messages.saveDraft({ pairingId, conversationId: 'new', body: 'Hello again' });
    const files = readdirSync(desktop.dataDirectory, {
      recursive: true,
      withFileTypes: true,
    }).filter((entry) => entry.isFile());
    const contents = files.map(({ parentPath, name }) =>
      readFileSync(join(parentPath, name), 'latin1'),
    );
    expect(contents.join()).not.toMatch(/Hello|2025550143/);
  });
});

describe('while the phone has no service', () => {
  async function startWithWaitingText() {
    const devices = await startMessagingDevices();
    devices.phone.smsRadio.setService(false);
    await devices.queueText();
    await devices.waitForOutboxItem({ status: 'queued', error: 'no_service' });
    return devices;
  }

  it('sends when service returns', async () => {
    const { phone, clock, waitForOutboxItem } = await startWithWaitingText();
    phone.smsRadio.setService(true);
    await clock.advance(SERVICE_POLL_INTERVAL_MS);
    await waitForOutboxItem({ status: 'sent' });
  });

  it('keeps the order when service returns between two checks', async () => {
    const devices = await startWithWaitingText();
    const { smsRadio } = devices.phone;
    vi.spyOn(smsRadio, 'hasService').mockResolvedValueOnce(false);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  it('keeps the text across a restart of the phone', async () => {
    const devices = await startWithWaitingText();
    await devices.phone.restart();
    await devices.waitForRoute('lan');
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  it('counts the wait on the computer toward the same 10 minutes', async () => {
    const devices = await startMessagingDevices();
    devices.phone.smsRadio.setService(false);
    await disconnect(devices);
    await devices.queueText();
    await devices.clock.jump(9 * MINUTE_MS);
    await reconnect(devices);
    await devices.waitForOutboxItem({ status: 'queued', error: 'no_service' });
    await disconnect(devices);
    await devices.clock.jump(MINUTE_MS);
    await reconnect(devices);
    await devices.waitForOutboxItem(EXPIRED);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Probe']);
  });

  it('does not send a text whose age is unknown because the phone’s clock was set back', async () => {
    const devices = await startWithWaitingText();
    devices.phone.scheduler.setSkew(-HOUR_MS);
    await devices.phone.restart();
    await devices.waitForOutboxItem(EXPIRED);
  });

  it('shows the text as not confirmed without a link, until the phone reports', async () => {
    const devices = await startWithWaitingText();
    await disconnect(devices);
    await devices.waitForOutboxItem({ status: 'unconfirmed' });
    devices.phone.smsRadio.setService(true);
    await devices.clock.advance(SERVICE_POLL_INTERVAL_MS);
    await reconnect(devices);
    await devices.waitForOutboxItem({ status: 'sent' });
  });
});

it('holds a text while no SIM is active, as in airplane mode', async () => {
  const { phone, queueText, waitForOutboxItem } = await startMessagingDevices();
  phone.smsRadio.setSims([]);
  await queueText();
  await waitForOutboxItem({ status: 'queued', error: 'no_service' });
});

describe('at most once', () => {
  it('sends one SMS for a request id that is delivered five times, with a restart', async () => {
    const devices = await startMessagingDevices();
    const text = { id: randomUUID(), to: [MAYA], body: 'Hello', simId: null, pictureCount: 0 };
    const deliverText = () => devices.getDesktopPeer().request(sendText, text);
    await Promise.all([deliverText(), deliverText(), deliverText()]);
    await expect.poll(devices.listActivity).toMatchObject([{ status: 'sent' }]);
    await devices.phone.restart();
    await devices.waitForRoute('lan');
    await Promise.all([deliverText(), deliverText()]);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  async function startWithUnansweredText() {
    const devices = await startMessagingDevices();
    devices.phone.smsRadio.setBehavior('noAnswer');
    const { id } = await devices.queueText();
    await expect.poll(devices.listTransmissions).toHaveLength(1);
    return { ...devices, id };
  }

  it('leaves a text unconfirmed when the phone restarts while sending it', async () => {
    const devices = await startWithUnansweredText();
    await devices.phone.restart();
    await devices.waitForRoute('lan');
    await expect.poll(devices.listActivity).toMatchObject([{ status: 'unconfirmed' }]);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  it('leaves a text unconfirmed when the radio never answers', async () => {
    const { clock, waitForOutboxItem } = await startWithUnansweredText();
    await clock.advance(RADIO_TIMEOUT_MS);
    await waitForOutboxItem({ status: 'unconfirmed' });
  });

  it('sends a text once when its request was lost on the way', async () => {
    const devices = await startMessagingDevices();
    devices.phone.network.setConnection('packetLoss');
    await devices.queueText();
    await devices.waitForOutboxItem({ status: 'sending' });
    await disconnect(devices);
    await devices.waitForOutboxItem({ status: 'unconfirmed' });
    await reconnect(devices);
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Probe']);
  });

  it('sends a failed text again only once for two clicks on Resend', async () => {
    const devices = await startMessagingDevices();
    const { phone, desktop, pairingId } = devices;
    phone.smsRadio.setBehavior('text_blocked');
    const { id } = await devices.queueText();
    await devices.waitForOutboxItem({ status: 'failed' });
    phone.smsRadio.setBehavior('sent');
    await Promise.allSettled([1, 2].map(() => desktop.api.messages.resend({ pairingId, id })));
    expect(await listBodiesAfterProbe(devices)).toEqual(['Hello', 'Hello', 'Probe']);
  });
});

it('holds a text while the link is paused', async () => {
  const { phone, queueText, getDesktopPeer, waitForOutboxItem } = await startMessagingDevices();
  phone.runtime.pause.setPaused(true);
  await expect.poll(() => getDesktopPeer().store.getState().isPaused).toBe(true);
  await queueText();
  await waitForOutboxItem({ status: 'queued', isCancellable: true });
  phone.runtime.pause.setPaused(false);
  await waitForOutboxItem({ status: 'sent' });
});
