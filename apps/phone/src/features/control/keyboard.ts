import type { KeyPress } from '@nearside/protocol/features/control';
import type { Accessibility, TextField } from '../../platform/accessibility';
import { applyKey, insertText } from './text-editing';

export type Keyboard = ReturnType<typeof createKeyboard>;

/**
 * Types through the input connection where Android has one, and otherwise rewrites the field. Each
 * method resolves to false when no field takes the input. `packageName` names an app whose window
 * lacks the focus, and is null for the focused window.
 */
export function createKeyboard(accessibility: Accessibility) {
  /** Android reports a password only as mask characters, which must never be written back. */
  let typedPassword = '';

  async function readField(packageName: string | null): Promise<TextField | null> {
    const field = await accessibility.getTextField(packageName);
    if (!field?.isPassword || field.text.length !== typedPassword.length) typedPassword = '';
    if (!field?.isPassword) return field;
    // Text that was not typed here is unknown, so the next edit replaces it.
    return typedPassword
      ? { ...field, text: typedPassword }
      : { ...field, text: '', selectionStart: 0, selectionEnd: 0 };
  }

  async function writeField(
    packageName: string | null,
    previous: TextField,
    next: TextField,
  ): Promise<boolean> {
    if (next.text !== previous.text && !(await accessibility.setText(packageName, next.text)))
      return false;
    if (next.isPassword) typedPassword = next.text;
    // Android also reports false when the selection is already the requested one.
    await accessibility.setSelection(packageName, next.selectionStart, next.selectionEnd);
    return true;
  }

  return {
    async typeText(text: string, packageName: string | null): Promise<boolean> {
      if (packageName === null && (await accessibility.commitText(text))) return true;
      const field = await readField(packageName);
      return field !== null && writeField(packageName, field, insertText(field, text));
    },

    async pressKey(keyPress: KeyPress, packageName: string | null): Promise<boolean> {
      if (packageName === null && (await accessibility.sendKey(keyPress))) return true;
      const field = await readField(packageName);
      if (!field) return false;
      const nextField = applyKey(field, keyPress);
      if (nextField) return writeField(packageName, field, nextField);
      return keyPress.key === 'Enter' && accessibility.submitTextField(packageName);
    },
  };
}
