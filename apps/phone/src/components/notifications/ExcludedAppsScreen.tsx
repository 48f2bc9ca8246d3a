import { createTextMatcher } from '@nearside/design';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import type { InstalledApp } from '../../platform/apps';
import { SPACING, usePalette } from '../../theme';
import { AppText, Button, CardSegment, EmptyState, ListScreen, SwitchRow, TextField } from '../ui';
import { AppIcon } from './AppIcon';
import { useExcludableApps } from './use-excludable-apps';

function AppRow({ app }: { app: InstalledApp }) {
  const { excludedApps } = useRuntime().features.notifications;
  const isExcluded = useStore(excludedApps.store, ({ apps }) =>
    apps.some(({ packageName }) => packageName === app.packageName),
  );
  const setExcluded = useAction((isOn: boolean) => excludedApps.setExcluded(app, isOn));
  return (
    <SwitchRow
      leading={<AppIcon packageName={app.packageName} />}
      title={app.label}
      subtitle={isExcluded ? 'Stays on this phone' : 'Shared'}
      subtitleColor={isExcluded ? 'accent' : 'textSecondary'}
      isOn={isExcluded}
      onChange={setExcluded.run}
    />
  );
}

export function ExcludedAppsScreen() {
  const palette = usePalette();
  const { appList, reload } = useExcludableApps();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const apps = appList.status === 'loaded' ? appList.apps : [];
  const matchingApps = apps.filter(({ label }) => matchesQuery(label));

  const emptyStates = {
    loading: (
      <ActivityIndicator aria-label="Loading apps" color={palette.accent} style={styles.spinner} />
    ),
    failed: (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Could not list your apps"
        message="The apps that you excluded stay excluded."
      >
        <Button label="Try again" variant="tonal" onPress={reload} />
      </EmptyState>
    ),
    loaded: (
      <EmptyState
        icon="search-outline"
        title="No apps found"
        message="Check the spelling. An app without a home screen icon is listed while it has a notification."
      />
    ),
  };

  return (
    <ListScreen
      title="Excluded apps"
      hasBackButton
      data={matchingApps}
      keyExtractor={({ packageName }) => packageName}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matchingApps.length - 1}>
          <AppRow app={item} />
        </CardSegment>
      )}
      ListEmptyComponent={emptyStates[appList.status]}
    >
      <AppText color="textSecondary">
        Turn on an app to keep its notifications and media off all your computers. Texts and calls
        have their own switches on Home.
      </AppText>
      <TextField
        label="Search apps"
        placeholder="App name"
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: SPACING.xl },
});
