import type { ComponentType } from 'react';
import { IoCall } from 'react-icons/io5';
import type { PhoneSummary } from '../../api';
import { navigate, usePhones, useRoute, useShortcut, type PhoneProps } from '../../app';
import { Button, IconButton } from '../../components';
import { describeNumber } from '../contacts';
import { ANSWER_SHORTCUT, answerCall, END_SHORTCUT, endCall, useSetupDialog } from './call-actions';
import { CallerAvatar } from './CallerAvatar';
import styles from './CallOverlay.module.css';
import { CallStatus } from './CallStatus';
import { HangUpIcon } from './HangUpIcon';
import { SetupDialog } from './SetupDialog';
import { type CallView, type Line, useLine } from './use-line';

interface PhoneCallProps {
  phone: PhoneSummary;
  isSelected: boolean;
}

interface CallProps extends PhoneProps {
  call: CallView;
}

function IncomingCallBanner({
  pairingId,
  call,
  line,
  phoneName,
}: CallProps & { line: Line; phoneName: string | null }) {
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

function OngoingCallBar({ pairingId, call }: CallProps) {
  return (
    <section aria-label="Ongoing call" className={styles.bar}>
      <button
        type="button"
        title="Show the call"
        className={styles.summary}
        onClick={() => navigate('calls', { phone: pairingId })}
      >
        <CallerAvatar pairingId={pairingId} person={call.person} size={32} />
        <bdi className="truncate">{call.person.displayName}</bdi>
        <span className={styles.status}>
          <CallStatus call={call} />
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

function PhoneBar({ phone: { pairingId }, isSelected }: PhoneCallProps) {
  const { currentCall } = useLine(pairingId);
  const isInCallViewShown = useRoute((route) => route.page === 'calls') && isSelected;
  if (!currentCall || isInCallViewShown) return null;
  return <OngoingCallBar pairingId={pairingId} call={currentCall} />;
}

/** The calls of every phone, above every page. */
export function CallOverlay({ pairingId }: PhoneProps) {
  const setupRequest = useSetupDialog((state) => state.request);
  const phones = usePhones();
  const renderPhones = (Component: ComponentType<PhoneCallProps>) =>
    phones.map((phone) => (
      <Component key={phone.pairingId} phone={phone} isSelected={phone.pairingId === pairingId} />
    ));

  return (
    <>
      <div className={styles.banners}>{renderPhones(PhoneBanner)}</div>
      <div className={styles.bars}>{renderPhones(PhoneBar)}</div>
      {setupRequest && <SetupDialog {...setupRequest} />}
    </>
  );
}
