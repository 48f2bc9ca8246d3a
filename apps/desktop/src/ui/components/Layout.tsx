import type { ReactNode } from 'react';
import styles from './Layout.module.css';

interface SplitPaneProps {
  start: ReactNode;
  end: ReactNode;
  /** A `grid-template-columns` value for the two panes. */
  columns?: string;
}

/** Two full-height flex columns with a hairline between them. Each scrolls its own content. */
export function SplitPane({
  start,
  end,
  columns = 'clamp(272px, 34%, 360px) minmax(0, 1fr)',
}: SplitPaneProps) {
  return (
    <div className={styles.split} style={{ gridTemplateColumns: columns }}>
      <div className={styles.pane}>{start}</div>
      <div className={styles.pane}>{end}</div>
    </div>
  );
}

interface PaneHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function PaneHeader({ title, subtitle, children }: PaneHeaderProps) {
  return (
    <div className={styles.header}>
      <div className={styles.titles}>
        <h2 className="truncate" title={title}>
          <bdi>{title}</bdi>
        </h2>
        {subtitle && <p className="truncate">{subtitle}</p>}
      </div>
      {children}
    </div>
  );
}

export function SectionLabel({ children }: { children: ReactNode }) {
  return <h3 className={styles.sectionLabel}>{children}</h3>;
}
