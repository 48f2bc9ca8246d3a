import { groupByDayLabel } from '@nearside/design';
import { useSubscription } from '@trpc/tanstack-react-query';
import { useEffect, useState } from 'react';
import { api, trpc } from '../../api';
import { type PhoneProps, showErrorToast, useNow } from '../../app';
import {
  EmptyState,
  PaneHeader,
  SectionLabel,
  SegmentedControl,
  SkeletonList,
} from '../../components';
import { RecentCallRow } from './RecentCallRow';
import styles from './RecentCalls.module.css';

type Filter = 'all' | 'missed';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
];

const EMPTY_TEXTS = {
  all: { title: 'No recent calls', description: 'Calls that you make and get appear here.' },
  missed: { title: 'No missed calls', description: 'You are all caught up.' },
};

export function RecentCalls({ pairingId, isLineBusy }: PhoneProps & { isLineBusy: boolean }) {
  const [filter, setFilter] = useState<Filter>('all');
  const now = useNow();
  const { data } = useSubscription(trpc.calls.observeRecent.subscriptionOptions({ pairingId }));
  const calls = data?.calls?.filter(({ kind }) => filter === 'all' || kind === 'missed');
  const missedCount = data?.missedCount ?? 0;

  useEffect(() => {
    if (missedCount > 0) api.calls.markMissedCallsSeen.mutate({ pairingId }).catch(showErrorToast);
  }, [pairingId, missedCount]);

  return (
    <>
      <PaneHeader title="Recent calls">
        <SegmentedControl<Filter>
          label="Show"
          value={filter}
          options={FILTER_OPTIONS}
          onChange={setFilter}
        />
      </PaneHeader>
      {!calls && <SkeletonList label="Loading recent calls" />}
      {calls?.length === 0 && <EmptyState illustration="calls" {...EMPTY_TEXTS[filter]} />}
      {calls && calls.length > 0 && (
        <section aria-label="Recent calls" tabIndex={0} className={styles.list}>
          {groupByDayLabel(calls, (call) => call.startedAt, now).map(([dayLabel, dayCalls]) => (
            <div key={dayLabel} className={styles.day}>
              <SectionLabel>{dayLabel}</SectionLabel>
              <ul>
                {dayCalls.map((call) => (
                  <RecentCallRow
                    key={call.id}
                    pairingId={pairingId}
                    call={call}
                    isLineBusy={isLineBusy}
                  />
                ))}
              </ul>
            </div>
          ))}
        </section>
      )}
    </>
  );
}
