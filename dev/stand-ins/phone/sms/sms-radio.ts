import type { RadioResult, SimCard, SmsRadio } from '@nearside/phone/src/platform/sms';
import { KB, LinkError } from '@nearside/protocol';
import { countSegments } from '@nearside/protocol/features/sms-segments';
import { createStore } from 'zustand/vanilla';
import { shrinkRaster } from '../../images/raster';
import { createSignal } from '../../signal';
import type { StandInContext } from '../context';
import { decodeSendRequest } from './decode-mms';
import type { SmsStoreStandIn } from './sms-store';

const MAX_MMS_BYTES = 300 * KB;

export const PERSONAL_SIM: SimCard = {
  id: 1,
  name: 'Personal',
  isDefault: true,
  number: '+12025550100',
};
export const WORK_SIM: SimCard = { id: 2, name: 'Work', isDefault: false, number: null };

/** How the network answers: one result for every segment, a failed last segment, or silence. */
export type CarrierBehavior = RadioResult | 'lastSegmentFails' | 'noAnswer';

/** A message that reached the radio, whatever became of it. */
export interface Transmission {
  kind: 'sms' | 'mms';
  simId: number;
  to: string[];
  body: string;
  segmentCount: number;
  pictures: Uint8Array[];
}

export function createSmsRadioStandIn(
  { permissions, environment }: StandInContext,
  smsStore: SmsStoreStandIn,
) {
  const store = createStore(() => ({
    sims: [PERSONAL_SIM],
    hasService: true,
    behavior: 'sent' as CarrierBehavior,
    transmissions: [] as Transmission[],
  }));
  const transmitted = createSignal<[Transmission]>();

  async function transmit(transmission: Transmission): Promise<RadioResult[]> {
    if (!permissions.isGranted('sms')) throw new LinkError('permission_needed');
    const { hasService, transmissions } = store.getState();
    const behavior = hasService ? store.getState().behavior : 'no_service';
    store.setState({ transmissions: [...transmissions, transmission] });
    transmitted.emit(transmission);
    if (behavior === 'noAnswer') return new Promise(() => {});

    const { to, body, simId, pictures, segmentCount } = transmission;
    // Android stores what an app other than the default one sends, also when it fails.
    smsStore.addMessages([
      { addresses: to, body, simId, pictures, status: behavior === 'sent' ? 'sent' : 'failed' },
    ]);
    return Array.from({ length: segmentCount }, (_, index) => {
      if (behavior !== 'lastSegmentFails') return behavior;
      return index === segmentCount - 1 ? 'carrier_error' : 'sent';
    });
  }

  const smsRadio: SmsRadio = {
    listSims: async () => store.getState().sims,
    hasService: async () => store.getState().hasService,
    sendSms: (simId, to, body) =>
      transmit({
        kind: 'sms',
        simId,
        to: [to],
        body,
        segmentCount: countSegments(body).segmentCount,
        pictures: [],
      }),
    async sendMms(simId, pdu) {
      if (pdu.length > MAX_MMS_BYTES) return { result: 'carrier_error', response: null };
      const [result = 'carrier_error'] = await transmit({
        kind: 'mms',
        simId,
        segmentCount: 1,
        ...decodeSendRequest(pdu),
      });
      return { result, response: null };
    },
    getMaxMmsBytes: async () => MAX_MMS_BYTES,
    async resizePicture(picture, maxEdge) {
      const raster = await environment.imageCodec.decodeJpeg(picture).catch((cause: unknown) => {
        throw new LinkError('picture_unreadable', 'picture is not a JPEG', { cause });
      });
      return environment.imageCodec.encodeJpeg(shrinkRaster(raster, maxEdge));
    },
  };

  return {
    ...smsRadio,
    store,
    onTransmit: transmitted.subscribe,
    listTransmissions: () => store.getState().transmissions,
    setSims: (sims: SimCard[]) => store.setState({ sims }),
    setService: (hasService: boolean) => store.setState({ hasService }),
    setBehavior: (behavior: CarrierBehavior) => store.setState({ behavior }),
  };
}
