import { drawLandscape } from '@nearside/dev/sample-data/drawings';
import { generateMessages } from '@nearside/dev/sample-data/generated-messages';
import { PERSONAL_SIM } from '@nearside/dev/stand-ins/phone/sms/sms-radio';
import { listContacts } from '@nearside/protocol/features/contacts';
import { messageAttachment } from '@nearside/protocol/features/messages';
import { describe, expect, it } from 'vitest';
import { DANIEL, MAYA, startMessagingDevices } from '../support/messages';

const MAYA_CONTACT = {
  name: 'Maya Okafor',
  numbers: [{ number: '202-555-0143', label: 'Mobile' }],
};

function startWith(messages, contacts = []) {
  return startMessagingDevices({
    phone: {
      prepare(phone) {
        phone.smsStore.addMessages(messages);
        phone.contacts.addContacts(contacts);
      },
    },
  });
}

/** Resolves once the phone observes its messages. */
async function startWithMaya() {
  const devices = await startWith(
    [{ addresses: [MAYA], body: 'Earlier', createdAt: 1000 }],
    [MAYA_CONTACT],
  );
  await expect.poll(devices.listConversations).toMatchObject([{ title: 'Maya Okafor' }]);
  return devices;
}

describe('conversations', () => {
  it('joins two spellings of a number into one conversation with one contact', async () => {
    const { listConversations, listMessages } = await startWith(
      [
        { addresses: ['(202) 555-0143'], body: 'Sent', status: 'sent', createdAt: 1000 },
        { addresses: [MAYA], body: 'Received', createdAt: 2000 },
      ],
      [MAYA_CONTACT],
    );
    await expect.poll(listConversations).toMatchObject([{ title: 'Maya Okafor' }]);
    const { messages } = await listMessages((await listConversations())[0]);
    expect(messages.map(({ body }) => body)).toEqual(['Received', 'Sent']);
  });

  it('keeps named senders apart, and marks them as unable to receive a reply', async () => {
    const names = ['MyBank', 'Parcel', 'O2'];
    const { waitForConversations } = await startWith(
      names.map((name, index) => ({
        addresses: [name],
        body: `From ${name}`,
        createdAt: 3 - index,
      })),
    );
    expect(await waitForConversations(3)).toMatchObject(
      names.map((name) => ({
        title: name,
        snippet: `From ${name}`,
        participants: [{ isDialable: false }],
      })),
    );
  });

  it('does not count insert-address-token as a participant', async () => {
    const { waitForConversations } = await startWith([
      { addresses: ['insert-address-token', MAYA], body: 'Hi' },
    ]);
    expect(await waitForConversations(1)).toMatchObject([{ participants: [{ address: MAYA }] }]);
  });

  it('does not count the phone’s own number as a participant', async () => {
    const { waitForConversations } = await startWith([
      { addresses: [MAYA, PERSONAL_SIM.number, DANIEL], body: 'Hi' },
    ]);
    expect(await waitForConversations(1)).toMatchObject([
      { participants: [{ address: MAYA }, { address: DANIEL }] },
    ]);
  });

  it('loads every thread of a long list', async () => {
    const prepare = (phone) => generateMessages(phone, { threadCount: 450, messageCount: 500 });
    const { listConversations } = await startMessagingDevices({ phone: { prepare } });
    await expect.poll(listConversations).toHaveLength(450);
  });

  it('pages through messages of equal time without a gap or a repeat', async () => {
    const bodies = Array.from({ length: 130 }, (_, index) => `Text ${index}`);
    const { waitForConversations, listMessages } = await startWith(
      bodies.map((body, index) => ({
        addresses: [MAYA],
        body,
        createdAt: index < 100 ? 1000 : 2000,
      })),
    );
    const [conversation] = await waitForConversations(1);
    const pages = [await listMessages(conversation)];
    while (pages.at(-1).nextCursor)
      pages.push(await listMessages(conversation, pages.at(-1).nextCursor));
    expect(pages.flatMap(({ messages }) => messages.map(({ body }) => body))).toEqual(
      bodies.toReversed(),
    );
  });

  it('carries a message’s picture to the computer', async () => {
    const { waitForConversations, listMessages, desktop, pairingId } = await startWith([
      { addresses: [MAYA], body: '', pictures: [() => drawLandscape('sunset')] },
    ]);
    const { messages } = await listMessages((await waitForConversations(1))[0]);
    const url = new URL(desktop.uiUrl);
    url.pathname = `/api/content/${pairingId}/${messageAttachment.type}`;
    url.searchParams.set('params', JSON.stringify({ attachmentId: messages[0].attachments[0].id }));
    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('removes a thread that was deleted on the phone', async () => {
    const { phone, listConversations } = await startWithMaya();
    phone.smsStore.deleteThread([MAYA]);
    await expect.poll(listConversations).toEqual([]);
  });

  it('forgets the conversations when messages are turned off', async () => {
    const { phone, pairingId, listConversations } = await startWithMaya();
    await phone.runtime.toggles.setEnabled(pairingId, 'messages', false);
    await expect.poll(listConversations).toEqual([]);
  });

  it('counts as unread only what arrived after the conversation was read here', async () => {
    const { phone, desktop, pairingId, listConversations } = await startWithMaya();
    phone.smsStore.receiveText({ from: MAYA, body: 'One' });
    await expect.poll(listConversations).toMatchObject([{ unreadCount: 1 }]);
    await desktop.api.messages.markRead({
      pairingId,
      conversationId: (await listConversations())[0].id,
    });
    phone.smsStore.receiveText({ from: MAYA, body: 'Two' });
    await expect.poll(listConversations).toMatchObject([{ snippet: 'Two', unreadCount: 1 }]);
  });
});

describe('alerts', () => {
  it('names the sender of a new text', async () => {
    const { phone, desktop } = await startWithMaya();
    phone.smsStore.receiveText({ from: MAYA, body: 'I <3 you' });
    await expect
      .poll(() => desktop.services.alertPresenter.shown)
      .toMatchObject([{ title: 'Maya Okafor', body: 'I <3 you', isSilent: false }]);
  });

  it('is silent during Do Not Disturb', async () => {
    const { phone, desktop } = await startWithMaya();
    phone.doNotDisturb.setOn(true);
    phone.smsStore.receiveText({ from: MAYA, body: 'Late' });
    await expect
      .poll(() => desktop.services.alertPresenter.shown)
      .toMatchObject([{ isSilent: true }]);
  });

  it('does not alert again after a reconnect', async () => {
    const { phone, desktop, waitForRoute, listConversations } = await startWithMaya();
    phone.smsStore.receiveText({ from: MAYA, body: 'Once' });
    await expect.poll(() => desktop.services.alertPresenter.shown).toHaveLength(1);
    phone.network.setConnection('none');
    await waitForRoute(null);
    phone.smsStore.addMessages([{ addresses: [MAYA], body: 'Reply', status: 'sent' }]);
    phone.network.setConnection('sameNetwork');
    await expect.poll(listConversations).toMatchObject([{ snippet: 'Reply' }]);
    expect(desktop.services.alertPresenter.shown).toHaveLength(1);
  });
});

describe('contacts', () => {
  const searchMaya = ({ desktop, pairingId }) =>
    desktop.api.contacts.search({ pairingId, query: 'oka' });

  it('names a conversation once its contact is saved on the phone', async () => {
    const { phone, listConversations } = await startWithMaya();
    phone.smsStore.receiveText({ from: DANIEL, body: 'Hi' });
    phone.contacts.addContacts([{ name: 'Daniel', numbers: [{ number: DANIEL, label: '' }] }]);
    await expect.poll(listConversations).toMatchObject([{ title: 'Daniel' }, {}]);
  });

  it('shows numbers without the contacts permission', async () => {
    const { phone, listConversations } = await startWithMaya();
    phone.permissions.setStatus('contacts', 'denied');
    await expect.poll(listConversations).toMatchObject([{ title: '(202) 555-0143' }]);
  });

  it('shares contacts while only calls are on', async () => {
    const devices = await startWithMaya();
    await devices.phone.runtime.toggles.setEnabled(devices.pairingId, 'messages', false);
    await devices.desktop.restart();
    await devices.phone.runtime.link.reconnect();
    await expect.poll(() => searchMaya(devices)).toMatchObject([{ address: MAYA }]);
  });

  it('keeps contacts on the phone while messages and calls are both off', async () => {
    const devices = await startWithMaya();
    await devices.phone.runtime.toggles.setEnabled(devices.pairingId, 'messages', false);
    await devices.phone.runtime.toggles.setEnabled(devices.pairingId, 'calls', false);
    await expect.poll(() => searchMaya(devices)).toEqual([]);
    await expect(
      devices.getDesktopPeer().request(listContacts, { offset: 0 }),
    ).rejects.toMatchObject({ code: 'feature_disabled' });
  });
});
