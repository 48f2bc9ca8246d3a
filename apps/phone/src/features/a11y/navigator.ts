import type { Scheduler } from '@nearside/link';
import type { Direction, Notice } from '@nearside/protocol/features/a11y';
import type { NodeAction, TreeNode } from '../../platform/node-trees';
import { findRevealedItem, findScrollContainer, listItemsBeyond, orderItems } from './cursor';
import { isInSubtree, type Item } from './focus-order';
import type { FocusTracker, ReaderServices } from './focus-tracker';
import { isPager } from './roles';

/** The time that an app gets to finish a scroll or to show the result of an action. */
const SETTLE_DELAY_MS = 250;
/** Ends a search in a feed that has no end. */
const MAX_SCROLL_COUNT = 5;

export const SCROLL_ACTIONS: Record<Direction, NodeAction> = {
  forward: 'scrollForward',
  backward: 'scrollBackward',
};

export function waitForApp(scheduler: Scheduler): Promise<void> {
  return new Promise((resolve) => scheduler.schedule(SETTLE_DELAY_MS, resolve));
}

/** Moves the focus of `tracker`, and scrolls where the next item is not on the screen yet. */
export function createNavigator({ nodeTrees, scheduler }: ReaderServices, tracker: FocusTracker) {
  async function focusItem(item: Item): Promise<void> {
    const { id, isFocusable, isFocused, isEditable } = item.node;
    tracker.setFocusedItem(item);
    await nodeTrees.performAction(id, 'showOnScreen');
    // A field takes the input focus only when the user types, so that passing it opens no keyboard.
    if (isFocusable && !isFocused && !isEditable) await nodeTrees.performAction(id, 'focus');
  }

  /** Resolves to the first item that the scroll revealed. */
  async function scrollContainer(container: TreeNode, direction: Direction) {
    const previousItems = tracker.getState().items;
    if (!(await nodeTrees.performAction(container.id, SCROLL_ACTIONS[direction]))) return undefined;
    await waitForApp(scheduler);
    await tracker.refresh();
    return findRevealedItem(previousItems, tracker.getState().items, container, direction);
  }

  /** Resolves to the next item that satisfies `isMatch`, or to where a long search was ended. */
  async function findNextItem(direction: Direction, isMatch: (item: Item) => boolean) {
    let origin = tracker.getState().focusedItem;
    for (let scrollCount = 0; origin && scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
      const match = listItemsBeyond(tracker.getState().items, origin, direction).find(isMatch);
      const container = findScrollContainer(origin, direction);
      // The rest of a list comes before whatever follows it. A pager turns only on request.
      if (!container || isPager(container) || (match && isInSubtree(match, container.id)))
        return match;
      origin = await scrollContainer(container, direction);
      if (!origin) return tracker.getState().items.find(({ node }) => node.id === match?.node.id);
      if (isMatch(origin)) return origin;
    }
    return origin;
  }

  return {
    /** Resolves to false when no item in `direction` satisfies `isMatch`. */
    async moveFocus(direction: Direction, isMatch: (item: Item) => boolean): Promise<boolean> {
      const item = await findNextItem(direction, isMatch);
      if (item) await focusItem(item);
      return item !== undefined;
    },

    /** Focuses the last visible item in `direction`. */
    async focusEdge(direction: Direction): Promise<void> {
      const item = orderItems(tracker.getState().items, direction).at(-1);
      if (item) await focusItem(item);
    },

    /** Scrolls the list around the focus, or else the first list of the screen. */
    async scrollPage(direction: Direction): Promise<Notice | null> {
      const { focusedItem, items } = tracker.getState();
      const container = [...(focusedItem ? [focusedItem] : []), ...items]
        .map((item) => findScrollContainer(item, direction))
        .find(Boolean);
      if (!container) return 'cannot_scroll';
      const item = (await scrollContainer(container, direction)) ?? tracker.getState().focusedItem;
      if (item) tracker.setFocusedItem(item);
      return null;
    },
  };
}
