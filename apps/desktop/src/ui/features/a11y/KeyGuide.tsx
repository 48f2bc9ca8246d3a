import { SectionLabel, ShortcutList, type ShortcutRow } from '../../components';
import { LEAVE_SHORTCUT } from './keys';
import styles from './Reader.module.css';

const KEY_ROWS: ShortcutRow[] = [
  ['Leave the Reader', LEAVE_SHORTCUT],
  ['Next or previous item', 'ArrowDown', 'ArrowUp'],
  ['Next control', 'Tab'],
  ['Previous control', 'Shift+Tab'],
  ['Next heading', 'Alt+ArrowDown'],
  ['Activate', 'Enter'],
  ['Long press', 'Shift+Enter'],
  ['Scroll', 'PgDn', 'PgUp'],
  ['Back', 'Escape'],
  ['Home screen', 'F2'],
  ['Recent apps', 'F3'],
  ['Notifications', 'F4'],
  ['Say it again', 'F8'],
];

export function KeyGuide() {
  return (
    <section aria-label="Keys" className={styles.section}>
      <SectionLabel>Keys</SectionLabel>
      <ShortcutList rows={KEY_ROWS} />
    </section>
  );
}
