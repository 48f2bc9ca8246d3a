import type { FocusedNode } from '@nearside/protocol/features/a11y';
import type { TreeNode } from '../../platform/node-trees';
import { describeNode } from './node-description';
import { getRole, isContainer, isControl } from './roles';

interface Entry {
  node: TreeNode;
  /** Nearest first. */
  ancestors: TreeNode[];
}

/** A node that the focus can stop at. */
export interface Item extends Entry {
  description: FocusedNode;
}

function listEntries(node: TreeNode, ancestors: TreeNode[] = []): Entry[] {
  // The children of a password field can hold its characters.
  const children = node.isPassword ? [] : node.children;
  return [
    { node, ancestors },
    ...children.flatMap((child) => listEntries(child, [node, ...ancestors])),
  ];
}

export function isInSubtree({ node, ancestors }: Entry, rootId: number): boolean {
  return node.id === rootId || ancestors.some(({ id }) => id === rootId);
}

/** Moves the subtree of `node` next to its traversal target, unless the target is absent. */
function applyTraversalHint(entries: Entry[], node: TreeNode): Entry[] {
  const targetId = node.traversalBeforeId ?? node.traversalAfterId;
  if (targetId === null) return entries;
  const others = entries.filter((entry) => !isInSubtree(entry, node.id));
  const isTarget = (entry: Entry) => isInSubtree(entry, targetId);
  if (!others.some(isTarget)) return entries;
  const index =
    node.traversalBeforeId === null
      ? others.findLastIndex(isTarget) + 1
      : others.findIndex(isTarget);
  const subtree = entries.filter((entry) => isInSubtree(entry, node.id));
  return [...others.slice(0, index), ...subtree, ...others.slice(index)];
}

/** True for a node that is read together with its passive descendants. */
function isGroup(node: TreeNode): boolean {
  return isControl(node) || (node.isFocusable && !isContainer(node));
}

/** Returns the group that `entry` is read with, if any. */
function findGroup({ node, ancestors }: Entry): TreeNode | undefined {
  if (isGroup(node) || isContainer(node)) return undefined;
  const boundary = ancestors.find((ancestor) => isGroup(ancestor) || isContainer(ancestor));
  return boundary && isGroup(boundary) ? boundary : undefined;
}

function hasControlInside({ children }: TreeNode): boolean {
  return children.some((child) => isControl(child) || hasControlInside(child));
}

function isWorthReading({ node, description }: Item): boolean {
  if (isContainer(node)) return false;
  const hasState = node.isCheckable || getRole(node) === 'progress';
  // An unlabeled control is still offered, unless it only wraps other controls.
  const isUnlabeledControl = isControl(node) && (node.isEditable || !hasControlInside(node));
  return description.label !== '' || hasState || isUnlabeledControl || node.isPassword;
}

/** Lists the stops of a screen reader: depth first, then corrected by the app's traversal hints. */
export function listItems(root: TreeNode): Item[] {
  const depthFirst = listEntries(root);
  const entries = depthFirst.reduce(
    (ordered, { node }) => applyTraversalHint(ordered, node),
    depthFirst,
  );
  const mergedNodes = new Map<TreeNode, TreeNode[]>();
  const candidates: Entry[] = [];
  for (const entry of entries) {
    const group = findGroup(entry);
    if (group) mergedNodes.set(group, [...(mergedNodes.get(group) ?? []), entry.node]);
    else candidates.push(entry);
  }
  return candidates
    .map((entry) => ({
      ...entry,
      description: describeNode(entry.node, mergedNodes.get(entry.node) ?? []),
    }))
    .filter(isWorthReading);
}
