import { MARK, PRODUCT_NAME } from '@nearside/design';
import { useEffect } from 'react';
import styles from './Brand.module.css';

export function Brand() {
  return (
    <span className={styles.brand}>
      <svg aria-hidden viewBox={MARK.viewBox}>
        <path d={MARK.archPath} />
        <path d={MARK.phonePath} className={styles.phone} />
      </svg>
      {PRODUCT_NAME}
    </span>
  );
}

/** Names the page for the window title and for screen readers. */
export function PageTitle({ title }: { title: string }) {
  useEffect(() => {
    document.title = `${title} – ${PRODUCT_NAME}`;
  }, [title]);
  return <h1 className="visually-hidden">{title}</h1>;
}
