import type { Unsubscribe } from '@nearside/link';

/** A visible `AccessibilityNodeInfo`. An absent text is the empty string. */
export interface TreeNode {
  /** Stable while the view stays on the screen. A list can reuse a view for another row. */
  id: number;
  className: string;
  /** For a password field, one mask character for each code unit. */
  text: string;
  contentDescription: string;
  hintText: string;
  /** The text of the node that labels this one. */
  labelText: string;
  stateDescription: string;
  errorText: string;
  /** Negative without a caret. */
  caretIndex: number;
  range: { min: number; max: number; current: number } | null;
  /** Ids of the nodes that the app wants read after and before this one, respectively. */
  traversalBeforeId: number | null;
  traversalAfterId: number | null;
  isHeading: boolean;
  isPassword: boolean;
  isEditable: boolean;
  isCheckable: boolean;
  isChecked: boolean;
  isSelected: boolean;
  isEnabled: boolean;
  isClickable: boolean;
  isLongClickable: boolean;
  /** By a keyboard or by a screen reader. */
  isFocusable: boolean;
  /** Has the input focus. */
  isFocused: boolean;
  /** True for a list, a grid and any other container that scrolls. */
  isCollection: boolean;
  canScrollForward: boolean;
  canScrollBackward: boolean;
  children: TreeNode[];
}

export interface NodeTree {
  windowId: number;
  title: string;
  root: TreeNode;
}

/** On a slider, the scroll actions change the value by one step. */
export type NodeAction =
  'click' | 'longClick' | 'focus' | 'showOnScreen' | 'scrollForward' | 'scrollBackward';

/** The content of other apps, through the accessibility service. It must not be logged or stored. */
export interface NodeTrees {
  /** Reads the focused window. Null while the service is off, and briefly between two windows. */
  readTree(): Promise<NodeTree | null>;
  /** Resolves to false when the node of the latest tree is gone or refuses `action`. */
  performAction(nodeId: number, action: NodeAction): Promise<boolean>;
  /** Reports that a tree may have changed. Nodes stay in memory only while a listener exists. */
  onChange(listener: () => void): Unsubscribe;
  /** Reports toasts, and texts that an app asks screen readers to speak. */
  onAnnouncement(listener: (text: string) => void): Unsubscribe;
}
