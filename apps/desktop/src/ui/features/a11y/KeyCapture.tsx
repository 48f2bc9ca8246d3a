import { MAX_INPUT_TEXT_LENGTH } from '@nearside/protocol/features/control';
import { useId, type ClipboardEvent, type KeyboardEvent } from 'react';
import { KeyHint } from '../../components';
import { LEAVE_SHORTCUT, toCommand } from './keys';
import styles from './Reader.module.css';
import type { ReadingSession } from './reading-session';

interface KeyCaptureProps {
  session: ReadingSession;
  isPassword: boolean;
}

/** Sends keys to the phone. A real input holds the focus, so that input methods and paste work. */
export function KeyCapture({ session, isPassword }: KeyCaptureProps) {
  const hintId = useId();

  function sendText(text: string) {
    if (text.length > MAX_INPUT_TEXT_LENGTH) {
      const limit = MAX_INPUT_TEXT_LENGTH.toLocaleString('en');
      session.speak(`Too long. You can paste up to ${limit} characters at a time`);
    } else if (text) {
      session.sendCommand({ type: 'text', text });
    }
  }

  function flushInput(input: HTMLInputElement) {
    sendText(input.value);
    input.value = '';
  }

  function handleKeyDown(event: KeyboardEvent) {
    const command = event.nativeEvent.isComposing ? null : toCommand(event);
    if (!command) return;
    event.preventDefault();
    session.sendCommand(command);
  }

  /** The input itself would drop line breaks. */
  function handlePaste(event: ClipboardEvent) {
    event.preventDefault();
    sendText(event.clipboardData.getData('text/plain'));
  }

  return (
    <div role="application" aria-label="Phone" className={styles.capture}>
      <input
        // A screen reader does not echo what is typed into a password input.
        type={isPassword ? 'password' : 'text'}
        // Keeps the browser from offering to save the password.
        autoComplete={isPassword ? 'one-time-code' : 'off'}
        aria-label="Keys for your phone"
        aria-describedby={hintId}
        placeholder="Your keys go to the phone"
        autoFocus
        autoCapitalize="off"
        spellCheck={false}
        onKeyDown={handleKeyDown}
        onPaste={handlePaste}
        onInput={(event) => event.nativeEvent.isComposing || flushInput(event.currentTarget)}
        onCompositionEnd={(event) => flushInput(event.currentTarget)}
      />
      <p id={hintId}>
        <KeyHint keys={LEAVE_SHORTCUT} /> to leave
      </p>
    </div>
  );
}
