import { runInBackground } from '@nearside/link';
import type { DesktopContext } from '../../context';
import type { AddressBookStore } from '../contacts/contact-sync';
import type { CallControls } from './call-controls';
import type { CallSync } from './call-sync';
import { type LiveCall, mergeCalls } from './live-calls';
import { describeCaller } from './views';

interface CallAlertSources {
  pairingId: string;
  sync: CallSync;
  controls: CallControls;
  addressBooks: AddressBookStore;
}

const findRingingCall = (calls: LiveCall[]) => calls.find(({ state }) => state === 'ringing');

/** Shows one alert for each incoming call, also across a reconnect, while it rings. */
export function alertIncomingCalls({ alerts, logger }: DesktopContext, sources: CallAlertSources) {
  const { pairingId, sync, controls, addressBooks } = sources;
  const key = `call:${pairingId}`;
  let alertedCallId: string | null = null;

  function createAction(label: string, runControl: (callId: string) => Promise<void>) {
    function run() {
      const { phoneCalls, gatewayCalls } = sync.getState();
      const call = findRingingCall(mergeCalls(phoneCalls, gatewayCalls));
      if (call) runInBackground(logger, 'calls.alertAction', runControl(call.id));
    }
    return { label, run };
  }

  sync.subscribe(({ phoneCalls, isDoNotDisturbOn, audio }, previous) => {
    const call = findRingingCall(phoneCalls);
    if (!call && findRingingCall(previous.phoneCalls)) alerts.close(key);
    if (!call || call.id === alertedCallId) return;
    alertedCallId = call.id;
    alerts.show({
      category: 'calls',
      key,
      title: describeCaller(addressBooks.getState().addressBook, call.number).displayName,
      body: phoneCalls.length > 1 ? 'Call waiting' : 'Incoming call',
      isSilent: isDoNotDisturbOn,
      path: `/calls?phone=${pairingId}`,
      actions: [
        createAction(audio?.reason ? 'Answer on phone' : 'Answer', controls.answerCall),
        createAction('Decline', controls.endCall),
      ],
    });
  });
}
