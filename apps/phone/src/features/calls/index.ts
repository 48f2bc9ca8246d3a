import type { Peer, Unsubscribe } from '@nearside/link';
import { getErrorCode } from '@nearside/protocol';
import {
  answerCall,
  bluetoothChanged,
  callsChanged,
  checkCallAudio,
  endCall,
  MAX_RECENT_CALL_COUNT,
  placeCall,
  recentCallsChanged,
} from '@nearside/protocol/features/calls';
import type { FeatureContext } from '../../runtime/context';
import type { ContactsFeature } from '../contacts';
import { skipRepeats, syncOnChange } from '../sync-on-change';
import { closeInterruptedEntries, createCallActivity } from './call-activity';
import { checkAudio } from './call-audio';
import { createCallCommands } from './call-commands';
import { type CallTracker, createCallTracker } from './call-tracker';

/** Sends the calls, the call log and Bluetooth changes for one session of `peer`. */
function syncCalls(context: FeatureContext, peer: Peer, tracker: CallTracker): Unsubscribe {
  const { telephony, bluetooth, scheduler } = context.services;
  const subscriptions = [
    syncOnChange(context, peer, {
      logEvent: 'calls.sync',
      sources: [tracker.store.subscribe],
      readState: () => telephony.isDoNotDisturbOn(),
      sendState: (isDoNotDisturbOn) =>
        peer.send(callsChanged, {
          calls: tracker.getCalls(),
          sentAt: scheduler.getWallTime(),
          isDoNotDisturbOn,
        }),
    }),
    syncOnChange(context, peer, {
      logEvent: 'calls.syncRecent',
      sources: [telephony.onRecentCallsChange],
      readState: () => telephony.listRecentCalls(MAX_RECENT_CALL_COUNT),
      sendState: skipRepeats((calls) => peer.send(recentCallsChanged, { calls })),
    }),
    bluetooth.onChange(() => peer.send(bluetoothChanged, {})),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export async function createCallsFeature(
  context: FeatureContext,
  contacts: ContactsFeature,
): Promise<void> {
  await closeInterruptedEntries(context.activity);
  const tracker = createCallTracker(context);
  const commands = createCallCommands(context, tracker);
  context.onWipe(tracker.clearCalls);

  context.onComputer(({ peer }) => {
    const { recordCalls, recordFailure } = createCallActivity(context, peer, contacts);
    peer.onDispose(tracker.store.subscribe(({ calls }) => recordCalls(calls)));
    peer.runWhileAvailable('calls', () => {
      recordCalls(tracker.getCalls());
      return syncCalls(context, peer, tracker);
    });

    peer.handle(checkCallAudio, ({ computer }) => checkAudio(context, computer));
    peer.handle(placeCall, async (params) => {
      try {
        const result = await commands.placeCall(params);
        if (result.type === 'call.unavailable') recordFailure(params.number, 'call_unavailable');
        return result;
      } catch (error) {
        recordFailure(params.number, getErrorCode(error));
        throw error;
      }
    });
    peer.handle(answerCall, async ({ callId }) => {
      await commands.answerCall(callId);
      return {};
    });
    peer.handle(endCall, async ({ callId }) => {
      await commands.endCall(callId);
      return {};
    });
  });
}
