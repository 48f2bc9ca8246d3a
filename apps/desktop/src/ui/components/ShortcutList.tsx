import clsx from 'clsx';
import { KeyHint } from './KeyHint';
import styles from './ShortcutList.module.css';

/** An action and its tinykeys bindings. */
export type ShortcutRow = [label: string, ...bindings: string[]];

export function ShortcutList({ rows, className }: { rows: ShortcutRow[]; className?: string }) {
  return (
    <dl className={clsx(styles.list, className)}>
      {rows.map(([label, ...bindings]) => (
        <div key={label + bindings.join()}>
          <dt>{label}</dt>
          <dd>
            {bindings.map((keys) => (
              <KeyHint key={keys} keys={keys} />
            ))}
          </dd>
        </div>
      ))}
    </dl>
  );
}
