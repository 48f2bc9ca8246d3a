import { formatDuration } from '@nearside/design';
import { SECOND_MS } from '@nearside/protocol';
import { extrapolatePosition, type MediaSession } from '@nearside/protocol/features/media';
import { api } from '../../api';
import { type PhoneProps, useNow } from '../../app';
import styles from './MediaCard.module.css';
import { Slider } from './Slider';
import { useRemoteValue } from './use-remote-value';

interface PositionControlProps extends PhoneProps {
  session: MediaSession;
  receivedAt: number;
}

export function PositionControl({ pairingId, session, receivedAt }: PositionControlProps) {
  const now = useNow(SECOND_MS);
  const reportedPositionMs = extrapolatePosition(session, Math.max(0, now - receivedAt));
  const [positionMs, setPosition] = useRemoteValue(reportedPositionMs ?? 0, (value) =>
    api.media.seek.mutate({ pairingId, sessionId: session.id, positionMs: value }),
  );
  const { durationMs } = session;
  if (reportedPositionMs === null || durationMs === null) return null;

  return (
    <div className={styles.position}>
      <Slider
        label="Position"
        valueText={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
        value={positionMs}
        max={durationMs}
        step={SECOND_MS}
        disabled={!session.canSeek}
        onChange={setPosition}
      />
      <span aria-hidden>
        {formatDuration(positionMs)} / {formatDuration(durationMs)}
      </span>
    </div>
  );
}
