import type { App } from '@nearside/protocol/features/apps';
import { useEffect, useRef, useState } from 'react';
import { trpc, useQuery, useSubscription } from '../../api';
import {
  ErrorState,
  FeatureGate,
  navigate,
  useRoute,
  useShortcut,
  type PhoneProps,
} from '../../app';
import { Button, EmptyState, PaneHeader, SearchField } from '../../components';
import { AppGrid, AppGridSkeleton } from './AppGrid';
import styles from './Apps.module.css';
import { openAppWindow } from './open-app-window';
import { getAppListOptions } from './queries';
import { searchApps } from './search-apps';

const SHOWN_RECENT_COUNT = 5;

/** Opens the app that the address names, as after a click on a system notification. */
function useRequestedApp(pairingId: string) {
  const { params } = useRoute();
  useEffect(() => {
    if (!params.open) return;
    navigate('apps', {}, { shouldReplace: true });
    openAppWindow(pairingId, params.open);
  }, [pairingId, params]);
}

function AppSections({ pairingId, apps, query }: PhoneProps & { apps: App[]; query: string }) {
  const { data: shortcuts } = useSubscription(
    trpc.apps.observeShortcuts.subscriptionOptions({ pairingId }),
  );
  const { pinned = [], recent = [] } = shortcuts ?? {};
  const findApps = (packageNames: string[]) =>
    packageNames.flatMap((name) => apps.find((app) => app.packageName === name) ?? []);
  const gridProps = { pairingId, pinnedPackageNames: pinned };

  if (query.trim()) {
    const matches = searchApps(apps, query);
    if (matches.length > 0) return <AppGrid {...gridProps} title="Results" apps={matches} />;
    return (
      <EmptyState
        illustration="search"
        title="No app has that name"
        description="Check the spelling, or try a shorter word."
      />
    );
  }
  return (
    <>
      <AppGrid {...gridProps} title="Pinned" apps={findApps(pinned)} />
      <AppGrid
        {...gridProps}
        title="Recent"
        apps={findApps(recent.filter((name) => !pinned.includes(name))).slice(
          0,
          SHOWN_RECENT_COUNT,
        )}
      />
      <AppGrid {...gridProps} title="All apps" apps={apps} />
    </>
  );
}

function AppBrowser({ pairingId }: PhoneProps) {
  const { data, error, refetch } = useQuery(getAppListOptions(pairingId));
  const [query, setQuery] = useState('');
  const searchRef = useRef<HTMLInputElement>(null);
  useShortcut('$mod+KeyF', () => searchRef.current?.focus());
  useRequestedApp(pairingId);

  function openFirstMatch() {
    const [app] = query.trim() ? searchApps(data?.apps ?? [], query) : [];
    if (app) openAppWindow(pairingId, app.packageName);
  }

  if (error && !data)
    return <ErrorState title="Could not load your apps" error={error} onRetry={refetch} />;
  if (data?.apps.length === 0) {
    return (
      <EmptyState
        illustration="apps"
        title="No apps to show"
        description="Apps that you install on your phone appear here."
      >
        <Button onClick={() => void refetch()}>Check again</Button>
      </EmptyState>
    );
  }
  const subtitle = data?.canShowMultiple
    ? 'Open two at once, each in its own window'
    : 'One at a time. Two need a computer with 8 GB of memory';
  return (
    <>
      <PaneHeader title="Your apps" subtitle={data && subtitle}>
        <SearchField
          ref={searchRef}
          label="Search apps"
          value={query}
          className={styles.search}
          onChange={setQuery}
          onKeyDown={(event) =>
            event.key === 'Enter' && !event.nativeEvent.isComposing && openFirstMatch()
          }
        />
      </PaneHeader>
      <div className={styles.sections}>
        {data ? (
          <AppSections pairingId={pairingId} apps={data.apps} query={query} />
        ) : (
          <AppGridSkeleton />
        )}
      </div>
    </>
  );
}

export function AppsTab({ pairingId }: PhoneProps) {
  return (
    <FeatureGate pairingId={pairingId} feature="apps" isLanOnly>
      <AppBrowser pairingId={pairingId} />
    </FeatureGate>
  );
}
