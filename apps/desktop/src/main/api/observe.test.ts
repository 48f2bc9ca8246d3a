import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createEventStream, observeStore } from './observe';

test('observeStore coalesces a burst into its last state', async () => {
  const store = createStore(() => ({ count: 0 }));
  const updates = observeStore(store, undefined);
  expect((await updates.next()).value).toEqual({ count: 0 });
  for (let count = 1; count <= 500; count += 1) store.setState({ count });
  expect((await updates.next()).value).toEqual({ count: 500 });
});

test('observeStore skips a change outside the selection', async () => {
  const store = createStore(() => ({ count: 0, other: 0 }));
  const updates = observeStore(store, undefined, ({ count }) => ({ count }));
  await updates.next();
  const nextUpdate = updates.next();
  store.setState({ other: 1 });
  setImmediate(() => store.setState({ count: 1 }));
  expect((await nextUpdate).value).toEqual({ count: 1 });
});

test('observeStore unsubscribes when its signal aborts', async () => {
  const unsubscribe = vi.fn();
  const abortController = new AbortController();
  const updates = observeStore(
    { getState: () => 0, subscribe: () => unsubscribe },
    abortController.signal,
  );
  await updates.next();
  const nextUpdate = updates.next();
  abortController.abort();
  expect((await nextUpdate).done).toBe(true);
  expect(unsubscribe).toHaveBeenCalledOnce();
});

test('an event stream delivers every value in order', async () => {
  const stream = createEventStream();
  const values = stream.observe(undefined);
  const results = Promise.all([values.next(), values.next()]);
  stream.emit('first');
  stream.emit('second');
  expect((await results).map(({ value }) => value)).toEqual(['first', 'second']);
});
