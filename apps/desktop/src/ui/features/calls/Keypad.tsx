import type { ReactNode } from 'react';
import { IoBackspaceOutline } from 'react-icons/io5';
import styles from './Keypad.module.css';

const DIGIT_LETTERS = ['', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

interface KeypadProps {
  onPress(key: string): void;
  /** For dialing: the last row has + and a delete key instead of * and #. */
  onDelete?(): void;
}

export function Keypad({ onPress, onDelete }: KeypadProps) {
  const renderKey = (key: string, caption?: ReactNode) => (
    <button key={key} type="button" className={styles.key} onClick={() => onPress(key)}>
      {key} {caption}
    </button>
  );
  return (
    <div role="group" aria-label="Keypad" className={styles.keypad}>
      {DIGIT_LETTERS.map((letters, index) =>
        renderKey(String(index + 1), <small>{letters}</small>),
      )}
      {renderKey(onDelete ? '+' : '*')}
      {renderKey('0')}
      {onDelete ? (
        <button
          type="button"
          aria-label="Delete last digit"
          className={styles.key}
          onClick={onDelete}
        >
          <IoBackspaceOutline aria-hidden />
        </button>
      ) : (
        renderKey('#')
      )}
    </div>
  );
}
