import { createNode } from '@nearside/dev/stand-ins/phone/node-trees/widget-nodes';
import { MAX_NODE_TEXT_LENGTH } from '@nearside/protocol/features/a11y';
import { describe, expect, it } from 'vitest';
import type { TreeNode } from '@nearside/phone/src/platform/node-trees';
import { findSuccessor } from '@nearside/phone/src/features/a11y/cursor';
import { listItems } from '@nearside/phone/src/features/a11y/focus-order';

const createText = (id: number, text: string, fields = {}) => createNode(id, { text, ...fields });
const listScreenItems = (...children: TreeNode[]) => listItems(createNode(0, { children }));
const listLabels = (...children: TreeNode[]) =>
  listScreenItems(...children).map(({ description }) => description.label);
const describeFirst = (node: TreeNode) => listScreenItems(node)[0]?.description;

describe('focus order', () => {
  it('is depth first, without layouts and decorative images', () => {
    const image = createNode(3, { className: 'android.widget.ImageView' });
    const layout = createNode(1, { children: [createText(2, 'A'), image] });

    expect(listLabels(layout, createText(4, 'B'))).toEqual(['A', 'B']);
  });

  it('reads a row as one item, and a button inside it as another', () => {
    const button = createText(4, 'Archive', { isClickable: true });
    const children = [createText(2, 'Maya'), createText(3, 'Lunch?'), button];

    expect(listLabels(createNode(1, { isClickable: true, children }))).toEqual([
      'Maya, Lunch?',
      'Archive',
    ]);
  });

  it('reads the rows of a clickable list one by one', () => {
    const children = [createText(2, 'A'), createText(3, 'B')];
    const list = createNode(1, { isCollection: true, isClickable: true, children });

    expect(listLabels(list)).toEqual(['A', 'B']);
  });

  it('keeps a button without a label', () => {
    expect(describeFirst(createNode(1, { isClickable: true }))).toMatchObject({ role: 'button' });
  });

  it('skips a clickable layout that only wraps a control', () => {
    const children = [createText(2, 'Send', { isClickable: true })];

    expect(listLabels(createNode(1, { isClickable: true, children }))).toEqual(['Send']);
  });

  it('follows traversalBefore', () => {
    const moved = createText(3, 'C', { traversalBeforeId: 1 });

    expect(listLabels(createText(1, 'A'), createText(2, 'B'), moved)).toEqual(['C', 'A', 'B']);
  });

  it('follows traversalAfter with the whole subtree', () => {
    const children = [createText(2, 'A'), createText(3, 'B')];
    const moved = createNode(1, { traversalAfterId: 4, children });

    expect(listLabels(moved, createText(4, 'C'))).toEqual(['C', 'A', 'B']);
  });

  it('loses no item to a cycle of traversal hints', () => {
    const first = createText(1, 'A', { traversalAfterId: 2 });
    const second = createText(2, 'B', { traversalAfterId: 1 });

    expect(listLabels(first, second).sort()).toEqual(['A', 'B']);
  });

  it('gives the focus of a deleted item to the item after it', () => {
    const [first, second, third] = [createText(1, 'A'), createText(2, 'B'), createText(3, 'C')];
    const before = listScreenItems(first, second, third);

    expect(findSuccessor(before, before[1]!, listScreenItems(first, third))?.node).toBe(third);
  });
});

describe('node description', () => {
  it('prefers the content description to the text', () => {
    expect(listLabels(createText(1, '3', { contentDescription: '3 unread' }))).toEqual([
      '3 unread',
    ]);
  });

  it('gives a row the role and state of its switch', () => {
    const thumb = { className: 'android.widget.Switch', isCheckable: true, isChecked: true };
    const children = [createText(2, 'Wi-Fi'), createNode(3, thumb)];

    expect(describeFirst(createNode(1, { isClickable: true, children }))).toMatchObject({
      role: 'switch',
      label: 'Wi-Fi',
      isChecked: true,
    });
  });

  it('reports the position of a slider as a percentage', () => {
    const range = { min: 1, max: 5, current: 2 };

    expect(
      describeFirst(createNode(1, { className: 'android.widget.SeekBar', range })),
    ).toMatchObject({ role: 'slider', percentage: 25 });
  });

  it('omits a password that an app exposes in its text or children', () => {
    const children = [createText(2, 'hunter2', { isFocusable: true })];
    const field = createText(1, 'hunter2', { isPassword: true, isEditable: true, children });
    const descriptions = listScreenItems(field).map(({ description }) => description);

    expect(descriptions).toMatchObject([{ role: 'password', passwordLength: 7 }]);
    expect(JSON.stringify(descriptions)).not.toContain('hunter2');
  });

  it('cuts a long text at a whole code point', () => {
    expect(listLabels(createText(1, '😀'.repeat(MAX_NODE_TEXT_LENGTH + 1)))).toEqual([
      '😀'.repeat(MAX_NODE_TEXT_LENGTH),
    ]);
  });
});
