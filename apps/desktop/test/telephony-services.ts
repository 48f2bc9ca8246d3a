import { Message, Variant } from '@jellybrick/dbus-next';
import { onTestFinished } from 'vitest';
import { connectToBus } from '../src/main/os/dbus';

export const ADAPTER_ADDRESS = '00:00:5E:00:53:01';
const PHONE_ADDRESS = '00:00:5E:00:53:02';
const OBJECT_MANAGER = 'org.freedesktop.DBus.ObjectManager';
const OBJECTS_SIGNATURE = 'a{oa{sa{sv}}}';
const LIST_SIGNATURE = 'a(oa{sv})';

type Reply = [signature: string, value: unknown];
/** Maps "path interface.member" to its reply. */
type Queries = Record<string, () => Reply>;

const createText = (value: string) => new Variant('s', value);

/** Answers `queries`, and records every other method call as a command. */
async function startService(busAddress: string, name: string, queries: Queries) {
  const bus = await connectToBus(busAddress);
  onTestFinished(() => bus.disconnect());
  const service = { bus, commands: [] as string[], isRefusingCommands: false };
  bus.addMethodHandler((message: Message) => {
    const method = `${message.path} ${message.interface}.${message.member}`;
    const reply = queries[method]?.();
    if (!reply) service.commands.push([method, ...message.body].join(' '));
    if (reply) bus.send(Message.newMethodReturn(message, reply[0], [reply[1]]));
    else if (!service.isRefusingCommands) bus.send(Message.newMethodReturn(message));
    else bus.send(Message.newError(message, `${name}.Error.Failed`));
    return true;
  });
  await bus.requestName(name, 0);
  return service;
}

export async function startBluez(busAddress: string) {
  let isPowered = true;
  const getObjects = () => ({
    '/org/bluez/hci0': {
      'org.bluez.Adapter1': {
        Address: createText(ADAPTER_ADDRESS),
        Powered: new Variant('b', isPowered),
      },
    },
    '/org/bluez/hci0/dev_00_00_5E_00_53_02': {
      'org.bluez.Device1': { Address: createText(PHONE_ADDRESS), Name: createText('Pixel') },
    },
  });
  const { bus } = await startService(busAddress, 'org.bluez', {
    [`/ ${OBJECT_MANAGER}.GetManagedObjects`]: () => [OBJECTS_SIGNATURE, getObjects()],
  });
  return {
    powerOff() {
      isPowered = false;
      const body = ['org.bluez.Adapter1', { Powered: new Variant('b', false) }, []];
      bus.send(
        Message.newSignal(
          '/org/bluez/hci0',
          'org.freedesktop.DBus.Properties',
          'PropertiesChanged',
          'sa{sv}as',
          body,
        ),
      );
    },
  };
}

const createCallProperties = (number: string, state: string) => ({
  LineIdentification: createText(number),
  State: createText(state),
});

export async function startPipeWire(busAddress: string) {
  const gatewayPath = '/org/pipewire/Telephony/ag1';
  const callPath = `${gatewayPath}/call1`;
  const gatewayInterface = 'org.pipewire.Telephony.AudioGateway1';
  const callInterface = 'org.pipewire.Telephony.Call1';
  const calls: Record<string, object> = {};
  const service = await startService(busAddress, 'org.pipewire.Telephony', {
    [`/org/pipewire/Telephony ${OBJECT_MANAGER}.GetManagedObjects`]: () => [
      OBJECTS_SIGNATURE,
      { [gatewayPath]: { [gatewayInterface]: { Address: createText(PHONE_ADDRESS) } } },
    ],
    [`${gatewayPath} ${OBJECT_MANAGER}.GetManagedObjects`]: () => [OBJECTS_SIGNATURE, calls],
  });
  function addCall(number: string, state: string) {
    calls[callPath] = { [callInterface]: createCallProperties(number, state) };
    const body = [callPath, calls[callPath]];
    service.bus.send(
      Message.newSignal(gatewayPath, OBJECT_MANAGER, 'InterfacesAdded', 'oa{sa{sv}}', body),
    );
  }
  return { service, gatewayPath, callPath, gatewayInterface, callInterface, addCall };
}

export async function startOfono(busAddress: string) {
  const gatewayPath = '/hfp/org/bluez/hci0/dev_00_00_5E_00_53_02';
  const callPath = `${gatewayPath}/voicecall01`;
  const gatewayInterface = 'org.ofono.VoiceCallManager';
  const calls: unknown[][] = [];
  const createModem = (type: string, interfaces: string[]) => ({
    Type: createText(type),
    Serial: createText(PHONE_ADDRESS),
    Interfaces: new Variant('as', interfaces),
  });
  const modems = [
    ['/builtin', createModem('hardware', [gatewayInterface])],
    ['/hfp/disconnected', createModem('hfp', [])],
    [gatewayPath, createModem('hfp', [gatewayInterface])],
  ];
  const service = await startService(busAddress, 'org.ofono', {
    '/ org.ofono.Manager.GetModems': () => [LIST_SIGNATURE, modems],
    [`${gatewayPath} ${gatewayInterface}.GetCalls`]: () => [LIST_SIGNATURE, calls],
  });
  function addCall(number: string, state: string) {
    const call = [callPath, createCallProperties(number, state)];
    calls.push(call);
    service.bus.send(Message.newSignal(gatewayPath, gatewayInterface, 'CallAdded', 'oa{sv}', call));
  }
  return {
    service,
    gatewayPath,
    callPath,
    gatewayInterface,
    callInterface: 'org.ofono.VoiceCall',
    addCall,
  };
}
