import { connectHandsFree } from '@nearside/dev/devices/bluetooth';
import { PEOPLE } from '@nearside/dev/sample-data/contacts';
import type { SimulatedPhone } from '@nearside/dev/stand-ins/phone';
import { expect } from 'vitest';
import { type DevicesOptions, startPairedDevices } from './devices';

export const MAYA = PEOPLE.maya.number;
export const DANIEL = PEOPLE.daniel.number;

/** Paired devices without a Bluetooth pairing. Maya is a contact and Daniel is not. */
export async function startCallingDevices(options: DevicesOptions = {}) {
  const prepare = ({ contacts }: SimulatedPhone) =>
    contacts.addContacts([{ name: 'Maya', numbers: [{ number: MAYA, label: 'Mobile' }] }]);
  const devices = await startPairedDevices({ ...options, phone: { ...options.phone, prepare } });
  const { phone, desktop, pairingId } = devices;
  const getLine = () => desktop.api.calls.getLine({ pairingId });
  const getAudio = async () => (await getLine()).audio;

  /** Each live call as "name: state". */
  const describeCalls = async () =>
    (await getLine()).calls.map(({ person, state }) => `${person.displayName}: ${state}`).sort();

  async function getCallId(state: string): Promise<string> {
    const findId = async () => (await getLine()).calls.find((call) => call.state === state)?.id;
    await expect.poll(findId).toBeDefined();
    return (await findId()) ?? '';
  }

  await expect.poll(() => desktop.api.contacts.search({ pairingId, query: '' })).not.toEqual([]);
  await expect.poll(getAudio).not.toBeNull();

  return {
    ...devices,
    getLine,
    getAudio,
    describeCalls,
    getCallId,
    getRecent: () => desktop.api.calls.getRecent({ pairingId }),
    placeCall: (number: string, audio?: 'phone') =>
      desktop.api.calls.place({ pairingId, number, audio }),
    answerCall: async () =>
      desktop.api.calls.answer({ pairingId, callId: await getCallId('ringing') }),
    endCall: async (state: string) =>
      desktop.api.calls.end({ pairingId, callId: await getCallId(state) }),
    /** Each Activity entry as "title: status", newest first. */
    describeActivity: () =>
      phone.runtime.activity.store
        .getState()
        .entries.map(({ title, status }) => `${title}: ${status}`),
    async connectBluetooth() {
      connectHandsFree(phone, desktop.services);
      await expect.poll(getAudio).toBe('computer');
    },
  };
}
