import type { FocusedNode } from '@nearside/protocol/features/a11y';
import { expect, it } from 'vitest';
import { getUtterance } from './utterances';

function createNode(fields: Partial<FocusedNode>): FocusedNode {
  return {
    role: 'field',
    label: 'Name',
    value: null,
    caretIndex: null,
    passwordLength: null,
    stateText: null,
    errorText: null,
    isChecked: null,
    percentage: null,
    isSelected: false,
    isEnabled: true,
    ...fields,
  };
}

it.each<[Partial<FocusedNode>, string]>([
  [{ role: 'text' }, 'Name'],
  [{ role: 'button', label: '', isEnabled: false }, 'Unlabeled, button, disabled'],
  [{ role: 'checkbox', isChecked: false }, 'Name, checkbox, not checked'],
  [{ role: 'switch', isChecked: true, stateText: 'Always' }, 'Name, switch, Always'],
  [{ role: 'slider', percentage: 0 }, 'Name, slider, 0%'],
  [{ value: '', errorText: 'Required' }, 'Name, text field, empty, error: Required'],
  [{ role: 'password', passwordLength: 4 }, 'Name, password field, 4 characters'],
])('speaks the focus on %o as "%s"', (fields, expected) => {
  const node = createNode(fields);

  expect(getUtterance({ type: 'focus', screenTitle: 'Form', isNewScreen: false, node }, null)).toBe(
    expected,
  );
});

it('speaks the title of a new screen before its focus', () => {
  const node = createNode({ role: 'button' });

  expect(getUtterance({ type: 'focus', screenTitle: 'Form', isNewScreen: true, node }, null)).toBe(
    'Form. Name, button',
  );
});

it.each<[Partial<FocusedNode>, Partial<FocusedNode>, string]>([
  [{ isChecked: false }, { isChecked: true }, 'checked'],
  [{ value: 'Ma' }, { value: 'Maya' }, 'ya'],
  [{ value: 'a' }, { value: 'a ' }, 'space'],
  [{ value: 'a👍🏽b' }, { value: 'ab' }, '👍🏽 deleted'],
  [{ value: 'abc' }, { value: '' }, 'empty'],
  [{ value: 'abc', caretIndex: 2 }, { value: 'abc', caretIndex: 1 }, 'b'],
  [{ value: 'abc', caretIndex: 2 }, { value: 'abc', caretIndex: 3 }, 'end of text'],
])('speaks the change from %o to %o as "%s"', (before, after, expected) => {
  expect(getUtterance({ type: 'change', node: createNode(after) }, createNode(before))).toBe(
    expected,
  );
});
