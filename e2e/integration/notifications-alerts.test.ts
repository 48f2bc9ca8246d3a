import { ALERT_WINDOW_MS, MAX_ALERTS_PER_WINDOW } from '@nearside/desktop/src/main/alerts';
import { NOTIFICATION_MATCH_WINDOW_MS } from '@nearside/desktop/src/main/features/messages/text-alerts';
import { CHAT_APP } from '@nearside/dev/sample-data/notifications';
import { DEFAULT_SMS_PACKAGE } from '@nearside/dev/stand-ins/phone/sms/sms-store';
import { expect, it } from 'vitest';
import { startNotificationDevices } from '../support/notifications';

const SMS_APP = { appPackage: DEFAULT_SMS_PACKAGE, appLabel: 'Messages' };

it('alerts for a new notification, with its markup characters as literal text', async () => {
  const { postAndWait, listAlerts } = await startNotificationDevices();

  await postAndWait({ ...CHAT_APP, title: 'Maya', text: 'I <3 you & <b>x</b>' });

  expect(listAlerts()).toMatchObject([
    { title: 'Maya · Chatter', body: 'I <3 you & <b>x</b>', isSilent: false },
  ]);
});

it('lists 3 notifications with no new alert after 5 reconnections', async () => {
  const { postAndWait, reconnect, listTitles, listAlerts } = await startNotificationDevices();
  for (const title of ['One', 'Two', 'Three']) await postAndWait({ title });

  for (let index = 0; index < 5; index++) {
    await reconnect();
    expect(await listTitles()).toHaveLength(3);
  }

  expect(listAlerts()).toHaveLength(3);
});

it('does not alert again when an unlock reposts a notification', async () => {
  const { postAndWait, post, waitForSync, listAlerts } = await startNotificationDevices();
  const { key } = await postAndWait({ title: 'Parcel' });

  post({ key, title: 'Parcel', actions: [{ label: 'Track' }] });
  await waitForSync();

  expect(listAlerts()).toHaveLength(1);
});

it('does not alert again after a restart of the companion', async () => {
  const { desktop, postAndWait, waitForRoute, listTitles, listAlerts } =
    await startNotificationDevices();
  await postAndWait({ title: 'Parcel' });
  const alertCount = listAlerts().length;

  await desktop.restart();
  await waitForRoute('lan');

  expect(await listTitles()).toEqual(['Parcel']);
  expect(listAlerts()).toHaveLength(alertCount);
});

it('alerts for a notification that arrived during a short disconnection', async () => {
  const { post, reconnect, listAlerts } = await startNotificationDevices();

  await reconnect(() => post({ text: 'At the door' }));

  await expect.poll(listAlerts).toMatchObject([{ body: 'At the door' }]);
});

it('alerts silently during Do Not Disturb', async () => {
  const { phone, postAndWait, listAlerts } = await startNotificationDevices();
  phone.doNotDisturb.setOn(true);

  await postAndWait({ title: 'Parcel' });

  expect(listAlerts()).toMatchObject([{ isSilent: true }]);
});

it('limits the alerts for 50 keys, and lists every one', async () => {
  const { post, clock, listNotifications, listAlerts } = await startNotificationDevices();

  for (let index = 1; index <= 50; index++) post({ title: `File ${index}` });
  await expect.poll(listNotifications).toHaveLength(50);
  await clock.advance(ALERT_WINDOW_MS);

  expect(listAlerts()).toHaveLength(MAX_ALERTS_PER_WINDOW + 1);
  expect(listAlerts().at(-1).title).toBe('46 more notifications');
});

it('limits the alerts for 100 updates of one key, and ends with the last', async () => {
  const { post, clock, listAlerts } = await startNotificationDevices();

  for (let index = 1; index <= 100; index++) {
    post({ key: 'backup', text: `File ${index}` });
    await clock.advance(20);
  }
  await clock.advance(ALERT_WINDOW_MS);

  await expect.poll(() => listAlerts().at(-1).body).toBe('File 100');
  expect(listAlerts().length).toBeLessThanOrEqual(3 * MAX_ALERTS_PER_WINDOW);
});

it('alerts once for a text that also raises a notification', async () => {
  const { phone, desktop, pairingId, clock, postAndWait, listAlerts } =
    await startNotificationDevices();
  await desktop.api.messages.listConversations({ pairingId });

  await postAndWait({ ...SMS_APP, title: 'Maya', text: 'Hello' });
  phone.smsStore.receiveText({ from: '+12025550143', body: 'Hello' });
  await expect.poll(listAlerts).toHaveLength(1);
  await clock.advance(NOTIFICATION_MATCH_WINDOW_MS);

  expect(listAlerts()).toMatchObject([{ key: expect.stringMatching(/^text:/) }]);
});

it('alerts for a chat message of the SMS app that comes without a text', async () => {
  const { clock, postAndWait, listAlerts } = await startNotificationDevices();

  await postAndWait({ ...SMS_APP, title: 'Maya', text: 'Sent over RCS' });
  await clock.advance(NOTIFICATION_MATCH_WINDOW_MS);

  expect(listAlerts()).toMatchObject([{ body: 'Sent over RCS' }]);
});

it('closes the alert of a notification that is dismissed on the phone', async () => {
  const { phone, desktop, postAndWait } = await startNotificationDevices();
  const { key } = await postAndWait({ title: 'Parcel' });
  expect(desktop.services.alertPresenter.listVisible()).toHaveLength(1);

  phone.notificationListener.remove(key);

  await expect.poll(desktop.services.alertPresenter.listVisible).toEqual([]);
});

it('dismisses on the phone from the alert’s button', async () => {
  const { phone, postAndWait, listAlerts } = await startNotificationDevices();
  await postAndWait({ title: 'Parcel' });

  listAlerts()[0].actions[0].run();

  await expect.poll(phone.notificationListener.listPosted).toEqual([]);
});

it('opens the app from its alert when Apps is on', async () => {
  const { phone, desktop, pairingId, postAndWait, listAlerts } = await startNotificationDevices();
  await phone.runtime.toggles.setEnabled(pairingId, 'apps', true);
  await postAndWait({ ...CHAT_APP, title: 'Maya' });

  listAlerts()[0].onClick();

  expect(desktop.services.shell.openedWindows).toEqual([
    expect.stringContaining(`/apps?open=${CHAT_APP.appPackage}`),
  ]);
});
