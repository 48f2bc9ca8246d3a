import { EventEmitter, on } from 'node:events';
import type { Peer } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  commandSchema,
  commandSent,
  readingStopped,
  reportSent,
  startReading,
  type Report,
} from '@nearside/protocol/features/a11y';
import { z } from 'zod';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';

/** Runs one reading session, until it ends or `signal` aborts. Reports pass through unstored. */
async function* readPhone(
  peer: Peer,
  sessionId: string,
  signal: AbortSignal | undefined,
): AsyncGenerator<Report, void> {
  const emitter = new EventEmitter();
  // Buffers from here on: the first report can precede the answer to `startReading`.
  const reports = on(emitter, 'report', { signal }) as AsyncIterable<[Report]>;
  const subscriptions = [
    peer.subscribe(reportSent, (event) => {
      if (event.sessionId === sessionId) emitter.emit('report', event.report);
    }),
    peer.runWhileAvailable('a11y', () => () => {
      emitter.emit('report', { type: 'end', reason: 'disconnected' } satisfies Report);
    }),
  ];
  try {
    await peer.request(startReading, { sessionId }, { signal });
    for await (const [report] of reports) {
      yield report;
      if (report.type === 'end') return;
    }
  } finally {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    peer.send(readingStopped, { sessionId });
  }
}

export function createA11yFeature(context: DesktopContext) {
  const peers = context.attach(({ peer }) => peer);
  const sessionProcedure = phoneProcedure.input(z.object({ sessionId: z.uuid() }));

  return router({
    /** The phone is read for as long as this subscription is open. */
    read: sessionProcedure.subscription(({ input, signal }) =>
      readPhone(peers.get(input.pairingId), input.sessionId, signal),
    ),
    sendCommand: sessionProcedure
      .input(z.object({ command: commandSchema }))
      .mutation(({ input: { pairingId, sessionId, command } }) => {
        const peer = peers.get(pairingId);
        if (!peer.send(commandSent, { sessionId, command }))
          throw new LinkError(peer.getRefusal(commandSent) ?? 'unavailable');
      }),
  });
}
