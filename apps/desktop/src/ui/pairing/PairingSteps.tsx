import { formatDuration, formatMatchNumber } from '@nearside/design';
import type { DesktopPairingState } from '@nearside/link';
import {
  getErrorText,
  MANUAL_CODE_LENGTH,
  OFFER_LIFETIME_MS,
  SECOND_MS,
  type ErrorCode,
} from '@nearside/protocol';
import { useEffect, useRef } from 'react';
import { IoRefresh } from 'react-icons/io5';
import { useNow } from '../app';
import { Button, EmptyState, ProgressBar, Spinner } from '../components';
import { PhoneArtwork } from '../shell/PhoneArtwork';
import styles from './PairingSteps.module.css';
import { QrCode } from './QrCode';

type StateOf<Step> = Extract<DesktopPairingState, { step: Step }>;

const EXPIRY_WARNING_MS = 30 * SECOND_MS;

const FAILURE_TEXTS: Partial<Record<ErrorCode, { title: string; description: string }>> = {
  code_expired: {
    title: 'Code expired',
    description: 'A code works for 5 minutes. Get a new one and scan it again.',
  },
  pairing_declined: {
    title: 'Pairing was cancelled',
    description: 'It was cancelled on the phone. Nothing has been shared.',
  },
  pairing_rejected: {
    title: 'Pairing rejected',
    description: 'The relay did not accept this pairing. Try again with a new code.',
  },
  unreachable: {
    title: 'The connection was lost',
    description: 'Keep Nearside open on your phone and try again with a new code.',
  },
};

export function OfferStep({ state, onRefresh }: { state: StateOf<'offering'>; onRefresh(): void }) {
  const remainingMs = Math.min(Math.max(state.expiresAt - useNow(SECOND_MS), 0), OFFER_LIFETIME_MS);
  const groupLength = MANUAL_CODE_LENGTH / 2;
  return (
    <div className={styles.step}>
      <QrCode text={state.qrCode} className={styles.qrCode} />
      <div role="group" aria-label="Manual code">
        <p className={styles.caption}>No camera? Enter this code on your phone</p>
        <code
          className={styles.manualCode}
        >{`${state.manualCode.slice(0, groupLength)}-${state.manualCode.slice(groupLength)}`}</code>
      </div>
      <div className={styles.expiry}>
        <div>
          <p className={styles.caption}>
            Expires in <span role="timer">{formatDuration(remainingMs)}</span>
          </p>
          <ProgressBar
            label="Time left"
            value={remainingMs / OFFER_LIFETIME_MS}
            tone={remainingMs < EXPIRY_WARNING_MS ? 'warning' : 'info'}
          />
        </div>
        <Button size="small" icon={IoRefresh} onClick={onRefresh}>
          Refresh code
        </Button>
      </div>
    </div>
  );
}

interface ConfirmStepProps {
  state: StateOf<'confirming'>;
  onAllow(): void;
  onDecline(): void;
}

export function ConfirmStep({ state, onAllow, onDecline }: ConfirmStepProps) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  // The focus goes to the question, not to Allow, so that a stray Enter cannot confirm.
  useEffect(() => headingRef.current?.focus(), [state.isWaiting]);

  return (
    <div className={styles.step}>
      <PhoneArtwork width={60} />
      <div>
        <h2 ref={headingRef} tabIndex={-1} className={styles.heading}>
          Pair with <bdi>{state.phoneName}</bdi>?
        </h2>
        <p className={styles.caption}>Allow it only if your phone shows the same number.</p>
      </div>
      <p role="group" aria-label="Match number" className={styles.matchNumber}>
        {formatMatchNumber(state.matchNumber)}
      </p>
      <div className={styles.actions}>
        {state.isWaiting ? (
          <p role="status" className={styles.waiting}>
            <Spinner /> Now tap Allow on your phone
          </p>
        ) : (
          <Button size="large" variant="primary" onClick={onAllow}>
            Allow
          </Button>
        )}
        <Button size="large" variant="ghost" onClick={onDecline}>
          {state.isWaiting ? 'Cancel pairing' : 'The numbers don’t match'}
        </Button>
      </div>
    </div>
  );
}

export function FailureStep({ error, onRefresh }: { error: ErrorCode; onRefresh(): void }) {
  const texts = FAILURE_TEXTS[error] ?? {
    title: 'Could not pair',
    description: getErrorText(error),
  };
  return (
    <div role="alert">
      <EmptyState illustration={error === 'code_expired' ? 'expired' : 'error'} {...texts}>
        <Button size="large" variant="primary" icon={IoRefresh} onClick={onRefresh}>
          Refresh code
        </Button>
      </EmptyState>
    </div>
  );
}
