import type { Command, Direction, Notice } from '@nearside/protocol/features/a11y';
import type { KeyPress, NavigationAction } from '@nearside/protocol/features/control';
import type { NodeAction, TreeNode } from '../../platform/node-trees';
import { getNavigationRefusal } from '../control/input-guard';
import { createKeyboard, type Keyboard } from '../control/keyboard';
import type { Item } from './focus-order';
import type { FocusTracker, ReaderServices } from './focus-tracker';
import { createNavigator, SCROLL_ACTIONS, waitForApp } from './navigator';
import { isControl } from './roles';

/** Resolves to a notice when the command had no effect. */
type Outcome = Promise<Notice | null>;

const EDGE_NOTICES: Record<Direction, Notice> = {
  forward: 'end_of_screen',
  backward: 'start_of_screen',
};

/** Returns the function that runs one command on the latest state of `tracker`. */
export function createCommandRunner(services: ReaderServices, tracker: FocusTracker) {
  const { accessibility, nodeTrees, scheduler } = services;
  const navigator = createNavigator(services, tracker);
  /** A keyboard remembers a typed password, so each field gets its own. */
  let editor: { nodeId: number; keyboard: Keyboard } | null = null;

  async function refreshAfterAction(): Promise<void> {
    await waitForApp(scheduler);
    await tracker.refresh();
  }

  async function performAction(node: TreeNode, action: NodeAction): Outcome {
    if (!node.isEnabled || !(await nodeTrees.performAction(node.id, action))) return 'no_action';
    await refreshAfterAction();
    return null;
  }

  async function move(
    direction: Direction,
    isMatch: (item: Item) => boolean = () => true,
  ): Outcome {
    return (await navigator.moveFocus(direction, isMatch)) ? null : EDGE_NOTICES[direction];
  }

  /** Types only once `node` has the input focus, so that text never reaches another field. */
  async function editField(
    node: TreeNode,
    edit: (keyboard: Keyboard) => Promise<boolean>,
  ): Outcome {
    if (!node.isFocused) await performAction(node, 'focus');
    const focusedNode = tracker.getState().focusedItem?.node;
    if (focusedNode?.id !== node.id || !focusedNode.isFocused) return 'no_action';
    if (editor?.nodeId !== node.id)
      editor = { nodeId: node.id, keyboard: createKeyboard(accessibility) };
    return (await edit(editor.keyboard)) ? null : 'no_action';
  }

  async function pressKey({ node, description }: Item, keyPress: KeyPress): Outcome {
    const { key, hasShift } = keyPress;
    if (key === 'Tab')
      return move(hasShift ? 'backward' : 'forward', (item) => isControl(item.node));
    if (key === 'ArrowDown') return move('forward');
    if (key === 'ArrowUp') return move('backward');
    // The first Enter in a field only activates it, as a tap does.
    if (node.isEditable && key === 'Enter' && !node.isFocused)
      return (await performAction(node, 'click')) ?? repeatFocus();
    if (node.isEditable) return editField(node, (keyboard) => keyboard.pressKey(keyPress, null));

    switch (key) {
      case 'Enter':
        return performAction(node, hasShift ? 'longClick' : 'click');
      case 'ArrowLeft':
      case 'ArrowRight': {
        const direction = key === 'ArrowRight' ? 'forward' : 'backward';
        return description.role === 'slider'
          ? performAction(node, SCROLL_ACTIONS[direction])
          : move(direction);
      }
      case 'Home':
      case 'End':
        await navigator.focusEdge(key === 'End' ? 'forward' : 'backward');
        return null;
      default:
        return 'no_text_field';
    }
  }

  async function typeText({ node, description }: Item, text: string): Outcome {
    if (node.isEditable) return editField(node, (keyboard) => keyboard.typeText(text, null));
    // Space only toggles: in a sentence typed by mistake, it must not press a button.
    const isToggle = text === ' ' && description.isChecked !== null;
    return isToggle ? performAction(node, 'click') : 'no_text_field';
  }

  async function navigate(action: NavigationAction): Outcome {
    if (getNavigationRefusal(await accessibility.getDisplayState())) return repeatFocus();
    if (!(await accessibility.navigate(action))) return 'no_action';
    await refreshAfterAction();
    return null;
  }

  function repeatFocus(): null {
    tracker.resetReports();
    return null;
  }

  return async function runCommand(command: Command): Outcome {
    if (command.type === 'navigate') return navigate(command.action);
    // A locked or protected screen has no focused item.
    const { focusedItem } = tracker.getState();
    if (!focusedItem) return repeatFocus();
    switch (command.type) {
      case 'key':
        return pressKey(focusedItem, command);
      case 'text':
        return typeText(focusedItem, command.text);
      case 'heading':
        return (await navigator.moveFocus(command.direction, ({ node }) => node.isHeading))
          ? null
          : 'no_heading';
      case 'scroll':
        return navigator.scrollPage(command.direction);
      case 'repeat':
        return repeatFocus();
    }
  };
}
