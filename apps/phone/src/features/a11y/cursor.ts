import type { Direction } from '@nearside/protocol/features/a11y';
import type { TreeNode } from '../../platform/node-trees';
import { isInSubtree, type Item } from './focus-order';

/** Also compares labels, because a list reuses the view of a row for another row. */
function isSameItem(first: Item, second: Item): boolean {
  return first.node.id === second.node.id && first.description.label === second.description.label;
}

export function orderItems(items: Item[], direction: Direction): Item[] {
  return direction === 'forward' ? items : [...items].reverse();
}

export function listItemsBeyond(items: Item[], item: Item, direction: Direction): Item[] {
  const ordered = orderItems(items, direction);
  return ordered.slice(ordered.indexOf(item) + 1);
}

export function findScrollContainer(item: Item, direction: Direction): TreeNode | undefined {
  return item.ancestors.find((ancestor) =>
    direction === 'forward' ? ancestor.canScrollForward : ancestor.canScrollBackward,
  );
}

/** Returns the first item of `container` in `direction` that its scroll revealed. */
export function findRevealedItem(
  previousItems: Item[],
  items: Item[],
  container: TreeNode,
  direction: Direction,
): Item | undefined {
  return orderItems(items, direction).find(
    (item) =>
      isInSubtree(item, container.id) && !previousItems.some((other) => isSameItem(item, other)),
  );
}

/** Returns the item that keeps or inherits the focus of `focusedItem` after the screen changed. */
export function findSuccessor(
  previousItems: Item[],
  focusedItem: Item,
  items: Item[],
): Item | undefined {
  const sameItem = items.find(({ node }) => node.id === focusedItem.node.id);
  if (sameItem) return sameItem;
  for (const predecessor of listItemsBeyond(previousItems, focusedItem, 'backward')) {
    const index = items.findIndex((item) => isSameItem(item, predecessor));
    if (index >= 0) return items[index + 1] ?? items[index];
  }
  return items[0];
}

/** Returns the first focus of a screen: where the user left it, its active field, or its start. */
export function findInitialItem(items: Item[], rememberedItem: Item | undefined): Item | undefined {
  return (
    items.find(({ description }) => description.label === rememberedItem?.description.label) ??
    items.find(({ node }) => node.isEditable && node.isFocused) ??
    items[0]
  );
}
