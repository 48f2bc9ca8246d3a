import type { ClientInterface, MessageBus } from '@jellybrick/dbus-next';
import { createSerialQueue } from '@nearside/link';
import { LinkError, SECOND_MS } from '@nearside/protocol';
import { callMethod, connectToBus, onBusError } from '../dbus';
import { escapeMarkup } from '../markup';
import type { AlertPresenter, NativeAlert } from '../types';

const SERVICE_NAME = 'org.freedesktop.Notifications';
const OBJECT_PATH = '/org/freedesktop/Notifications';
const CLICK_ACTION = 'default';
const URGENCY = { normal: 1, critical: 2 };
const DEFAULT_EXPIRY = -1;
const CALL_TIMEOUT_MS = 10 * SECOND_MS;
/** A service need not report that an alert closed, so the oldest ones are forgotten. */
const MAX_TRACKED_COUNT = 200;

/** https://specifications.freedesktop.org/notification-spec/latest/protocol.html */
interface NotificationService extends ClientInterface {
  Notify(
    appName: string,
    replacesId: number,
    appIcon: string,
    summary: string,
    body: string,
    actions: string[],
    hints: object,
    expireTimeout: number,
  ): Promise<number>;
  CloseNotification(id: number): Promise<void>;
}

interface Connection {
  bus: MessageBus;
  service: NotificationService;
  hasBodyMarkup: boolean;
}

/** Connects to `busAddress` at the first alert, and again after a failure. */
export function createLinuxAlertPresenter(busAddress = 'session'): AlertPresenter {
  const visibleAlerts = new Map<string, { id: number; alert: NativeAlert }>();
  // A replacement needs the id that the service returned for the alert before it.
  const enqueue = createSerialQueue();
  let connection: Connection | null = null;
  let isStopped = false;

  const findAlert = (id: unknown) =>
    [...visibleAlerts.values()].find((entry) => entry.id === id)?.alert;

  function disconnect() {
    connection?.bus.disconnect();
    connection = null;
    visibleAlerts.clear();
  }

  async function connect(): Promise<Connection> {
    const bus = await connectToBus(busAddress);
    try {
      // Runs first, because `getProxyObject` leaks a rejection when no service is installed.
      const [capabilities] = await callMethod(bus, {
        destination: SERVICE_NAME,
        path: OBJECT_PATH,
        interface: SERVICE_NAME,
        member: 'GetCapabilities',
      });
      const hasBodyMarkup = (capabilities as string[]).includes('body-markup');
      const service = (
        await bus.getProxyObject(SERVICE_NAME, OBJECT_PATH)
      ).getInterface<NotificationService>(SERVICE_NAME);
      if (isStopped) throw new Error('the alert presenter is stopped');
      onBusError(bus, disconnect);
      service.on('ActionInvoked', (id, actionKey) => {
        const alert = findAlert(id);
        if (actionKey === CLICK_ACTION) alert?.onClick();
        else alert?.actions[Number(actionKey)]?.run();
      });
      service.on('NotificationClosed', (id) => {
        const alert = findAlert(id);
        if (alert) visibleAlerts.delete(alert.key);
      });
      return { bus, service, hasBodyMarkup };
    } catch (error) {
      bus.disconnect();
      throw error;
    }
  }

  async function showAlert(alert: NativeAlert) {
    const { Variant } = await import('@jellybrick/dbus-next');
    const { service, hasBodyMarkup } = (connection ??= await connect());
    const id = await service.Notify(
      'Nearside',
      visibleAlerts.get(alert.key)?.id ?? 0,
      'phone',
      // The specification allows markup only in the body.
      alert.title,
      hasBodyMarkup ? escapeMarkup(alert.body) : alert.body,
      [
        CLICK_ACTION,
        'Open',
        ...alert.actions.flatMap(({ label }, index) => [String(index), label]),
      ],
      {
        'suppress-sound': new Variant('b', alert.isSilent),
        urgency: new Variant('y', alert.isUrgent ? URGENCY.critical : URGENCY.normal),
      },
      DEFAULT_EXPIRY,
    );
    visibleAlerts.set(alert.key, { id, alert });
    const [oldestKey] = visibleAlerts.keys();
    if (oldestKey !== undefined && visibleAlerts.size > MAX_TRACKED_COUNT)
      visibleAlerts.delete(oldestKey);
  }

  async function closeAlert(key: string) {
    const entry = visibleAlerts.get(key);
    visibleAlerts.delete(key);
    if (entry) await connection?.service.CloseNotification(entry.id);
  }

  /** A service that never answers must not hold back every later alert. */
  function runWithTimeout(task: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        disconnect();
        reject(new LinkError('timeout', `${SERVICE_NAME} did not answer in ${CALL_TIMEOUT_MS} ms`));
      }, CALL_TIMEOUT_MS).unref();
      task.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
  }

  return {
    show: (alert) => enqueue(() => runWithTimeout(showAlert(alert))),
    close: (key) => enqueue(() => runWithTimeout(closeAlert(key))),
    stop() {
      isStopped = true;
      disconnect();
    },
  };
}
