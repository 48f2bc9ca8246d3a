import type { Key } from '@nearside/protocol/features/control';
import { expect, test } from 'vitest';
import type { Accessibility, TextField } from '../../platform/accessibility';
import { createKeyboard } from './keyboard';

/** A field on a phone without an input connection. */
function createField(text: string, options: Partial<TextField> = {}) {
  const field = {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
    isPassword: false,
    isMultiline: false,
    ...options,
  };
  const updateField = async (change: Partial<TextField>) => Boolean(Object.assign(field, change));
  const accessibility: Partial<Accessibility> = {
    commitText: async () => false,
    sendKey: async () => false,
    getTextField: async () => ({
      ...field,
      text: field.isPassword ? '•'.repeat(field.text.length) : field.text,
    }),
    setText: (_packageName, nextText) => updateField({ text: nextText }),
    setSelection: (_packageName, selectionStart, selectionEnd) =>
      updateField({ selectionStart, selectionEnd }),
  };
  const keyboard = createKeyboard(accessibility as Accessibility);
  return {
    field,
    typeText: (typedText: string) => keyboard.typeText(typedText, null),
    pressKey: (key: Key, modifiers = {}) =>
      keyboard.pressKey({ key, hasShift: false, hasControl: false, ...modifiers }, null),
  };
}

test('inserts text at the caret', async () => {
  const { field, typeText, pressKey } = createField('ac');

  await pressKey('ArrowLeft');
  await typeText('b');

  expect(field).toMatchObject({ text: 'abc', selectionEnd: 2 });
});

test('replaces a selection made with Shift', async () => {
  const { field, typeText, pressKey } = createField('cat');

  await pressKey('ArrowLeft', { hasShift: true });
  await typeText('r');

  expect(field.text).toBe('car');
});

test('clears the field with Control+A and Delete', async () => {
  const { field, pressKey } = createField('draft');

  await pressKey('a', { hasControl: true });
  await pressKey('Delete');

  expect(field.text).toBe('');
});

test.each(['😀', '👍🏽', '👩‍👩‍👧', '🇳🇴', 'e\u0301'])('Backspace removes all of %s', async (character) => {
  const { field, pressKey } = createField(`a${character}`);

  await pressKey('Backspace');

  expect(field.text).toBe('a');
});

test('Enter adds a line in a multiline field', async () => {
  const { field, pressKey } = createField('a', { isMultiline: true });

  await pressKey('Enter');

  expect(field.text).toBe('a\n');
});

test('types a password without writing its mask back', async () => {
  const { field, typeText } = createField('', { isPassword: true });

  for (const character of 'p4ß') await typeText(character);

  expect(field.text).toBe('p4ß');
});

test('replaces a password that was typed on the phone', async () => {
  const { field, typeText } = createField('old', { isPassword: true });

  await typeText('n');

  expect(field.text).toBe('n');
});
