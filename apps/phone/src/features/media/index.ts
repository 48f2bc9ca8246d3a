import type { Peer, Unsubscribe } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  mediaArtwork,
  mediaChanged,
  type MediaSession,
  seekMedia,
  sendMediaCommand,
  setMediaVolume,
} from '@nearside/protocol/features/media';
import type { FeatureContext } from '../../runtime/context';
import type { ExcludedApps } from '../notifications/excluded-apps';
import { syncOnChange } from '../sync-on-change';
import { isPredictable, limitSession, selectSession, type SessionReport } from './session-reports';

export function createMediaFeature(context: FeatureContext, excludedApps: ExcludedApps): void {
  const { mediaSessions, scheduler } = context.services;

  async function listSharedSessions(): Promise<MediaSession[]> {
    const sessions = await mediaSessions.listSessions();
    return sessions.filter(({ appPackage }) => !excludedApps.isExcluded(appPackage));
  }

  async function getSharedSession(isMatch: (session: MediaSession) => boolean) {
    const session = (await listSharedSessions()).find(isMatch);
    if (!session) throw new LinkError('not_found', 'no shared media session matches');
    return session;
  }

  function startReporting(peer: Peer): Unsubscribe {
    let lastReport: SessionReport | null = null;
    return syncOnChange(context, peer, {
      logEvent: 'media.sync',
      sources: [mediaSessions.onChange, excludedApps.store.subscribe],
      readState: listSharedSessions,
      sendState(sessions) {
        const session = selectSession(sessions, lastReport?.session?.id);
        const report = { session, monotonicTime: scheduler.getMonotonicTime() };
        if (lastReport && isPredictable(lastReport, report)) return;
        lastReport = report;
        peer.send(mediaChanged, { session: session && limitSession(session) });
      },
    });
  }

  context.onComputer(({ peer, transfers }) => {
    peer.runWhileAvailable('media', () => startReporting(peer));

    peer.handle(sendMediaCommand, async ({ sessionId, command }) => {
      await getSharedSession(({ id }) => id === sessionId);
      await mediaSessions.sendCommand(sessionId, command);
      return {};
    });

    peer.handle(seekMedia, async ({ sessionId, positionMs }) => {
      const { canSeek, durationMs } = await getSharedSession(({ id }) => id === sessionId);
      if (!canSeek) throw new LinkError('unavailable', 'the session cannot seek');
      await mediaSessions.seekTo(sessionId, Math.min(positionMs, durationMs ?? Infinity));
      return {};
    });

    peer.handle(setMediaVolume, async ({ sessionId, level }) => {
      const { volume } = await getSharedSession(({ id }) => id === sessionId);
      if (!volume) throw new LinkError('unavailable', 'the session has a fixed volume');
      await mediaSessions.setVolume(sessionId, Math.min(level, volume.maxLevel));
      return {};
    });

    transfers.content.provide(mediaArtwork, async ({ artworkId }) => {
      await getSharedSession((session) => session.artworkId === artworkId);
      const artwork = await mediaSessions.readArtwork(artworkId);
      if (!artwork) throw new LinkError('not_found', 'artworkId has no image');
      return artwork;
    });
  });
}
