import { systemScheduler } from '@nearside/link';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createAddressBook } from '../contacts/address-book';
import { createAddressParser } from '../contacts/address-parser';
import { createTextAlerts, NOTIFICATION_MATCH_WINDOW_MS } from './text-alerts';

const SMS_APP = 'com.example.messages';

function createAlerts() {
  const peer = { subscribe: vi.fn(), onDispose() {}, store: { subscribe() {} } };
  const { isCoveredByTextAlert } = createTextAlerts(
    { alerts: { show() {} }, scheduler: systemScheduler },
    {
      peer,
      threadSync: { store: { getState: () => ({ setup: { defaultSmsPackage: SMS_APP } }) } },
      conversations: { findByThreadId() {} },
      addressBooks: {
        getState: () => ({ addressBook: createAddressBook([], createAddressParser('US')) }),
      },
    },
  );
  const receiveText = () =>
    peer.subscribe.mock.calls[0][1]({ message: { sender: 'MyBank', body: 'Hi' } });
  return { isCoveredByTextAlert, receiveText };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('covers the SMS app’s notification that follows a text', async () => {
  const { isCoveredByTextAlert, receiveText } = createAlerts();
  receiveText();
  expect(await isCoveredByTextAlert(SMS_APP)).toBe(true);
});

it('covers the SMS app’s notification that precedes a text', async () => {
  const { isCoveredByTextAlert, receiveText } = createAlerts();
  const isCovered = isCoveredByTextAlert(SMS_APP);
  receiveText();
  vi.advanceTimersByTime(NOTIFICATION_MATCH_WINDOW_MS);
  expect(await isCovered).toBe(true);
});

it('does not cover an RCS notification, which has no text', async () => {
  const isCovered = createAlerts().isCoveredByTextAlert(SMS_APP);
  vi.advanceTimersByTime(NOTIFICATION_MATCH_WINDOW_MS);
  expect(await isCovered).toBe(false);
});

it('does not cover another app’s notification', async () => {
  const { isCoveredByTextAlert, receiveText } = createAlerts();
  receiveText();
  expect(await isCoveredByTextAlert('com.example.mail')).toBe(false);
});
