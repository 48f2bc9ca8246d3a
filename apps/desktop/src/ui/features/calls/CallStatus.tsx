import { formatDuration } from '@nearside/design';
import { SECOND_MS } from '@nearside/protocol';
import { useNow } from '../../app';
import type { CallView } from './use-line';

/** Several updates a second keep the shown seconds from skipping. */
const TICK_MS = SECOND_MS / 4;

/** "Calling…", "On hold" or the running duration. */
export function CallStatus({ call: { state, answeredAt } }: { call: CallView }) {
  const now = useNow(TICK_MS);
  if (state === 'held') return 'On hold';
  if (state === 'dialing') return 'Calling…';
  if (answeredAt === null) return 'In call';
  return (
    <span role="timer" aria-label="Duration">
      {formatDuration(now - answeredAt)}
    </span>
  );
}
