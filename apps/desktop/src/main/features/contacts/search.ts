import { createTextMatcher, foldText } from '@nearside/design';

export interface Searchable {
  texts: string[];
  addresses: string[];
}

/** Returns a predicate that needs every word of `query` in a text, or its digits in an address. */
export function createMatcher(query: string): (candidate: Searchable) => boolean {
  const foldedQuery = foldText(query);
  const isTextMatch = createTextMatcher(query);
  // Stored addresses are in E.164 form, which has no trunk prefix.
  const digits = /\p{L}/u.test(foldedQuery)
    ? ''
    : foldedQuery.replace(/\D/g, '').replace(/^0+/, '');

  return ({ texts, addresses }) => {
    if (digits !== '' && addresses.some((address) => address.includes(digits))) return true;
    return isTextMatch(texts.join('\n'));
  };
}

export function hasWordStartingWith(text: string, query: string): boolean {
  return ` ${foldText(text)}`.includes(` ${foldText(query).trim()}`);
}
