import { EventEmitter, on } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ReadonlyStore } from '@nearside/link';
import { shallow } from 'zustand/vanilla/shallow';

const MIN_UPDATE_INTERVAL_MS = 25;

/**
 * Yields `select(state)` now and after each change that is not shallowly equal, until `signal`
 * aborts. Changes within `MIN_UPDATE_INTERVAL_MS` of an update are coalesced into the next one.
 */
export async function* observeStore<State, Selection = State>(
  store: ReadonlyStore<State>,
  signal: AbortSignal | undefined,
  select: (state: State) => Selection = (state) => state as unknown as Selection,
): AsyncGenerator<Selection, void> {
  let hasChanged = false;
  let resume = () => {};
  const notify = () => {
    hasChanged = true;
    resume();
  };
  const unsubscribe = store.subscribe(notify);
  signal?.addEventListener('abort', notify);
  try {
    let selection = select(store.getState());
    yield selection;
    while (!signal?.aborted) {
      if (!hasChanged) await new Promise<void>((resolve) => (resume = resolve));
      hasChanged = false;
      if (signal?.aborted) return;
      const nextSelection = select(store.getState());
      if (shallow(selection, nextSelection)) continue;
      selection = nextSelection;
      yield selection;
      await sleep(MIN_UPDATE_INTERVAL_MS);
    }
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', notify);
  }
}

/** Delivers every emitted value, in order, to the subscriptions that are open at that time. */
export interface EventStream<Value> {
  emit(value: Value): void;
  observe(signal: AbortSignal | undefined): AsyncGenerator<Value, void>;
  hasObservers(): boolean;
}

export function createEventStream<Value>(): EventStream<Value> {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emit(value) {
      emitter.emit('value', value);
    },
    async *observe(signal) {
      for await (const [value] of on(emitter, 'value', { signal })) yield value as Value;
    },
    hasObservers: () => emitter.listenerCount('value') > 0,
  };
}
