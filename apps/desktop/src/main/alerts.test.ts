import { systemScheduler } from '@nearside/link';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { ALERT_WINDOW_MS, createAlerts, MAX_ALERTS_PER_WINDOW } from './alerts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpAlerts(preferences = {}) {
  const shown = [];
  const openWindow = vi.fn(async () => {});
  const alertPresenter = { show: async (alert) => void shown.push(alert), close: async () => {} };
  const settings = createStore(() => ({
    alertsForNotifications: true,
    alertsForTexts: true,
    alertsForCalls: true,
    ...preferences,
  }));
  const alerts = createAlerts(
    { alertPresenter, scheduler: systemScheduler, logger: { log() {} } },
    settings,
    openWindow,
  );
  const showAlert = (fields = {}) =>
    alerts.show({ category: 'notifications', key: 'a', title: 'Mina', body: 'Hi', ...fields });
  const showAlerts = (count) =>
    Array.from({ length: count }, (_, index) => showAlert({ key: `key-${index}` }));
  return { alerts, shown, openWindow, showAlert, showAlerts };
}

test('shows only the categories that the user has enabled', () => {
  const { shown, showAlert } = setUpAlerts({ alertsForTexts: false });
  showAlert({ category: 'texts', key: 'text' });
  showAlert({ category: 'calls', key: 'call' });
  expect(shown.map(({ key }) => key)).toEqual(['call']);
});

test('a burst of 50 keys ends in one summary', () => {
  const { shown, showAlerts } = setUpAlerts();
  showAlerts(50);
  vi.advanceTimersByTime(ALERT_WINDOW_MS);
  expect(shown.slice(MAX_ALERTS_PER_WINDOW)).toMatchObject([{ title: '46 more notifications' }]);
});

test('100 updates of one key end with its last state', () => {
  const { shown, showAlert } = setUpAlerts();
  for (let percent = 1; percent <= 100; percent += 1) showAlert({ body: `${percent}%` });
  vi.advanceTimersByTime(ALERT_WINDOW_MS);
  expect(shown.slice(MAX_ALERTS_PER_WINDOW)).toMatchObject([{ body: '100%' }]);
});

test('a call is shown at once during a burst', () => {
  const { shown, showAlert, showAlerts } = setUpAlerts();
  showAlerts(50);
  showAlert({ category: 'calls', key: 'call' });
  expect(shown.at(-1).key).toBe('call');
});

test('a deferred alert that is closed is never shown', () => {
  const { alerts, shown, showAlert, showAlerts } = setUpAlerts();
  showAlerts(MAX_ALERTS_PER_WINDOW);
  showAlert({ key: 'dismissed' });
  alerts.close('dismissed');
  vi.advanceTimersByTime(ALERT_WINDOW_MS);
  expect(shown).toHaveLength(MAX_ALERTS_PER_WINDOW);
});

test('a click opens the path of the alert', () => {
  const { shown, openWindow, showAlert } = setUpAlerts();
  showAlert({ path: '/messages' });
  shown[0].onClick();
  expect(openWindow).toHaveBeenCalledWith('/messages');
});

test('control characters other than line breaks are removed', () => {
  const { shown, showAlert } = setUpAlerts();
  showAlert({ body: 'a\u0000b\u001b\nc' });
  expect(shown[0].body).toBe('ab\nc');
});
