export const COLUMN_ID = 'notifications-column';

const listCards = () => [...document.querySelectorAll<HTMLElement>(`#${COLUMN_ID} article`)];

/** Focuses the first notification, or the column when it has none. */
export function focusColumn(): void {
  (listCards()[0] ?? document.getElementById(COLUMN_ID))?.focus();
}

/** Returns the notification `offset` positions from `card`, if there is one. */
export function findAdjacentCard(card: HTMLElement, offset: 1 | -1): HTMLElement | undefined {
  const cards = listCards();
  return cards[cards.indexOf(card) + offset];
}

/** Keeps the focus in the column when `card`, which holds it, is about to be removed. */
export function moveFocusFromCard(card: HTMLElement): void {
  if (!card.contains(document.activeElement)) return;
  const nextCard = findAdjacentCard(card, 1) ?? findAdjacentCard(card, -1);
  // The same commit can move or remove `nextCard`, and either would drop the focus.
  queueMicrotask(() => (nextCard?.isConnected ? nextCard.focus() : focusColumn()));
}
