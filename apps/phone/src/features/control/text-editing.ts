import type { KeyPress } from '@nearside/protocol/features/control';
import type { TextField } from '../../platform/accessibility';

/** Combining marks, variation selectors, skin tones and emoji tags. */
const EXTENDER = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** One user-perceived character. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = new RegExp(`${FLAG}|[^](?:${EXTENDER}|\\u200D[^])*`, 'gu');

function getPreviousBoundary(text: string, index: number): number {
  return index - (text.slice(0, index).match(GRAPHEME_PATTERN)?.at(-1)?.length ?? 0);
}

function getNextBoundary(text: string, index: number): number {
  return index + (text.slice(index).match(GRAPHEME_PATTERN)?.[0].length ?? 0);
}

function getSelectedRange({
  selectionStart,
  selectionEnd,
}: TextField): [start: number, end: number] {
  return [Math.min(selectionStart, selectionEnd), Math.max(selectionStart, selectionEnd)];
}

function replaceRange(field: TextField, [start, end]: [number, number], text: string): TextField {
  const caret = start + text.length;
  return {
    ...field,
    text: field.text.slice(0, start) + text + field.text.slice(end),
    selectionStart: caret,
    selectionEnd: caret,
  };
}

export function insertText(field: TextField, text: string): TextField {
  return replaceRange(field, getSelectedRange(field), text);
}

/** Returns the field after `keyPress`, or null for a key that does not edit or move the caret. */
export function applyKey(
  field: TextField,
  { key, hasShift, hasControl }: KeyPress,
): TextField | null {
  const { text, selectionStart: anchor, selectionEnd: caret } = field;
  const [start, end] = getSelectedRange(field);
  const hasSelection = start < end;
  const isCollapsing = hasSelection && !hasShift;
  const moveCaret = (index: number) => ({
    ...field,
    selectionStart: hasShift ? anchor : index,
    selectionEnd: index,
  });

  switch (key) {
    case 'Backspace':
      return replaceRange(
        field,
        [hasSelection ? start : getPreviousBoundary(text, start), end],
        '',
      );
    case 'Delete':
      return replaceRange(field, [start, hasSelection ? end : getNextBoundary(text, end)], '');
    case 'ArrowLeft':
      return moveCaret(isCollapsing ? start : getPreviousBoundary(text, caret));
    case 'ArrowRight':
      return moveCaret(isCollapsing ? end : getNextBoundary(text, caret));
    case 'Home':
      return moveCaret(0);
    case 'End':
      return moveCaret(text.length);
    case 'Enter':
      return field.isMultiline ? insertText(field, '\n') : null;
    case 'a':
      return hasControl ? { ...field, selectionStart: 0, selectionEnd: text.length } : null;
    default:
      return null;
  }
}
