import { formatClockTime, formatDuration } from '@nearside/design';
import { useMutation } from '@tanstack/react-query';
import {
  IoArrowDown,
  IoArrowUp,
  IoBanOutline,
  IoCallOutline,
  IoChatbubbleOutline,
} from 'react-icons/io5';
import type { RecentCallView } from '../../../main/features/calls/views';
import { navigate, type PhoneProps, showErrorToast } from '../../app';
import { IconButton } from '../../components';
import { placeCall } from './call-actions';
import { CallerAvatar } from './CallerAvatar';
import styles from './RecentCalls.module.css';

const KINDS = {
  incoming: { label: 'Incoming', Icon: IoArrowDown },
  outgoing: { label: 'Outgoing', Icon: IoArrowUp },
  missed: { label: 'Missed', Icon: IoArrowDown },
  rejected: { label: 'Declined', Icon: IoBanOutline },
};

interface RecentCallRowProps extends PhoneProps {
  call: RecentCallView;
  isLineBusy: boolean;
}

export function RecentCallRow({ pairingId, call, isLineBusy }: RecentCallRowProps) {
  const { person, kind, durationMs, startedAt } = call;
  const { label, Icon } = KINDS[kind];
  const details = [label, durationMs > 0 && formatDuration(durationMs)];
  const { mutate, isPending } = useMutation({
    mutationFn: () => placeCall(pairingId, person.address),
    onError: showErrorToast,
  });

  return (
    <li className={styles.row} data-kind={kind}>
      <CallerAvatar pairingId={pairingId} person={person} />
      <div className={styles.text}>
        <bdi className="truncate" title={person.formattedAddress}>
          {person.displayName}
        </bdi>
        <small>
          <Icon aria-hidden />
          <span className="truncate">{details.filter(Boolean).join(' · ')}</span>
          {person.label && <span className={styles.numberLabel}>· {person.label}</span>}
        </small>
      </div>
      <time dateTime={new Date(startedAt).toISOString()}>{formatClockTime(startedAt)}</time>
      <div className={styles.actions}>
        {person.isDialable && (
          <>
            <IconButton
              icon={IoChatbubbleOutline}
              label={`Text ${person.displayName}`}
              onClick={() => navigate('messages', { compose: '1', to: person.address })}
            />
            <IconButton
              icon={IoCallOutline}
              label={`Call ${person.displayName}`}
              disabled={isLineBusy}
              isLoading={isPending}
              onClick={() => mutate()}
            />
          </>
        )}
      </div>
    </li>
  );
}
