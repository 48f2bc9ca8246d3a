import { SECOND_MS } from '@nearside/protocol';
import {
  mediaArtwork,
  mediaChanged,
  mediaCommandParamsSchema,
  type MediaSession,
  seekMedia,
  seekParamsSchema,
  sendMediaCommand,
  setMediaVolume,
  volumeParamsSchema,
} from '@nearside/protocol/features/media';
import { createStore } from 'zustand/vanilla';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';

/** A playback command that arrives later than this would surprise the user. */
const COMMAND_OPTIONS = { timeoutMs: 5 * SECOND_MS };

interface MediaState {
  /** Null also while the phone is offline, paused or not sharing media. */
  session: MediaSession | null;
  /** This computer's wall time at which `session.positionMs` was current. */
  receivedAt: number;
}

export function createMediaFeature(context: DesktopContext) {
  const phones = context.attach(({ peer }) => {
    const store = createStore<MediaState>(() => ({ session: null, receivedAt: 0 }));
    peer.subscribe(mediaChanged, ({ session }) =>
      store.setState({ session, receivedAt: context.scheduler.getWallTime() }),
    );
    peer.runWhileAvailable('media', () => () => store.setState({ session: null }));
    return { peer, store };
  });
  context.content.register(mediaArtwork);

  return router({
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).store, signal),
    ),
    getSession: phoneProcedure.query(
      ({ input }) => phones.get(input.pairingId).store.getState().session,
    ),
    sendCommand: phoneProcedure
      .input(mediaCommandParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(sendMediaCommand, params, COMMAND_OPTIONS),
      ),
    seek: phoneProcedure
      .input(seekParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(seekMedia, params, COMMAND_OPTIONS),
      ),
    setVolume: phoneProcedure
      .input(volumeParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(setMediaVolume, params, COMMAND_OPTIONS),
      ),
  });
}
