import { type BusService, getText, type Properties } from './bus-service';
import { GATEWAY_CALL_STATES, type GatewayCall, type GatewayCommand } from './types';

/** What differs between the D-Bus services that implement the hands-free profile. */
export interface TelephonyApi {
  bus: 'session' | 'system';
  serviceName: string;
  gatewayInterface: string;
  callInterface: string;
  listGateways(service: BusService): Promise<{ path: string; address: string }[]>;
  listCalls(service: BusService, gatewayPath: string): Promise<[string, Properties][]>;
}

const PIPEWIRE: TelephonyApi = {
  bus: 'session',
  serviceName: 'org.pipewire.Telephony',
  gatewayInterface: 'org.pipewire.Telephony.AudioGateway1',
  callInterface: 'org.pipewire.Telephony.Call1',
  async listGateways(service) {
    const objects = await service.listObjects('/org/pipewire/Telephony', PIPEWIRE.gatewayInterface);
    return objects.map(([path, properties]) => ({ path, address: getText(properties, 'Address') }));
  },
  listCalls: (service, gatewayPath) => service.listObjects(gatewayPath, PIPEWIRE.callInterface),
};

const OFONO: TelephonyApi = {
  bus: 'system',
  serviceName: 'org.ofono',
  gatewayInterface: 'org.ofono.VoiceCallManager',
  callInterface: 'org.ofono.VoiceCall',
  async listGateways(service) {
    const modems = (await service.callMethod('/', 'org.ofono.Manager.GetModems')) as [
      string,
      Properties,
    ][];
    // oFono also lists the computer's own modems, and paired phones that are not connected.
    return modems
      .filter(([, properties]) => getText(properties, 'Type') === 'hfp')
      .filter(([, { Interfaces }]) =>
        (Interfaces?.value as string[] | undefined)?.includes(OFONO.gatewayInterface),
      )
      .map(([path, properties]) => ({ path, address: getText(properties, 'Serial') }));
  },
  listCalls: async (service, gatewayPath) =>
    (await service.callMethod(gatewayPath, `${OFONO.gatewayInterface}.GetCalls`)) as [
      string,
      Properties,
    ][],
};

export const TELEPHONY_APIS = [PIPEWIRE, OFONO];

/** Leaves out calls in the `disconnected` state, which are about to be removed. */
export function parseCalls(objects: [string, Properties][]): GatewayCall[] {
  return objects.flatMap(([id, properties]) => {
    const state = GATEWAY_CALL_STATES.find((known) => known === getText(properties, 'State'));
    const number = getText(properties, 'LineIdentification');
    return state ? [{ id, state, number: number === 'withheld' ? '' : number }] : [];
  });
}

export function sendCommand(
  { gatewayInterface, callInterface }: TelephonyApi,
  service: BusService,
  gatewayPath: string,
  command: GatewayCommand,
): Promise<unknown> {
  switch (command.type) {
    case 'answer':
      return service.callMethod(command.callId, `${callInterface}.Answer`);
    case 'hangUp':
      return service.callMethod(command.callId, `${callInterface}.Hangup`);
    case 'holdAndAnswer':
      return service.callMethod(gatewayPath, `${gatewayInterface}.HoldAndAnswer`);
    case 'swapCalls':
      return service.callMethod(gatewayPath, `${gatewayInterface}.SwapCalls`);
    case 'sendTones':
      return service.callMethod(gatewayPath, `${gatewayInterface}.SendTones`, command.tones);
  }
}
