import { BANK_APP, CHAT_ACTIONS, CHAT_APP } from '@nearside/dev/sample-data/notifications';
import { loadSampleApps } from '@nearside/dev/sample-data/apps';
import {
  notificationAppIcon,
  notificationsChanged,
  runNotificationAction,
} from '@nearside/protocol/features/notifications';
import { describe, expect, it } from 'vitest';
import { startNotificationDevices } from '../support/notifications';

function recordChanges({ getDesktopPeer }) {
  const changes = [];
  getDesktopPeer().subscribe(notificationsChanged, (change) => void changes.push(change));
  return changes;
}

describe('the list', () => {
  it('starts with the notifications that were active before the pairing, newest first', async () => {
    const { listTitles } = await startNotificationDevices({
      phone: {
        prepare({ notificationListener: { post } }) {
          post({ title: 'Older', postedAt: 1000 });
          post({ title: 'Newer', postedAt: 2000 });
        },
      },
    });

    expect(await listTitles()).toEqual(['Newer', 'Older']);
  });

  it('drops a notification that is swiped away on the phone', async () => {
    const { phone, postAndWait, listTitles } = await startNotificationDevices();
    const { key } = await postAndWait({ title: 'Parcel' });

    phone.notificationListener.remove(key);

    await expect.poll(listTitles).toEqual([]);
  });

  it('drops a notification that was removed while offline', async () => {
    const { phone, postAndWait, listTitles, reconnect } = await startNotificationDevices();
    const { key } = await postAndWait({ title: 'Parcel' });

    await reconnect(() => phone.notificationListener.remove(key));

    await expect.poll(listTitles).toEqual([]);
  });

  it('receives a burst of 500 updates as one event with the last state', async () => {
    const devices = await startNotificationDevices();
    const changes = recordChanges(devices);

    for (let index = 1; index <= 500; index++)
      devices.post({ key: 'backup', text: `File ${index}` });

    await expect.poll(devices.listNotifications).toMatchObject([{ text: 'File 500' }]);
    expect(changes).toHaveLength(1);
  });

  it('receives a snapshot that is larger than one frame', async () => {
    const { listNotifications } = await startNotificationDevices({
      phone: {
        prepare({ notificationListener: { post } }) {
          for (let index = 0; index < 150; index++) post({ text: '語'.repeat(2000) });
        },
      },
    });

    expect(await listNotifications()).toHaveLength(150);
  });

  it('offers the one-time code of a notification', async () => {
    const { postAndWait } = await startNotificationDevices();

    const listed = await postAndWait({ ...BANK_APP, text: 'Your code is 482913' });

    expect(listed.oneTimeCode).toBe('482913');
  });

  it.each(['Sensitive notification content hidden', 'Contenu sensible de la notification masqué'])(
    'lists the redacted notification "%s" without a code',
    async (text) => {
      const { postAndWait } = await startNotificationDevices();

      const listed = await postAndWait({ ...BANK_APP, title: BANK_APP.appLabel, text });

      expect(listed).toMatchObject({ text, oneTimeCode: null });
    },
  );
});

describe('dismissal', () => {
  it('clears from the phone all but what cannot be dismissed', async () => {
    const { phone, desktop, pairingId, postAndWait, listTitles } = await startNotificationDevices();
    const listed = [
      await postAndWait({ title: 'Parcel' }),
      await postAndWait({ title: 'Pinned', isClearable: false }),
    ];

    await desktop.api.notifications.dismiss({ pairingId, keys: listed.map(({ key }) => key) });

    expect(phone.notificationListener.listPosted()).toMatchObject([{ title: 'Pinned' }]);
    await expect.poll(listTitles).toEqual(['Pinned']);
  });
});

describe('actions', () => {
  async function startWithActions(actions) {
    const devices = await startNotificationDevices();
    const { key, actions: listed } = await devices.postAndWait({ title: 'Maya', actions });
    const { desktop, pairingId, phone } = devices;
    return {
      ...devices,
      key,
      listed,
      listReceived: phone.notificationListener.listReceivedActions,
      runAction: (index, replyText = null) =>
        desktop.api.notifications.runAction({
          pairingId,
          key,
          actionId: listed[index].id,
          replyText,
        }),
    };
  }

  it('delivers a reply to the app', async () => {
    const { runAction, listReceived } = await startWithActions(CHAT_ACTIONS);

    await runAction(0, ' 说 привет <3\n🙂 ');

    expect(listReceived()).toMatchObject([{ label: 'Reply', replyText: '说 привет <3\n🙂' }]);
  });

  it('runs the right action when an earlier one is not offered', async () => {
    const { runAction, listReceived } = await startWithActions([
      { label: 'Open', startsActivity: true },
      { label: 'Archive' },
    ]);

    await runAction(0);

    expect(listReceived()).toMatchObject([{ label: 'Archive' }]);
  });

  it('refuses a reply to an action that allows none', async () => {
    const { runAction, listReceived } = await startWithActions(CHAT_ACTIONS);

    await expect(runAction(1, 'Hello')).rejects.toMatchObject({
      cause: { code: 'invalid_request' },
    });
    expect(listReceived()).toEqual([]);
  });

  it('refuses on the phone a reply of more than 2,000 characters', async () => {
    const { getDesktopPeer, key, listed } = await startWithActions(CHAT_ACTIONS);
    const params = { key, actionId: listed[0].id, replyText: 'a'.repeat(2001) };

    await expect(getDesktopPeer().request(runNotificationAction, params)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses an action that an update has replaced', async () => {
    const { runAction, listReceived, post, key } = await startWithActions([{ label: 'Archive' }]);
    post({ key, title: 'Maya', actions: [{ label: 'Delete' }] });

    await expect(runAction(0)).rejects.toMatchObject({ cause: { code: 'not_found' } });
    expect(listReceived()).toEqual([]);
  });

  it('reports an action that its app has cancelled', async () => {
    const { runAction } = await startWithActions([{ label: 'Archive', isCancelled: true }]);

    await expect(runAction(0)).rejects.toMatchObject({ cause: { code: 'not_found' } });
  });

  it('reports an action that needs an unlocked phone', async () => {
    const { runAction, phone } = await startWithActions([{ label: 'Approve', needsUnlock: true }]);
    phone.lifecycle.setScreenOn(false);

    await expect(runAction(0)).rejects.toMatchObject({ cause: { code: 'phone_locked' } });
  });
});

describe('an excluded app', () => {
  async function startWithMutedChat() {
    const devices = await startNotificationDevices({ phone: { prepare: loadSampleApps } });
    const { desktop, pairingId, postAndWait } = devices;
    const { key } = await postAndWait({ ...CHAT_APP, title: 'Maya' });
    await desktop.api.notifications.muteApp({ pairingId, ...CHAT_APP });
    return { ...devices, key };
  }

  it('leaves the computer and stays in the phone’s shade', async () => {
    const { phone, listTitles } = await startWithMutedChat();

    await expect.poll(listTitles).toEqual([]);
    expect(phone.notificationListener.listPosted()).toHaveLength(1);
  });

  it('sends nothing, also after a restart of the phone', async () => {
    const devices = await startWithMutedChat();
    const changes = recordChanges(devices);

    devices.post({ ...CHAT_APP, title: 'Secret' });
    await devices.phone.restart();
    await devices.waitForRoute('lan');
    await devices.waitForSync();

    expect(JSON.stringify(changes)).not.toContain('Secret');
  });

  it('cannot be dismissed from the computer', async () => {
    const { desktop, phone, pairingId, key } = await startWithMutedChat();

    await desktop.api.notifications.dismiss({ pairingId, keys: [key] });

    expect(phone.notificationListener.listPosted()).toHaveLength(1);
  });

  it('keeps its icon on the phone', async () => {
    const { desktop, pairingId } = await startWithMutedChat();
    const url = new URL(desktop.uiUrl);
    url.pathname = `/api/content/${pairingId}/${notificationAppIcon.type}`;
    url.searchParams.set('params', JSON.stringify({ appPackage: CHAT_APP.appPackage }));

    const response = await fetch(url);

    expect(await response.text()).toContain('not_found');
  });

  it('returns without an alert when the phone includes it again', async () => {
    const { phone, listTitles, listAlerts } = await startWithMutedChat();
    await expect.poll(listTitles).toEqual([]);

    const app = { packageName: CHAT_APP.appPackage, label: CHAT_APP.appLabel };
    await phone.runtime.features.notifications.excludedApps.setExcluded(app, false);

    await expect.poll(listTitles).toEqual(['Maya']);
    expect(listAlerts()).toHaveLength(1);
  });
});

describe('notification access', () => {
  it('stops the forwarding and closes the alerts when it is revoked', async () => {
    const { phone, desktop, postAndWait, listNotifications } = await startNotificationDevices();
    await postAndWait({ title: 'Parcel' });

    phone.permissions.setStatus('notificationAccess', 'denied');

    await expect.poll(desktop.services.alertPresenter.listVisible).toEqual([]);
    await expect(listNotifications()).rejects.toMatchObject({
      cause: { code: 'permission_needed' },
    });
  });

  it('reports a listener that Android has not bound, and recovers', async () => {
    const { phone, postAndWait, listTitles } = await startNotificationDevices();
    await postAndWait({ title: 'Parcel' });

    phone.notificationListener.setBindable(false);
    await expect
      .poll(() => listTitles().catch(({ cause }) => cause.code))
      .toBe('listener_disconnected');
    phone.notificationListener.setBindable(true);

    await expect.poll(listTitles).toEqual(['Parcel']);
  });
});
