import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { SectionLabel } from './Layout';
import styles from './SettingsGroup.module.css';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title} className={styles.group}>
      <SectionLabel>{title}</SectionLabel>
      <div className={styles.card}>{children}</div>
    </section>
  );
}

interface SettingsRowProps {
  icon: IconType;
  title: string;
  description?: ReactNode;
  /** The row's controls. */
  children?: ReactNode;
}

export function SettingsRow({ icon: Icon, title, description, children }: SettingsRowProps) {
  return (
    <div className={styles.row}>
      <span className={styles.tile}>
        <Icon aria-hidden />
      </span>
      <div className={styles.text}>
        <strong>
          <bdi>{title}</bdi>
        </strong>
        {description}
      </div>
      {children}
    </div>
  );
}
