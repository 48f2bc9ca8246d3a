import { createSerialQueue, logFailure, type Logger, type Unsubscribe } from '@nearside/link';
import { decodeUtf8, getErrorCode, LinkError, parseJson, type ErrorCode } from '@nearside/protocol';
import {
  MAX_PHOTO_COUNT,
  photoListContent,
  photoListSchema,
  photosChanged,
  type Photo,
  type PhotoList,
} from '@nearside/protocol/features/photos';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../../context';
import { isFeatureRevoked, onFeatureRevoked } from '../on-feature-revoked';

/** More than the largest window shows, so thumbnails load while the rest of the list travels. */
const FIRST_PAGE_SIZE = 120;

export interface LibraryState {
  /** Null until the first page arrives. */
  list: PhotoList | null;
  /** False while `list` is only the first page. */
  isComplete: boolean;
  /** Why the latest refresh failed. */
  error: ErrorCode | null;
}

const EMPTY_STATE: LibraryState = { list: null, isComplete: false, error: null };

/** Mirrors the phone's photo list in memory. It is fetched only while something displays it. */
export function createLibrary({ peer, transfers }: Phone, logger: Logger) {
  const store = createStore(() => EMPTY_STATE);
  const enqueue = createSerialQueue();
  let queuedRefresh: Promise<PhotoList> | null = null;

  async function fetchList(limit: number): Promise<PhotoList> {
    const { bytes } = await transfers.content.fetch(photoListContent, { limit });
    if (isFeatureRevoked(peer.store.getState(), 'photos'))
      throw new LinkError('feature_disabled', 'photos was revoked during the fetch');
    const { data: list } = photoListSchema.safeParse(parseJson(decodeUtf8(bytes)));
    if (!list) throw new LinkError('invalid_request', 'the photo list is invalid');
    const isComplete = limit === MAX_PHOTO_COUNT || list.photos.length < limit;
    store.setState({ list, isComplete, error: null });
    return list;
  }

  async function loadList(): Promise<PhotoList> {
    queuedRefresh = null;
    if (store.getState().list === null) {
      const firstPage = await fetchList(FIRST_PAGE_SIZE);
      if (store.getState().isComplete) return firstPage;
    }
    return fetchList(MAX_PHOTO_COUNT);
  }

  /** Calls made during a fetch share the next one. */
  const refresh = () => (queuedRefresh ??= enqueue(loadList));

  function startRefresh() {
    store.setState({ error: null });
    refresh().catch((error: unknown) => {
      logFailure(logger, 'photos.list', error);
      store.setState({ error: getErrorCode(error) });
    });
  }

  onFeatureRevoked(peer, 'photos', () => store.setState(EMPTY_STATE));

  return {
    store,
    startRefresh,

    /** Keeps the list current until the result is called. */
    watchChanges: (): Unsubscribe =>
      peer.runWhileAvailable('photos', () => {
        startRefresh();
        return peer.subscribe(photosChanged, startRefresh);
      }),

    /** Returns the current list, or the last complete one while the phone is offline. */
    async getList(): Promise<PhotoList> {
      if (peer.getRefusal(photoListContent) !== 'offline') return refresh();
      const { list, isComplete } = store.getState();
      if (list && isComplete) return list;
      const isLocalOnly = peer.store.getState().profile?.isRelayAllowed === false;
      throw new LinkError(isLocalOnly ? 'local_network_required' : 'offline');
    },

    getPhoto(id: string): Photo {
      const photo = store.getState().list?.photos.find((candidate) => candidate.id === id);
      if (!photo) throw new LinkError('not_found', `no listed photo has the id ${id}`);
      return photo;
    },
  };
}
