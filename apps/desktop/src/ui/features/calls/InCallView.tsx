import { type KeyboardEvent, useState } from 'react';
import {
  IoKeypad,
  IoPause,
  IoPhonePortraitOutline,
  IoPlay,
  IoSwapHorizontal,
} from 'react-icons/io5';
import type { PhoneProps } from '../../app';
import { Button, Pill } from '../../components';
import { describeNumber } from '../contacts';
import { AudioStatus } from './AudioStatus';
import { endCall, sendTones, swapCalls } from './call-actions';
import { CallerAvatar } from './CallerAvatar';
import styles from './CallPane.module.css';
import { CallStatus } from './CallStatus';
import { HangUpIcon } from './HangUpIcon';
import { Keypad } from './Keypad';
import type { CallView, Line } from './use-line';

const SHOWN_TONE_COUNT = 20;

interface InCallProps extends PhoneProps {
  call: CallView;
  line: Line;
}

function HoldButton({ pairingId, call, line }: InCallProps) {
  const holdAction =
    call.state === 'held' ? { icon: IoPlay, label: 'Resume' } : { icon: IoPause, label: 'Hold' };
  const { icon, label } =
    line.otherCalls.length > 0 ? { icon: IoSwapHorizontal, label: 'Swap' } : holdAction;
  // While a call waits, the command that swaps would answer it.
  const isDisabled = call.state === 'dialing' || line.ringingCall !== undefined;
  return (
    <Button size="large" icon={icon} disabled={isDisabled} onClick={() => swapCalls(pairingId)}>
      {label}
    </Button>
  );
}

export function InCallView({ pairingId, call, line }: InCallProps) {
  const { person } = call;
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const [tones, setTones] = useState('');
  const canSendTones = line.hasHandsFreeControl && call.state === 'active';
  const isKeypadOpen = isKeypadRequested && canSendTones;

  function sendTone(tone: string) {
    setTones((tones + tone).slice(-SHOWN_TONE_COUNT));
    sendTones(pairingId, tone);
  }

  function handleKeyDown({ key, ctrlKey, metaKey }: KeyboardEvent) {
    if (isKeypadOpen && !ctrlKey && !metaKey && /^[\d*#]$/.test(key)) sendTone(key);
  }

  return (
    <section aria-label="Current call" className={styles.pane} onKeyDown={handleKeyDown}>
      {line.unavailableReason ? (
        <div className={styles.audio}>
          <Pill icon={IoPhonePortraitOutline}>Audio is on the phone</Pill>
        </div>
      ) : (
        <AudioStatus pairingId={pairingId} line={line} />
      )}
      <div className={styles.column}>
        {line.otherCalls.map((otherCall) => (
          <p key={otherCall.id} className={styles.otherCall}>
            <CallerAvatar pairingId={pairingId} person={otherCall.person} size={28} />
            <bdi className="truncate">{otherCall.person.displayName}</bdi>
            <small>
              <CallStatus call={otherCall} />
            </small>
          </p>
        ))}
        <div className={styles.identity}>
          {!isKeypadOpen && <CallerAvatar pairingId={pairingId} person={person} size={112} />}
          <h2>
            <bdi>{person.displayName}</bdi>
          </h2>
          {person.isContact && !isKeypadOpen && <p>{describeNumber(person)}</p>}
          <p className={styles.status} data-tone={call.state === 'held' ? 'warning' : 'success'}>
            <CallStatus call={call} />
          </p>
        </div>
        {isKeypadOpen && (
          <>
            <output aria-label="Tones sent" className={styles.tones}>
              {tones}
            </output>
            <Keypad onPress={sendTone} />
          </>
        )}
        {line.hasHandsFreeControl && (
          <div className={styles.controls}>
            <HoldButton pairingId={pairingId} call={call} line={line} />
            <Button
              size="large"
              icon={IoKeypad}
              aria-pressed={isKeypadOpen}
              disabled={!canSendTones}
              onClick={() => setIsKeypadRequested(!isKeypadOpen)}
            >
              Keypad
            </Button>
          </div>
        )}
        <Button
          size="large"
          icon={HangUpIcon}
          variant="danger"
          className={styles.hangUp}
          onClick={() => endCall(pairingId, call.id)}
        >
          Hang up
        </Button>
        {!line.hasHandsFreeControl && (
          <p className={styles.note}>Hold and keypad are on the phone.</p>
        )}
      </div>
    </section>
  );
}
