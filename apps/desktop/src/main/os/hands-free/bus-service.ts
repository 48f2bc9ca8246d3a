import type { MessageBus, Variant } from '@jellybrick/dbus-next';
import { callMethod } from '../dbus';

/** Keeps a call from starting a service that the user has not enabled. */
const NO_AUTO_START_FLAG = 2;

export type Properties = Record<string, Variant | undefined>;

/** One well-known name on one bus. */
export interface BusService {
  /** `method` is qualified with its interface. Every argument is a string. */
  callMethod(path: string, method: string, ...args: string[]): Promise<unknown>;
  /** Lists the objects below the object manager at `path` that implement `interfaceName`. */
  listObjects(path: string, interfaceName: string): Promise<[string, Properties][]>;
}

export function getText(properties: Properties, name: string): string {
  return String(properties[name]?.value ?? '');
}

export function createBusService(bus: MessageBus, destination: string): BusService {
  const service: BusService = {
    async callMethod(path, method, ...args) {
      const separatorIndex = method.lastIndexOf('.');
      const [result] = await callMethod(bus, {
        destination,
        path,
        interface: method.slice(0, separatorIndex),
        member: method.slice(separatorIndex + 1),
        signature: 's'.repeat(args.length),
        body: args,
        flags: NO_AUTO_START_FLAG,
      });
      return result;
    },
    async listObjects(path, interfaceName) {
      const objects = (await service.callMethod(
        path,
        'org.freedesktop.DBus.ObjectManager.GetManagedObjects',
      )) as Record<string, Record<string, Properties | undefined>>;
      return Object.entries(objects).flatMap(([objectPath, { [interfaceName]: properties }]) =>
        properties ? [[objectPath, properties]] : [],
      );
    },
  };
  return service;
}
