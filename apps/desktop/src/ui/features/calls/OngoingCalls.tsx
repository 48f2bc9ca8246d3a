import { navigate, usePhones, useRoute, type PhoneProps } from '../../app';
import { IconButton } from '../../components';
import { endCall } from './call-actions';
import { CallerAvatar } from './CallerAvatar';
import { CallStatus } from './CallStatus';
import { HangUpIcon } from './HangUpIcon';
import styles from './OngoingCalls.module.css';
import { useLine } from './use-line';

function OngoingCallBar({ pairingId }: PhoneProps) {
  const call = useLine(pairingId).currentCall;
  if (!call) return null;
  return (
    <section aria-label="Ongoing call" className={styles.bar}>
      <button
        type="button"
        title="Show the call"
        className={styles.summary}
        onClick={() => navigate('calls', { phone: pairingId })}
      >
        <CallerAvatar pairingId={pairingId} person={call.person} size={32} />
        <span className={styles.text}>
          <bdi className="truncate">{call.person.displayName}</bdi>
          <span className={styles.status}>
            <CallStatus call={call} />
          </span>
        </span>
      </button>
      <IconButton
        variant="danger"
        icon={HangUpIcon}
        label="Hang up"
        onClick={() => endCall(pairingId, call.id)}
      />
    </section>
  );
}

/** One bar for the call of each phone, except the call that the Calls tab shows. */
export function OngoingCalls({ pairingId }: PhoneProps) {
  const isCallsTabOpen = useRoute((route) => route.page === 'calls');
  const phones = usePhones().filter((phone) => !isCallsTabOpen || phone.pairingId !== pairingId);
  return (
    <div className={styles.bars}>
      {phones.map((phone) => (
        <OngoingCallBar key={phone.pairingId} pairingId={phone.pairingId} />
      ))}
    </div>
  );
}
