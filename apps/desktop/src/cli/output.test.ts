import { expect, test } from 'vitest';
import { formatJson, formatLine } from './output';

test.each([
  ['\u001b[31mred\u001b[0m', 'red'],
  ['\u001b]0;title\u0007text', 'text'],
  ['a\rb\u0008c', 'abc'],
  ['first\nsecond', 'first second'],
  ['photo\u202egpj.exe', 'photogpj.exe'],
  ['说 привет 👩‍👧 <b>', '说 привет 👩‍👧 <b>'],
])('formatLine turns %j into %j', (text, expected) => {
  expect(formatLine(text)).toBe(expected);
});

test('formatJson escapes control characters without changing the value', () => {
  const value = { name: '\u001b[2J\u009b2J\u202e' };
  expect(formatJson(value)).toMatch(/^[ -~]+$/);
  expect(JSON.parse(formatJson(value))).toEqual(value);
});
