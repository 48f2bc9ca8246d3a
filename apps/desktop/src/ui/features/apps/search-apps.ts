import type { App } from '@nearside/protocol/features/apps';

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Returns the apps whose label holds every word of `query`, those that start with it first. */
export function searchApps(apps: App[], query: string): App[] {
  const foldedQuery = foldText(query);
  const words = foldedQuery.split(/\s+/);
  const getRank = ({ label }: App) => (foldText(label).startsWith(foldedQuery) ? 0 : 1);
  return apps
    .filter(({ label }) => words.every((word) => foldText(label).includes(word)))
    .sort((first, second) => getRank(first) - getRank(second));
}
