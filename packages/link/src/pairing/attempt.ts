import { getErrorCode, type ErrorCode } from '@nearside/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Logger } from '../ports/logger';
import { createDeferred } from '../tasks/deferred';
import { logFailure } from '../tasks/run-in-background';

type Outcome =
  { step: 'idle' } | { step: 'paired'; pairingId: string } | { step: 'failed'; error: ErrorCode };

/** One pairing attempt's view of its user. Once `signal` aborts, `setState` does nothing. */
export interface Attempt<State> {
  signal: AbortSignal;
  setState(state: State): void;
  waitForAllow(): Promise<void>;
}

/** Runs one pairing attempt at a time, and publishes its state. */
export class AttemptRunner<State extends { step: string }> {
  readonly store = createStore(() => ({ step: 'idle' })) as StoreApi<State | Outcome>;
  private controller = new AbortController();
  private allowed = createDeferred();

  constructor(private readonly logger: Logger) {}

  /** Cancels the previous attempt. `pair` resolves with the new pairing's id. */
  start(pair: (attempt: Attempt<State>) => Promise<string>): void {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const setState = (state: State | Outcome) => {
      if (!signal.aborted) this.store.setState(state, true);
    };
    const waitForAllow = () => {
      this.allowed = createDeferred();
      return this.allowed.promise;
    };
    pair({ signal, setState, waitForAllow }).then(
      (pairingId) => setState({ step: 'paired', pairingId }),
      (error: unknown) => {
        if (!signal.aborted) logFailure(this.logger, 'pairing', error);
        setState({ step: 'failed', error: getErrorCode(error) });
      },
    );
  }

  readonly allow = (): void => this.allowed.resolve();

  readonly reset = (): void => {
    this.controller.abort();
    this.store.setState({ step: 'idle' }, true);
  };
}
