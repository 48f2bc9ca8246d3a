import { homedir } from 'node:os';
import { expect, test } from 'vitest';
import { parseTypedPath } from './typed-path';

test.each([
  ['~/My Photos', `${homedir()}/My Photos`],
  ['"/data/写真"', '/data/写真'],
  ['~backup/photos', '~backup/photos'],
])('parses %s', (text, expected) => {
  expect(parseTypedPath(text)).toBe(expected);
});
