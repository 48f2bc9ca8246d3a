import type { NodeRole } from '@nearside/protocol/features/a11y';
import type { TreeNode } from '../../platform/node-trees';

/** Support libraries, Compose and WebView all report the class name of the framework's widget. */
const CLASS_ROLES = new Map<string, NodeRole>([
  ['android.widget.Button', 'button'],
  ['android.widget.ImageButton', 'button'],
  ['android.widget.CheckBox', 'checkbox'],
  ['android.widget.Switch', 'switch'],
  ['android.widget.ToggleButton', 'switch'],
  ['android.widget.RadioButton', 'radio'],
  ['android.widget.Spinner', 'dropdown'],
  ['android.widget.SeekBar', 'slider'],
  ['android.widget.RatingBar', 'slider'],
  ['android.widget.ProgressBar', 'progress'],
]);

export function getRole(node: TreeNode): NodeRole {
  if (node.isPassword) return 'password';
  if (node.isEditable) return 'field';
  const classRole = CLASS_ROLES.get(node.className);
  if (classRole) return classRole;
  if (node.isCheckable) return 'checkbox';
  if (node.isHeading) return 'heading';
  if (node.isClickable) return 'button';
  return node.className === 'android.widget.ImageView' ? 'image' : 'text';
}

/** True for a node that Tab stops at. */
export function isControl(node: TreeNode): boolean {
  const isPressable = (node.isClickable || node.isLongClickable) && !isContainer(node);
  return isPressable || ['field', 'password', 'dropdown', 'slider'].includes(getRole(node));
}

/** True for a node whose children are read one by one, although it is focusable or clickable. */
export function isContainer(node: TreeNode): boolean {
  const hasRows = node.isCollection && node.children.length > 0 && getRole(node) !== 'dropdown';
  return hasRows || node.className === 'android.webkit.WebView';
}

export function isPager({ className }: TreeNode): boolean {
  return className.endsWith('.ViewPager');
}
