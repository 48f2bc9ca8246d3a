import { createSerialQueue, type Peer, runInBackground } from '@nearside/link';
import type { ErrorCode } from '@nearside/protocol';
import { type CallSession, getAnonymousLabel, isCallLive } from '@nearside/protocol/features/calls';
import { v4 as createUuid } from 'uuid';
import type { Activity, ActivityEntry, ActivityStatus } from '../../runtime/activity';
import type { FeatureContext } from '../../runtime/context';
import type { ContactsFeature } from '../contacts';

function getActivityStatus({ state, answeredAt }: CallSession): ActivityStatus {
  return state === 'ended' && answeredAt === null ? 'missed' : state;
}

/** Closes the entries of calls that were live when the app last stopped. */
export async function closeInterruptedEntries(activity: Activity): Promise<void> {
  for (const entry of activity.store.getState().entries) {
    if (entry.kind === 'call' && (entry.status === 'ringing' || entry.status === 'active')) {
      await activity.save({ ...entry, status: 'ended' });
    }
  }
}

/** Lists in Activity the calls that one computer saw or tried to place. */
export function createCallActivity(context: FeatureContext, peer: Peer, contacts: ContactsFeature) {
  const { activity, logger, services } = context;
  const { pairingId } = peer;
  const enqueue = createSerialQueue();
  let savedStatuses = new Map<string, ActivityStatus>();
  let isDisposed = false;
  peer.onDispose(() => {
    isDisposed = true;
  });

  function saveEntry(
    number: string | null,
    fields: Omit<ActivityEntry, 'pairingId' | 'kind' | 'title'>,
  ) {
    const saved = enqueue(async () => {
      const title = number ? await contacts.getDisplayName(number) : getAnonymousLabel(number);
      if (!isDisposed) await activity.save({ ...fields, pairingId, kind: 'call', title });
    });
    runInBackground(logger, 'calls.saveActivity', saved);
  }

  return {
    /** An entry that exists is kept up to date even while the computer is unreachable. */
    recordCalls(calls: CallSession[]) {
      const isShared = peer.getRefusal({ feature: 'calls' }) === null;
      const listedCalls = calls.filter(
        (call) => savedStatuses.has(call.id) || (isShared && isCallLive(call)),
      );
      for (const call of listedCalls) {
        const status = getActivityStatus(call);
        if (savedStatuses.get(call.id) === status) continue;
        saveEntry(call.number, {
          id: `${call.id}:${pairingId}`,
          direction: call.direction === 'in' ? 'toPc' : 'toPhone',
          status,
          createdAt: call.startedAt,
        });
      }
      savedStatuses = new Map(listedCalls.map((call) => [call.id, getActivityStatus(call)]));
    },

    recordFailure(number: string, error: ErrorCode) {
      saveEntry(number.trim() || null, {
        id: createUuid(),
        direction: 'toPhone',
        status: 'failed',
        error,
        createdAt: services.scheduler.getWallTime(),
      });
    },
  };
}
