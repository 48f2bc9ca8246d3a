import { IoCall } from 'react-icons/io5';
import type { PhoneSummary } from '../../api';
import { usePhones, useShortcut, type PhoneProps } from '../../app';
import { Button } from '../../components';
import { describeNumber } from '../contacts';
import { ANSWER_SHORTCUT, answerCall, END_SHORTCUT, endCall, useSetupDialog } from './call-actions';
import { CallerAvatar } from './CallerAvatar';
import styles from './CallOverlay.module.css';
import { HangUpIcon } from './HangUpIcon';
import { SetupDialog } from './SetupDialog';
import { type CallView, type Line, useLine } from './use-line';

interface PhoneCallProps {
  phone: PhoneSummary;
  isSelected: boolean;
}

function IncomingCallBanner({
  pairingId,
  call,
  line,
  phoneName,
}: PhoneProps & { call: CallView; line: Line; phoneName: string | null }) {
  const { person } = call;
  const title = line.currentCall ? 'Call waiting' : 'Incoming call';
  const answerLabel = line.unavailableReason ? 'Answer on phone' : 'Answer';
  return (
    <section aria-label={title} className={styles.banner}>
      <div role="alert" className={styles.caller}>
        <span className={styles.pulse}>
          <CallerAvatar pairingId={pairingId} person={person} size={52} />
        </span>
        <div className={styles.text}>
          <small className="truncate">{phoneName ? `${title} on ${phoneName}` : title}</small>
          <bdi className={styles.name}>{person.displayName}</bdi>
          {person.isContact && <small className="truncate">{describeNumber(person)}</small>}
        </div>
      </div>
      <div className={styles.actions}>
        <Button variant="danger" icon={HangUpIcon} onClick={() => endCall(pairingId, call.id)}>
          Decline
        </Button>
        <Button variant="success" icon={IoCall} onClick={() => answerCall(pairingId, call.id)}>
          {line.currentCall ? 'Hold and answer' : answerLabel}
        </Button>
      </div>
    </section>
  );
}

function PhoneBanner({ phone, isSelected }: PhoneCallProps) {
  const { pairingId } = phone;
  const line = useLine(pairingId);
  const { ringingCall, currentCall } = line;
  const endableCall = ringingCall ?? currentCall;
  useShortcut(
    ringingCall ? ANSWER_SHORTCUT : null,
    () => ringingCall && answerCall(pairingId, ringingCall.id),
  );
  useShortcut(
    endableCall ? END_SHORTCUT : null,
    () => endableCall && endCall(pairingId, endableCall.id),
  );

  if (!ringingCall) return null;
  return (
    <IncomingCallBanner
      pairingId={pairingId}
      call={ringingCall}
      line={line}
      phoneName={isSelected ? null : phone.name}
    />
  );
}

/** The incoming calls of every phone, above every page. */
export function CallOverlay({ pairingId }: PhoneProps) {
  const setupRequest = useSetupDialog((state) => state.request);
  const phones = usePhones();
  return (
    <>
      <div className={styles.banners}>
        {phones.map((phone) => (
          <PhoneBanner
            key={phone.pairingId}
            phone={phone}
            isSelected={phone.pairingId === pairingId}
          />
        ))}
      </div>
      {setupRequest && <SetupDialog {...setupRequest} />}
    </>
  );
}
