import type { ReactNode } from 'react';
import styles from './BarePage.module.css';
import { Brand, PageTitle } from './Brand';

interface BarePageProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page without the sidebar and tabs. */
export function BarePage({ title, actions, children }: BarePageProps) {
  return (
    <div className={styles.page}>
      <header className={styles.header}>
        <Brand />
        {actions}
      </header>
      <main className={styles.main}>
        <PageTitle title={title} />
        {children}
      </main>
    </div>
  );
}
