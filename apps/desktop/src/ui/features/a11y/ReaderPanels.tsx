import { useEffect, useRef } from 'react';
import { IoAccessibility, IoPlay, IoStop } from 'react-icons/io5';
import { useShortcut } from '../../app';
import { Banner, Button, formatShortcut, PaneHeader, SectionLabel } from '../../components';
import { FocusCard } from './FocusCard';
import { KeyCapture } from './KeyCapture';
import { KeyGuide } from './KeyGuide';
import { LEAVE_SHORTCUT } from './keys';
import styles from './Reader.module.css';
import type { ReadingSession, ReadingState } from './reading-session';
import { SpeechSettings } from './SpeechSettings';

interface PanelProps {
  session: ReadingSession;
  state: ReadingState;
}

export function StartPanel({ session, state: { endText } }: PanelProps) {
  const startButtonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    // The panel also appears when the phone reconnects, while the user may be typing elsewhere.
    if (!document.activeElement?.matches('input, textarea')) startButtonRef.current?.focus();
  }, []);

  return (
    <>
      <PaneHeader title="Reader" subtitle="Use your phone’s apps by keyboard and speech" />
      <div className={styles.columns}>
        <div className={styles.column}>
          {endText && <Banner tone="warning">{endText}</Banner>}
          <div className={styles.card}>
            <div className={styles.focus} data-tone="info">
              <IoAccessibility aria-hidden />
              <div>
                <p className={styles.label}>Hear your phone here</p>
                <p className={styles.value}>
                  Move through any app with the keyboard, and hear each item. The screen is not
                  mirrored.
                </p>
              </div>
            </div>
            <Button
              variant="primary"
              size="large"
              icon={IoPlay}
              ref={startButtonRef}
              className={styles.start}
              aria-description={`Your keys then go to the phone, until you press ${formatShortcut(LEAVE_SHORTCUT)}.`}
              onClick={session.start}
            >
              Start reading
            </Button>
          </div>
          <SpeechSettings />
        </div>
        <KeyGuide />
      </div>
    </>
  );
}

export function ReadingPanel({ session, state }: PanelProps) {
  useShortcut(LEAVE_SHORTCUT, () => session.stop());
  return (
    <>
      <PaneHeader title="Reader" subtitle={state.screenTitle || 'Your phone'}>
        <Button icon={IoStop} onClick={() => session.stop()}>
          Stop reading
        </Button>
      </PaneHeader>
      <div className={styles.columns}>
        <div className={styles.column}>
          <div className={styles.card}>
            <FocusCard state={state} />
            <KeyCapture session={session} isPassword={state.node?.role === 'password'} />
          </div>
          <section aria-label="Spoken" className={styles.section}>
            <SectionLabel>Spoken</SectionLabel>
            <ol className={styles.history}>
              {state.utterances.map(({ id, text }) => (
                <li key={id}>
                  <bdi>{text}</bdi>
                </li>
              ))}
            </ol>
          </section>
        </div>
        <KeyGuide />
      </div>
    </>
  );
}
