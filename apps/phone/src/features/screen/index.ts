import type { Peer, ReadonlyStore } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import { startStream, type StreamParams } from '@nearside/protocol/features/screen';
import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../../runtime/context';
import { createStream, type Stream, type StreamStatus } from './stream';

/** Android runs one capture at a time, so the phone has at most one stream. */
export type ScreenState = { stream: Stream; status: StreamStatus } | { stream: null; status: null };

export interface ScreenFeature {
  readonly store: ReadonlyStore<ScreenState>;
}

const IDLE_STATE: ScreenState = { stream: null, status: null };

export function createScreenFeature(context: FeatureContext): ScreenFeature {
  const store = createStore<ScreenState>(() => IDLE_STATE);

  function handleStart(peer: Peer, params: StreamParams) {
    const refusal = peer.getRefusal({ feature: params.feature, isLanOnly: true });
    const dataPath = peer.getDataPath();
    const endpoint = dataPath?.route === 'lan' ? dataPath.endpoint : null;
    if (refusal || !endpoint) throw new LinkError(refusal ?? 'local_network_required');

    const previousStream = store.getState().stream;
    if (previousStream && previousStream.peer !== peer) throw new LinkError('screen_busy');
    previousStream?.stop('stopped_on_computer');

    const stream = createStream(context, {
      ...params,
      peer,
      endpoint,
      onStatusChange: (status) => store.setState(status ? { stream, status } : IDLE_STATE),
    });
    store.setState({ stream, status: 'explaining' });
    return {};
  }

  context.onComputer(({ peer }) => {
    peer.handle(startStream, (params) => handleStart(peer, params));
    peer.onDispose((reason) => {
      const { stream } = store.getState();
      if (stream?.peer === peer) stream.stop(reason === 'unpaired' ? 'unpaired' : 'link_lost');
    });
  });

  return { store };
}
