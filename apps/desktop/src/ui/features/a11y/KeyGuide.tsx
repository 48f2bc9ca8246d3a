import { KeyHint, SectionLabel } from '../../components';
import { LEAVE_SHORTCUT } from './keys';
import styles from './Reader.module.css';

const KEY_ROWS: [action: string, ...bindings: string[]][] = [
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
      <dl className={styles.keys}>
        {KEY_ROWS.map(([action, ...bindings]) => (
          <div key={action}>
            <dt>{action}</dt>
            <dd>
              {bindings.map((keys) => (
                <KeyHint key={keys} keys={keys} />
              ))}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
