import { truncateCodePoints } from '@nearside/protocol';
import { MAX_NODE_TEXT_LENGTH, type FocusedNode } from '@nearside/protocol/features/a11y';
import { clamp } from '@nearside/protocol/features/control';
import type { TreeNode } from '../../platform/node-trees';
import { getRole } from './roles';

export function limitText(text: string): string {
  return truncateCodePoints(text, MAX_NODE_TEXT_LENGTH);
}

/** Never returns the content of a field. */
function getOwnLabel(node: TreeNode): string {
  const candidates =
    node.isEditable || node.isPassword
      ? [node.labelText, node.hintText, node.contentDescription]
      : [node.contentDescription, node.text, node.labelText, node.hintText];
  return candidates.map((text) => text.trim()).find(Boolean) ?? '';
}

function getLabel(node: TreeNode, mergedNodes: TreeNode[]): string {
  const isComplete = node.isPassword || node.contentDescription.trim() !== '';
  const labels = [node, ...(isComplete ? [] : mergedNodes)].map(getOwnLabel).filter(Boolean);
  return [...new Set(labels)].join(', ');
}

function getPercentage({ range }: TreeNode): number | null {
  if (!range || range.max <= range.min) return null;
  return clamp(Math.round((100 * (range.current - range.min)) / (range.max - range.min)), 0, 100);
}

/** Builds all that is sent about `node`. `mergedNodes` are its descendants that are read with it. */
export function describeNode(node: TreeNode, mergedNodes: TreeNode[]): FocusedNode {
  // A settings row is clickable, and the switch inside it only shows the state.
  const stateNode = [node, ...mergedNodes].find(({ isCheckable }) => isCheckable) ?? node;
  const role = getRole(node.isEditable || node.isPassword ? node : stateNode);
  const value = role === 'field' ? limitText(node.text) : null;
  return {
    role,
    label: limitText(getLabel(node, mergedNodes)),
    value,
    caretIndex: value === null || node.caretIndex < 0 ? null : node.caretIndex,
    passwordLength: role === 'password' ? node.text.length : null,
    stateText: limitText(stateNode.stateDescription) || null,
    errorText: limitText(node.errorText) || null,
    isChecked: stateNode.isCheckable ? stateNode.isChecked : null,
    percentage: getPercentage(node),
    isSelected: node.isSelected,
    isEnabled: node.isEnabled,
  };
}
