import type { EventEmitter } from 'node:events';
import type { Message, MessageBus } from '@jellybrick/dbus-next';
import { MAX_ADAPTER_COUNT } from '@nearside/protocol/features/calls';
import { connectToBus } from '../dbus';
import { type BusService, createBusService, getText } from './bus-service';
import { parseCalls, sendCommand, TELEPHONY_APIS, type TelephonyApi } from './telephony-services';
import type { Gateway, GatewayCommand, HandsFreeState } from './types';

const BLUEZ = 'org.bluez';
const DBUS = 'org.freedesktop.DBus';
const SIGNAL_MESSAGE_TYPE = 4;

/** Each is a value for `connectToBus`. */
export type BusAddresses = Record<TelephonyApi['bus'], string>;

const getOwnerRule = (serviceName: string) =>
  `sender='${DBUS}',member='NameOwnerChanged',arg0='${serviceName}'`;

/** Leaves out the properties of remote devices, which change constantly during a scan. */
const BLUEZ_RULES = [
  getOwnerRule(BLUEZ),
  `sender='${BLUEZ}',interface='${DBUS}.ObjectManager'`,
  `sender='${BLUEZ}',member='PropertiesChanged',arg0='${BLUEZ}.Adapter1'`,
];

function listMatchRules(busName: TelephonyApi['bus']): string[] {
  const telephonyRules = TELEPHONY_APIS.filter(({ bus }) => bus === busName).flatMap(
    ({ serviceName }) => [getOwnerRule(serviceName), `sender='${serviceName}'`],
  );
  return busName === 'system' ? [...telephonyRules, ...BLUEZ_RULES] : telephonyRules;
}

async function watchBus(address: string, rules: string[], onSignal: () => void) {
  const bus = await connectToBus(address);
  const daemon = createBusService(bus, DBUS);
  for (const rule of rules) {
    await daemon.callMethod('/org/freedesktop/DBus', `${DBUS}.AddMatch`, `type='signal',${rule}`);
  }
  (bus as EventEmitter).on('message', ({ type }: Message) => {
    if (type === SIGNAL_MESSAGE_TYPE) onSignal();
  });
  return bus;
}

export type LinuxSession = Awaited<ReturnType<typeof openLinuxSession>>;

/**
 * Connects to both buses and runs `onChange` when BlueZ or a telephony service signals anything.
 * A bus or service that cannot be reached counts as not installed.
 */
export async function openLinuxSession(addresses: BusAddresses, onChange: () => void) {
  const openBus = (name: TelephonyApi['bus']) =>
    watchBus(addresses[name], listMatchRules(name), onChange).catch(() => null);
  const buses = { session: await openBus('session'), system: await openBus('system') };
  const getService = (bus: MessageBus | null, name: string) => bus && createBusService(bus, name);
  const bluez = getService(buses.system, BLUEZ);
  const providers = TELEPHONY_APIS.flatMap((api) => {
    const service = getService(buses[api.bus], api.serviceName);
    return service ? [{ api, service }] : [];
  });
  const commandSenders = new Map<string, (command: GatewayCommand) => Promise<unknown>>();

  async function listBluezObjects(interfaceName: string) {
    const objects = await bluez?.listObjects('/', `${BLUEZ}.${interfaceName}`).catch(() => []);
    return (objects ?? []).map(([, properties]) => properties);
  }

  async function listGateways(api: TelephonyApi, service: BusService): Promise<Gateway[]> {
    const gateways = await api.listGateways(service);
    const devices = gateways.length > 0 ? await listBluezObjects('Device1') : [];
    return Promise.all(
      gateways.map(async ({ path, address }) => {
        commandSenders.set(path, (command) => sendCommand(api, service, path, command));
        const device = devices.find((properties) => getText(properties, 'Address') === address);
        const calls = parseCalls(await api.listCalls(service, path));
        return { id: path, name: device ? getText(device, 'Name') : null, calls };
      }),
    );
  }

  return {
    async readState(): Promise<HandsFreeState> {
      const adapters = await listBluezObjects('Adapter1');
      const adapterAddresses = adapters
        .filter(({ Powered }) => Powered?.value)
        .map((properties) => getText(properties, 'Address'))
        .slice(0, MAX_ADAPTER_COUNT);
      if (adapterAddresses.length === 0) {
        const status = adapters.length > 0 ? 'computer_bluetooth_off' : 'computer_bluetooth_absent';
        return { status, adapterAddresses, gateways: [] };
      }
      const results = await Promise.allSettled(
        providers.map(({ api, service }) => listGateways(api, service)),
      );
      const gatewayLists = results.filter((result) => result.status === 'fulfilled');
      return {
        status: gatewayLists.length > 0 ? 'ready' : 'hands_free_service_missing',
        adapterAddresses,
        gateways: gatewayLists.flatMap(({ value }) => value),
      };
    },

    async runCommand(gatewayId: string, command: GatewayCommand): Promise<void> {
      const send = commandSenders.get(gatewayId);
      if (!send) throw new Error(`gatewayId ${gatewayId} is not connected`);
      await send(command);
    },

    close: () => Object.values(buses).forEach((bus) => bus?.disconnect()),
  };
}
