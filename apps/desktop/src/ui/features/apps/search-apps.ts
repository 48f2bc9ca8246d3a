import { createTextMatcher, foldText } from '@nearside/design';
import type { App } from '@nearside/protocol/features/apps';

/** Returns the apps whose label holds every word of `query`, those that start with it first. */
export function searchApps(apps: App[], query: string): App[] {
  const isMatch = createTextMatcher(query);
  const prefix = foldText(query).trim();
  const getRank = ({ label }: App) => (foldText(label).startsWith(prefix) ? 0 : 1);
  return apps
    .filter(({ label }) => isMatch(label))
    .sort((first, second) => getRank(first) - getRank(second));
}
