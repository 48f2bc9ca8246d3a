import { MAX_INPUT_TEXT_LENGTH, type Input, type Rect } from '@nearside/protocol/features/control';
import { useRef, useState, type KeyboardEvent } from 'react';
import { showToast } from '../../components';
import { toKeyInput } from './input-mapping';
import styles from './Stage.module.css';
import { usePointerInput } from './use-pointer-input';

interface InputSurfaceProps {
  region: Rect;
  onInput(input: Input): void;
}

/** Covers the picture. A text area holds the focus, so that input methods and paste work. */
export function InputSurface({ region, onInput }: InputSurfaceProps) {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const textAreaRef = useRef<HTMLTextAreaElement>(null);
  const [isComposing, setIsComposing] = useState(false);
  const pointerHandlers = usePointerInput(surfaceRef, region, onInput);

  function sendText(textArea: HTMLTextAreaElement) {
    const text = textArea.value;
    textArea.value = '';
    if (text.length > MAX_INPUT_TEXT_LENGTH) {
      showToast(
        `Too long. You can paste up to ${MAX_INPUT_TEXT_LENGTH.toLocaleString('en')} characters at a time`,
        { tone: 'warning' },
      );
    } else if (text) {
      onInput({ type: 'text', text });
    }
  }

  function handleKeyDown(event: KeyboardEvent) {
    const input = event.nativeEvent.isComposing ? null : toKeyInput(event, region);
    if (!input) return;
    event.preventDefault();
    onInput(input);
  }

  return (
    <div
      ref={surfaceRef}
      className={styles.surface}
      {...pointerHandlers}
      onMouseDown={(event) => event.preventDefault()}
      onPointerDownCapture={() => textAreaRef.current?.focus()}
      onContextMenu={(event) => event.preventDefault()}
    >
      <textarea
        ref={textAreaRef}
        aria-label="Type on your phone"
        aria-description="Escape goes back on the phone. Shift+Tab moves to the toolbar."
        autoFocus
        autoCapitalize="off"
        autoComplete="off"
        spellCheck={false}
        rows={1}
        data-composing={isComposing || undefined}
        className={styles.textInput}
        onKeyDown={handleKeyDown}
        onInput={(event) => event.nativeEvent.isComposing || sendText(event.currentTarget)}
        onCompositionStart={() => setIsComposing(true)}
        onCompositionEnd={(event) => {
          setIsComposing(false);
          sendText(event.currentTarget);
        }}
      />
    </div>
  );
}
