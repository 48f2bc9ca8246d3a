import { getErrorCode, KB, LinkError } from '@nearside/protocol';
import { packageNameSchema } from '@nearside/protocol/features/control';
import { VIDEO_SOCKET_PATH } from '@nearside/protocol/features/screen';
import { MAX_VIDEO_PACKET_BYTES } from '@nearside/protocol/features/video-packet';
import { VIEWER_SOCKET_PATH } from '../../../shared/viewer-api';
import type { DesktopContext } from '../../context';
import type { AppsFeature } from '../apps';
import { createAppWindows } from './app-windows';
import { createStream, type Stream } from './stream';
import { createViewer, type Viewer } from './viewer';

/** Holds the longest text input with every character escaped. */
const MAX_VIEWER_MESSAGE_BYTES = 128 * KB;

/** Has no router: the UI uses the viewer socket for state and input, as well as for video. */
export function createScreenFeature(context: DesktopContext, apps: AppsFeature): void {
  const phones = context.attach(({ peer }) => {
    const appWindows = createAppWindows((...args) => apps.getLauncher(peer.pairingId)(...args));
    let stream: Stream | null = null;
    peer.onDispose((reason) =>
      stream?.stop(reason === 'unpaired' ? 'unpaired' : 'stopped_on_computer'),
    );

    return {
      getStream: () => stream,
      addViewer(viewer: Viewer) {
        const feature = viewer.packageName === null ? 'screen' : 'apps';
        const refusal = peer.getRefusal({ feature, isLanOnly: true });
        if (refusal) throw new LinkError(refusal);
        stream ??= createStream({
          peer,
          feature,
          scheduler: context.scheduler,
          launchApp: appWindows.launchApp,
          onEnd: () => (stream = null),
        });
        stream.addViewer(viewer);
        viewer.onClose(() => appWindows.removeViewer(viewer));
        // The stream itself follows only the toggle of the viewer that started it.
        viewer.onClose(
          peer.store.subscribe(() => {
            if (peer.getRefusal({ feature }) === 'feature_disabled')
              viewer.close({ type: 'ended', reason: 'turned_off' });
          }),
        );
      },
    };
  });

  context.api.handleSocket(
    VIEWER_SOCKET_PATH,
    { maxMessageBytes: MAX_VIEWER_MESSAGE_BYTES },
    ({ socket, url }) => {
      const viewer = createViewer(socket, url.searchParams.get('packageName'));
      try {
        if (!packageNameSchema.nullable().safeParse(viewer.packageName).success)
          throw new LinkError('app_not_installed');
        phones.get(url.searchParams.get('pairingId') ?? '').addViewer(viewer);
      } catch (error) {
        viewer.close({ type: 'failed', code: getErrorCode(error) });
      }
    },
  );

  context.lan.handleSocket(
    VIDEO_SOCKET_PATH,
    { maxMessageBytes: MAX_VIDEO_PACKET_BYTES },
    ({ socket, segments: [streamId], markAuthenticated }) => {
      const stream = phones
        .list()
        .map((phone) => phone.getStream())
        .find((candidate) => candidate && candidate.streamId === streamId);
      if (!stream) throw new LinkError('not_found', 'no stream has this streamId');
      stream.acceptSocket(socket, markAuthenticated);
    },
  );
}
