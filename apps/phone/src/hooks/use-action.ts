import { getErrorCode, getErrorText } from '@nearside/protocol';
import { useState } from 'react';
import { showToast } from '../components/ui/toast';
import { useRuntime, useServices } from './use-runtime';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isPending: boolean;
}

/** Adapts an async operation to an event handler. A rejection appears as a toast. */
export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { log } = useRuntime();
  const { haptics } = useServices();
  const [pendingCount, setPendingCount] = useState(0);

  function reportFailure(error: unknown) {
    const code = getErrorCode(error);
    log.log('ui.actionFailed', { code });
    haptics.play('rejection');
    showToast(getErrorText(code), 'error');
  }

  return {
    isPending: pendingCount > 0,
    run(...args) {
      setPendingCount((count) => count + 1);
      operation(...args)
        .catch(reportFailure)
        .finally(() => setPendingCount((count) => count - 1));
    },
  };
}
