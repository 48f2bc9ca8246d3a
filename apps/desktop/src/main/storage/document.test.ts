import { mkdirSync, readFileSync, rmdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { openDocument } from './document';

function setUpDocument() {
  const path = join(createTemporaryDirectory(), 'count.json');
  const open = () =>
    openDocument({ path, schema: z.number(), initialValue: 0, logger: { log() {} } });
  return { path, open };
}

test('the last of several concurrent writes is the one stored', async () => {
  const { open } = setUpDocument();
  const document = open();
  await Promise.all([1, 2, 3].map(document.set));
  expect(open().get()).toBe(3);
});

test('only the user can read the file', async () => {
  const { path, open } = setUpDocument();
  await open().set(1);
  expect(statSync(path).mode & 0o777).toBe(0o600);
});

test('an unreadable file is kept under another name', () => {
  const { path, open } = setUpDocument();
  writeFileSync(path, '{"vers');
  expect(open().get()).toBe(0);
  expect(readFileSync(`${path}.unreadable`, 'utf8')).toBe('{"vers');
});

test('a file of a newer format is refused', () => {
  const { path, open } = setUpDocument();
  writeFileSync(path, '{"version":2,"value":1}');
  expect(open).toThrow('needs a newer Nearside');
});

test('a failed write rejects, and does not block the next one', async () => {
  const { path, open } = setUpDocument();
  const document = open();
  mkdirSync(path);
  await expect(document.set(1)).rejects.toThrow();
  rmdirSync(path);
  await document.set(2);
  expect(open().get()).toBe(2);
});
