import { LinkError, linkEventSchema, verifyRevocation } from '@nearside/protocol';
import type { PhoneLinkServices } from '../link-types';
import type { RevokedPairing } from '../ports/storage';
import { raceEndpoints } from '../routes/race-endpoints';
import { openSocketChannel } from '../routes/socket-channel';

/** Sends the phone's revocation to the desktop, which confirms by answering with its own. */
export function sendRevocationOnLan(
  { lan, discovery, scheduler }: PhoneLinkServices,
  { endpoints, record, revocation }: RevokedPairing,
  signal: AbortSignal,
): Promise<void> {
  return raceEndpoints(
    { endpoints, discovery, scheduler, signal },
    async (endpoint, attemptSignal) => {
      const channel = await openSocketChannel(lan, endpoint, attemptSignal);
      attemptSignal.addEventListener('abort', channel.close);
      return new Promise<void>((resolve, reject) => {
        channel.listen({
          onMessage(value) {
            const { data: event } = linkEventSchema.safeParse(value);
            if (event && verifyRevocation(event, record, 'desktop')) resolve();
          },
          onClose: () =>
            reject(new LinkError('unreachable', 'the socket closed without a revocation')),
        });
        channel.send(revocation);
      });
    },
  );
}
