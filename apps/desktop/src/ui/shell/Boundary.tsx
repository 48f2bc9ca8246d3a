import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorState } from '../app';
import { LoadingState } from '../components';

/** Shows loading and failure in the place of a page. */
export function PageBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary
      fallbackRender={({ error }) => (
        <ErrorState
          title="Could not show this page"
          error={error}
          onRetry={() => location.reload()}
        />
      )}
    >
      <Suspense fallback={<LoadingState label="Loading…" />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** Omits a feature's part of the shell while it loads or after it throws, so that the rest works. */
export function SlotBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
