import { describe, expect, it } from 'vitest';
import { createNotificationView, getAlertText, hasNewContent } from './content';

const createItem = (fields = {}) => ({
  appLabel: 'Chatter',
  title: 'Maya',
  text: '',
  lines: [],
  ...fields,
});
const createLine = (sender, text, sentAt) => ({ sender, text, sentAt });
const FIRST_LINE = createLine('Maya', 'Hello', 1);

describe('hasNewContent', () => {
  const isNewAfter = (line) =>
    hasNewContent(createItem({ lines: [FIRST_LINE, line] }), createItem({ lines: [FIRST_LINE] }));

  it('is true for a second message with the same words', () => {
    expect(isNewAfter(createLine('Maya', 'Hello', 2))).toBe(true);
  });

  it('is false for the user’s own reply', () => {
    expect(isNewAfter(createLine(null, 'Hi', 2))).toBe(false);
  });

  it('is false when the sender deletes the latest message', () => {
    const previous = createItem({ lines: [FIRST_LINE, createLine('Maya', 'Oops', 2)] });

    expect(hasNewContent(createItem({ lines: [FIRST_LINE] }), previous)).toBe(false);
  });
});

describe('the one-time code', () => {
  const findCode = (fields) => createNotificationView(createItem(fields)).oneTimeCode;

  it('is found when only the title names it', () => {
    expect(findCode({ title: 'Verification code', text: '482913' })).toBe('482913');
  });

  it('comes from the latest message of a conversation', () => {
    const lines = [createLine('Bank', 'Code 111222', 1), createLine('Bank', 'Code 333444', 2)];

    expect(findCode({ lines })).toBe('333444');
  });

  it('is never the short code that sent a redacted message', () => {
    const lines = [createLine('72975', 'Verification content hidden', 1)];

    expect(findCode({ title: '72975', lines })).toBeNull();
  });
});

it('names the sender in the alert of a group conversation', () => {
  expect(getAlertText(createItem({ title: 'Ferry', lines: [FIRST_LINE] }))).toEqual({
    title: 'Ferry · Chatter',
    body: 'Maya: Hello',
  });
});
