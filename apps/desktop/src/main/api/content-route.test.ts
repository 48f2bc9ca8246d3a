import { createDeferred } from '@nearside/link';
import { defineContent, LinkError } from '@nearside/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createApiUrl } from '../../shared/api-paths';
import { createApiServer } from './api-server';
import { createContentCache } from './content-route';

const iconContent = defineContent({
  type: 'test.icon',
  feature: null,
  params: z.object({ id: z.string() }),
  maxBytes: 100,
});
const ICON = { bytes: new Uint8Array([1, 2, 3]), mime: 'image/png' };

async function startContentRoute(provide = async () => ICON) {
  const signals = [];
  let dispose;
  const store = createStore(() => ({ profile: { enabledFeatures: ['photos'] } }));
  const phone = {
    peer: { pairingId: 'phone', store, onDispose: (listener) => (dispose = listener) },
    transfers: {
      content: {
        fetch(_definition, _params, { signal }) {
          signals.push(signal);
          return provide();
        },
      },
    },
  };
  const server = createApiServer(null, { log() {} });
  const cache = createContentCache(server.routes, (create) => {
    const state = create(phone);
    return { get: () => state };
  });
  cache.register(iconContent);
  const listener = await server.listen(undefined);
  onTestFinished(listener.close);
  const fetchIcon = ({ type = iconContent.type, params = { id: 'a' }, signal = undefined } = {}) =>
    fetch(createApiUrl(listener, `/content/phone/${type}`, { params: JSON.stringify(params) }), {
      signal,
    });
  return { cache, signals, fetchIcon, dispose, store };
}

test('serves the bytes, which the browser may not store', async () => {
  const response = await (await startContentRoute()).fetchIcon();
  expect(new Uint8Array(await response.arrayBuffer())).toEqual(ICON.bytes);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'no-store',
  });
});

test.each(['text/html', 'image/svg+xml', 'image/png\r\nX: y'])(
  'serves %j as plain bytes',
  async (mime) => {
    const { fetchIcon } = await startContentRoute(async () => ({ ...ICON, mime }));
    expect((await fetchIcon()).headers.get('content-type')).toBe('application/octet-stream');
  },
);

test('asks the phone once for concurrent and repeated requests', async () => {
  const { fetchIcon, signals } = await startContentRoute();
  await Promise.all([fetchIcon(), fetchIcon()]);
  await fetchIcon();
  expect(signals).toHaveLength(1);
});

test('forgets the content of an unpaired phone', async () => {
  const { fetchIcon, signals, dispose } = await startContentRoute();
  await fetchIcon();
  dispose('unpaired');
  await fetchIcon();
  expect(signals).toHaveLength(2);
});

test('forgets the content of a phone that turns a feature off', async () => {
  const { fetchIcon, signals, store } = await startContentRoute();
  await fetchIcon();
  store.setState({ profile: { enabledFeatures: [] } });
  await fetchIcon();
  expect(signals).toHaveLength(2);
});

test('does not cache a download that outlasts its feature', async () => {
  const { cache, signals, store } = await startContentRoute();
  const download = cache.fetch('phone', iconContent, { id: 'a' });
  store.setState({ profile: { enabledFeatures: [] } });
  await download;
  await cache.fetch('phone', iconContent, { id: 'a' });
  expect(signals).toHaveLength(2);
});

test('cancels the download when its request is aborted', async () => {
  const { fetchIcon, signals } = await startContentRoute(() => createDeferred().promise);
  const abortController = new AbortController();
  const response = fetchIcon({ signal: abortController.signal });
  await expect.poll(() => signals).toHaveLength(1);
  abortController.abort();
  await expect(response).rejects.toThrow();
  await expect.poll(() => signals[0].aborted).toBe(true);
});

test('continues a shared download while one request remains', async () => {
  const { cache, signals } = await startContentRoute();
  const abortController = new AbortController();
  const results = [abortController.signal, undefined].map((signal) =>
    cache.fetch('phone', iconContent, { id: 'a' }, signal),
  );
  abortController.abort();
  expect(await results[1]).toBe(ICON);
  expect(signals[0].aborted).toBe(false);
});

test('answers a refusal of the phone with its code', async () => {
  const { fetchIcon } = await startContentRoute(() => Promise.reject(new LinkError('paused')));
  const response = await fetchIcon();
  expect([response.ok, await response.json()]).toEqual([false, { code: 'paused' }]);
});

test('refuses a type that no feature registered', async () => {
  const { fetchIcon } = await startContentRoute();
  expect((await fetchIcon({ type: 'other' })).status).toBe(404);
});

test('refuses params that do not match the definition', async () => {
  const { fetchIcon } = await startContentRoute();
  expect((await fetchIcon({ params: { id: 1 } })).status).toBe(400);
});
