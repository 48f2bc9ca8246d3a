import styles from './KeyHint.module.css';

const IS_MACOS = navigator.userAgent.includes('Macintosh');

const KEY_LABELS: Record<string, string> = {
  $mod: IS_MACOS ? '⌘' : 'Ctrl',
  Alt: IS_MACOS ? '⌥' : 'Alt',
  Control: 'Ctrl',
  Escape: 'Esc',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Comma: ',',
  Period: '.',
  Slash: '/',
};

function getKeyLabels(keys: string): string[] {
  return keys.split('+').map((key) => KEY_LABELS[key] ?? key.replace(/^(Key|Digit)/, ''));
}

/** Formats a tinykeys binding for a tooltip: `$mod+KeyK` becomes `Ctrl+K`. */
export function formatShortcut(keys: string): string {
  return getKeyLabels(keys).join('+');
}

/** `keys` is a tinykeys binding, such as `$mod+KeyK`. */
export function KeyHint({ keys }: { keys: string }) {
  return (
    <kbd className={styles.hint}>
      {getKeyLabels(keys).map((label) => (
        <kbd key={label}>{label}</kbd>
      ))}
    </kbd>
  );
}
