import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { SPACING } from '../../theme';
import { TransferIllustration } from '../illustrations/TransferIllustration';
import { EmptyState, ListScreen, SectionLabel } from '../ui';
import { ActivityRow } from './ActivityRow';
import { groupByDay, type ActivityListItem } from './group-by-day';

export function ActivityScreen() {
  const entries = useStore(useRuntime().activity.store, (state) => state.entries);
  const now = useNow();
  return (
    <ListScreen
      title="Activity"
      data={groupByDay(entries, now)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={NoActivity}
    />
  );
}

function renderItem({ item, index }: { item: ActivityListItem; index: number }) {
  if (item.type === 'entry') {
    return (
      <ActivityRow
        entry={item.entry}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
      />
    );
  }
  return (
    <View style={[styles.day, index > 0 && styles.laterDay]}>
      <SectionLabel>{item.label}</SectionLabel>
    </View>
  );
}

function NoActivity() {
  return (
    <View style={styles.empty}>
      <EmptyState
        icon={<TransferIllustration />}
        title="Nothing transferred yet"
        message="Send a text or drop a file from your computer, and it shows up here."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.sm },
  laterDay: { paddingTop: SPACING.md },
  empty: { paddingTop: SPACING.xl * 2 },
});
