import { getErrorText } from '@nearside/protocol';
import type {
  EndReason,
  FocusedNode,
  NodeRole,
  Notice,
  Refusal,
  Report,
} from '@nearside/protocol/features/a11y';

export const ROLE_NAMES: Record<NodeRole, string> = {
  text: 'text',
  heading: 'heading',
  button: 'button',
  checkbox: 'checkbox',
  switch: 'switch',
  radio: 'radio button',
  dropdown: 'drop-down list',
  slider: 'slider',
  progress: 'progress bar',
  image: 'image',
  field: 'text field',
  password: 'password field',
};

const NOTICE_TEXTS: Record<Notice, string> = {
  start_of_screen: 'Start of screen',
  end_of_screen: 'End of screen',
  no_heading: 'No more headings',
  cannot_scroll: 'Nothing more to scroll',
  no_action: 'That does nothing here',
  no_text_field: 'Move to a text field to type',
  input_dropped: 'The phone is still busy, so some keys were skipped',
  failed: getErrorText('internal'),
};

export const REFUSAL_TEXTS: Record<Refusal, string> = {
  permission_needed: 'Turn on Nearside in your phone’s accessibility settings',
  phone_locked: getErrorText('phone_locked'),
  screen_protected: `${getErrorText('screen_protected')}. Press F2 for the home screen`,
};

export const END_TEXTS: Record<EndReason, string> = {
  stopped_on_phone: 'Reading was stopped on the phone',
  replaced: 'Reading moved to another window or computer',
  disconnected: 'Reading stopped, because the phone is no longer available',
};

export const UNLABELED_TEXT = 'Unlabeled';
export const EMPTY_SCREEN_TEXT = 'This screen has nothing to read';

const graphemeSegmenter = new Intl.Segmenter();

function getMainState({ role, stateText, isChecked, percentage }: FocusedNode): string | null {
  if (stateText) return stateText;
  if (percentage !== null) return `${percentage}%`;
  if (isChecked === null) return null;
  if (role === 'switch') return isChecked ? 'on' : 'off';
  return isChecked ? 'checked' : 'not checked';
}

export function listStates(node: FocusedNode): string[] {
  const { passwordLength, errorText } = node;
  const states = [
    (node.value === '' || passwordLength === 0) && 'empty',
    passwordLength && `${passwordLength} ${passwordLength === 1 ? 'character' : 'characters'}`,
    getMainState(node),
    node.isSelected && 'selected',
    !node.isEnabled && 'disabled',
    errorText && `error: ${errorText}`,
  ];
  return states.filter((state) => typeof state === 'string');
}

function describeNode(node: FocusedNode): string {
  const roleName = node.role !== 'text' && ROLE_NAMES[node.role];
  return [node.label || UNLABELED_TEXT, roleName, node.value, ...listStates(node)]
    .filter(Boolean)
    .join(', ');
}

/** Speech engines are silent for white space. */
function describeText(text: string): string {
  if (text.trim() !== '') return text;
  return text.includes('\n') ? 'new line' : 'space';
}

/** Returns the text that was inserted, or else the text that was deleted. */
function describeEdit(previousValue: string, value: string): string {
  const [before, after] = [previousValue, value].map((text) =>
    Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment),
  ) as [string[], string[]];
  const shorterLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && before[prefixLength] === after[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  )
    suffixLength++;
  const getDifference = (graphemes: string[]) =>
    graphemes.slice(prefixLength, graphemes.length - suffixLength).join('');
  const insertedText = getDifference(after);
  if (insertedText) return describeText(insertedText);
  return value === '' ? 'empty' : `${describeText(getDifference(before))} deleted`;
}

function describeCaret(value: string, caretIndex: number): string {
  const grapheme = graphemeSegmenter.segment(value).containing(caretIndex);
  return grapheme ? describeText(grapheme.segment) : 'end of text';
}

/** Says only what differs, as screen readers do while the focus stays. */
function describeChange(previous: FocusedNode, node: FocusedNode): string {
  if (node.label !== previous.label || node.role !== previous.role) return describeNode(node);
  if (node.value !== null && previous.value !== null && node.value !== previous.value)
    return describeEdit(previous.value, node.value);
  if (node.value && node.caretIndex !== null && node.caretIndex !== previous.caretIndex)
    return describeCaret(node.value, node.caretIndex);
  return listStates(node).join(', ') || describeNode(node);
}

/** Returns the words for `report`. `previousNode` had the focus before it. */
export function getUtterance(report: Report, previousNode: FocusedNode | null): string {
  switch (report.type) {
    case 'focus': {
      const { node, screenTitle, isNewScreen } = report;
      const nodeText = node ? describeNode(node) : EMPTY_SCREEN_TEXT;
      const hasTitle = isNewScreen && screenTitle !== '' && screenTitle !== node?.label;
      return hasTitle ? `${screenTitle}. ${nodeText}` : nodeText;
    }
    case 'change':
      return previousNode ? describeChange(previousNode, report.node) : describeNode(report.node);
    case 'announcement':
      return report.text;
    case 'notice':
      return NOTICE_TEXTS[report.notice];
    case 'refusal':
      return REFUSAL_TEXTS[report.refusal];
    case 'end':
      return END_TEXTS[report.reason];
  }
}
