import { expect, test } from 'vitest';
import { searchApps } from './search-apps';

const APPS = ['Home Bank', 'Bank', 'Vélo Cité', 'メモ帳'].map((label, index) => ({
  label,
  packageName: `org.example.app${index}`,
}));

test.each([
  ['ignores case, accents and spaces', '  CITE   velo ', ['Vélo Cité']],
  ['matches any script', 'ﾒﾓ', ['メモ帳']],
  ['lists labels that start with the query first', 'bank', ['Bank', 'Home Bank']],
])('%s', (_title, query, expectedLabels) => {
  expect(searchApps(APPS, query).map(({ label }) => label)).toEqual(expectedLabels);
});
