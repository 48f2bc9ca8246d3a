import { createTextMatcher } from '@nearside/design';
import { useQueries } from '@tanstack/react-query';
import type { PhoneSummary } from '../api';
import { getRefusal, type Command, type SearchResult } from '../app';
import { ACTION_COMMANDS, PAGE_COMMANDS, SEARCH_SOURCES } from '../shell/registry';

const MAX_RESULTS_PER_SOURCE = 5;

export interface SearchOption extends SearchResult {
  shortcut?: string;
}

export interface SearchGroup {
  label: string;
  options: SearchOption[];
}

interface SearchState {
  /** Only groups with results. */
  groups: SearchGroup[];
  isSearching: boolean;
  failedSourceLabels: string[];
}

function searchCommands(commands: Command[], query: string, pairingId: string): SearchOption[] {
  const isMatch = createTextMatcher(query.replaceAll("'", '’'));
  return commands
    .filter(({ label }) => isMatch(label))
    .map(({ label, icon, shortcut, run }) => ({
      id: label,
      title: label,
      icon,
      shortcut,
      onSelect: () => run({ pairingId }),
    }));
}

/** Searches every source that the phone allows, and the commands. `query` must be trimmed. */
export function useSearchGroups(phone: PhoneSummary, query: string): SearchState {
  const { pairingId } = phone;
  const sources = SEARCH_SOURCES.filter(
    ({ feature }) => query && [null, 'offline'].includes(getRefusal(phone, feature)),
  );
  const results = useQueries({
    queries: sources.map((source) => ({
      queryKey: ['search', pairingId, source.feature, source.label, query],
      queryFn: ({ signal }: { signal: AbortSignal }) => source.search(query, { pairingId, signal }),
      gcTime: 0,
    })),
  });

  const groups = [
    { label: 'Go to', options: searchCommands(PAGE_COMMANDS, query, pairingId) },
    ...sources.map(({ label }, index) => ({
      label,
      options: results[index]?.data?.slice(0, MAX_RESULTS_PER_SOURCE) ?? [],
    })),
    { label: 'Actions', options: searchCommands(ACTION_COMMANDS, query, pairingId) },
  ];
  return {
    groups: groups.filter((group) => group.options.length > 0),
    isSearching: results.some((result) => result.isPending),
    failedSourceLabels: sources
      .filter((_, index) => results[index]?.isError)
      .map(({ label }) => label),
  };
}
