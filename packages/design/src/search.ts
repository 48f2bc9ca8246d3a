/** Removes case, accents and character width, so that "jose" finds "José". */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns a predicate that accepts a text with every word of `query`, in any order. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return (text) => {
    const foldedText = foldText(text);
    return words.every((word) => foldedText.includes(word));
  };
}
