import type { ReadonlyStore } from '@nearside/link';

/** Resolves with the first state of `store`, current or later, that satisfies `predicate`. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    function check(state: State) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}
