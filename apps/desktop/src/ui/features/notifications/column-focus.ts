export const COLUMN_ID = 'notifications-column';

const listCards = () => [...document.querySelectorAll<HTMLElement>(`#${COLUMN_ID} article`)];

/** Focuses the first notification, or the column when it has none. */
export function focusColumn(): void {
  (listCards()[0] ?? document.getElementById(COLUMN_ID))?.focus();
}

/** Focuses the notification `offset` positions from `card`, if there is one. */
export function focusAdjacentCard(card: HTMLElement, offset: 1 | -1): boolean {
  const cards = listCards();
  const adjacentCard = cards[cards.indexOf(card) + offset];
  adjacentCard?.focus();
  return adjacentCard !== undefined;
}

/** Keeps the focus in the column when `card`, which holds it, is about to be removed. */
export function moveFocusFromCard(card: HTMLElement): void {
  if (!card.contains(document.activeElement)) return;
  if (focusAdjacentCard(card, 1) || focusAdjacentCard(card, -1)) return;
  document.getElementById(COLUMN_ID)?.focus();
}
