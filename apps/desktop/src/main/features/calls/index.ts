import { LinkError } from '@nearside/protocol';
import { MAX_CALL_NUMBER_LENGTH } from '@nearside/protocol/features/calls';
import { z } from 'zod';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import type { ContactsFeature } from '../contacts';
import { createPhoneCalls } from './phone-calls';

const callProcedure = phoneProcedure.input(z.object({ callId: z.string() }));

export function createCallsFeature(context: DesktopContext, contacts: ContactsFeature) {
  const phones = context.attach((phone) =>
    createPhoneCalls(context, phone, contacts.addressBooks.get(phone.peer.pairingId)),
  );
  const getControls = (pairingId: string) => phones.get(pairingId).controls;

  return router({
    getLine: phoneProcedure.query(({ input }) => phones.get(input.pairingId).line.getState()),
    observeLine: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).line, signal),
    ),
    getRecent: phoneProcedure.query(({ input }) => phones.get(input.pairingId).recent.getState()),
    observeRecent: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).recent, signal),
    ),
    observeMissedCount: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).recent, signal, ({ missedCount }) => missedCount),
    ),
    markMissedCallsSeen: phoneProcedure.mutation(({ input }) =>
      phones.get(input.pairingId).markMissedCallsSeen(),
    ),

    place: phoneProcedure
      .input(
        z.object({ number: z.string(), audio: z.enum(['computer', 'phone']).default('computer') }),
      )
      .mutation(({ input: { pairingId, number, audio } }) => {
        if (number.length > MAX_CALL_NUMBER_LENGTH) throw new LinkError('number_invalid');
        return getControls(pairingId).placeCall({ number, audio });
      }),
    answer: callProcedure.mutation(({ input }) =>
      getControls(input.pairingId).answerCall(input.callId),
    ),
    end: callProcedure.mutation(({ input }) => getControls(input.pairingId).endCall(input.callId)),
    swap: phoneProcedure.mutation(({ input }) => getControls(input.pairingId).swapCalls()),
    sendTones: phoneProcedure
      .input(z.object({ tones: z.string().regex(/^[\d*#]{1,32}$/) }))
      .mutation(({ input }) => getControls(input.pairingId).sendTones(input.tones)),
  });
}
