import { usePhone, useRoute, WINDOW_PAGE_PREFIX } from '../app';
import { EmptyState } from '../components';
import { PageBoundary } from './Boundary';
import { PageTitle } from './Brand';
import { WINDOWS } from './registry';
import styles from './Shell.module.css';

/** A feature's own window, bound to the phone in its address. */
export function StandaloneWindow() {
  const { page, params } = useRoute();
  const phone = usePhone(params.phone ?? '');
  const featureWindow = WINDOWS.find(({ id }) => WINDOW_PAGE_PREFIX + id === page);

  return (
    <main className={styles.page}>
      <PageTitle title={featureWindow?.title ?? 'Not available'} />
      {featureWindow && phone ? (
        <PageBoundary>
          <featureWindow.Component pairingId={phone.pairingId} />
        </PageBoundary>
      ) : (
        <EmptyState
          illustration="unsupported"
          title="This phone is no longer paired"
          description="You can close this window."
        />
      )}
    </main>
  );
}
