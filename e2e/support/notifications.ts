import { expect } from 'vitest';
import { type DevicesOptions, startPairedDevices } from './devices';

/** Paired devices that have exchanged the first snapshot, with shorthands for notifications. */
export async function startNotificationDevices(options?: DevicesOptions) {
  const devices = await startPairedDevices(options);
  const { desktop, phone, pairingId } = devices;
  const { post } = phone.notificationListener;
  const listNotifications = () => desktop.api.notifications.list({ pairingId });
  await listNotifications();

  /** Returns the notification as the computer lists it, once it has the posted text. */
  async function postAndWait(fields) {
    const key = post(fields);
    const findListed = async () => (await listNotifications()).find((item) => item.key === key);
    const { title = '', text = '', lines = [] } = fields;
    await expect.poll(findListed).toMatchObject({ title, text, lines });
    return (await findListed())!;
  }

  return {
    ...devices,
    post,
    postAndWait,
    listNotifications,
    listTitles: async () => (await listNotifications()).map(({ title }) => title),
    listAlerts: () => desktop.services.alertPresenter.shown,
    /** Returns once the computer has handled everything that the phone posted before. */
    async waitForSync() {
      const { key } = await postAndWait({ title: 'Sync barrier', isOngoing: true });
      phone.notificationListener.remove(key);
      await expect.poll(listNotifications).not.toContainEqual(expect.objectContaining({ key }));
    },
    async reconnect(whileOffline = () => {}) {
      phone.network.setConnection('none');
      await devices.waitForRoute(null);
      whileOffline();
      phone.network.setConnection('sameNetwork');
      await devices.waitForRoute('lan');
    },
  };
}
