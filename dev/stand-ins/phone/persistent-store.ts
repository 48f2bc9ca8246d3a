import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StateStorage } from './environment';

/** A store whose JSON state survives a reload of the preview or a restart of the process. */
export function createPersistentStore<State extends object>(
  storage: StateStorage,
  key: string,
  initialState: State,
): StoreApi<State> {
  const storedState = JSON.parse(storage.getItem(key) ?? '{}') as Partial<State>;
  const store = createStore<State>(() => ({ ...initialState, ...storedState }));
  store.subscribe((state) => storage.setItem(key, JSON.stringify(state)));
  return store;
}
