import { expect, test } from 'vitest';
import { createTextMatcher } from './search';

test.each([
  ['ignores case and accents', 'JOSE', 'José'],
  ['ignores spacing and word order', '  cite   velo ', 'Vélo Cité'],
  ['ignores character width', 'ﾒﾓ', 'メモ帳'],
  ['accepts any text for an empty query', '', 'Bank'],
])('The matcher %s', (_title, query, text) => {
  expect(createTextMatcher(query)(text)).toBe(true);
});

test('The matcher rejects a text that lacks one word of the query', () => {
  expect(createTextMatcher('home bank')('Bank')).toBe(false);
});
