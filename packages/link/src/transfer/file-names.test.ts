import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNumberedName, sanitizeFileName, sanitizePath } from './file-names';

test.each([
  ['a|b:c<1>.txt', 'a_b_c_1_.txt'],
  ['ñ🙂.png', 'ñ🙂.png'],
  ['con.air.1997.nfo', '_con.air.1997.nfo'],
  ['NUL', '_NUL'],
  ['console.log', 'console.log'],
  ['notes.', 'notes'],
  ['...', 'file'],
  ['.bashrc', '.bashrc'],
  ['..\\up.txt', '.._up.txt'],
  ['two\nlines.txt', 'two_lines.txt'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
])('%j arrives as %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('a name over 255 bytes keeps its extension and whole characters', () => {
  expect(sanitizeFileName(`${'🙂'.repeat(100)}.pdf`)).toBe(`${'🙂'.repeat(62)}.pdf`);
});

test.each([
  ['invoice.pdf', 'invoice (1).pdf'],
  ['backup.tar.gz', 'backup (1).tar.gz'],
  ['README', 'README (1)'],
  ['.bashrc', '.bashrc (1)'],
])('the second %j is named %j', (name, expected) => {
  expect(getNumberedName(name, 1)).toBe(expected);
});

test('a numbered name still fits 255 bytes', () => {
  expect(getNumberedName(`${'a'.repeat(251)}.txt`, 12)).toBe(`${'a'.repeat(246)} (12).txt`);
});

test('no path yields a name that is empty, a parent reference or a separator', () => {
  const pathArbitrary = fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', 'a', ':') });
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const { directories, name } = sanitizePath(path);
      for (const segment of [...directories, name]) expect(segment).toMatch(/^[^/\\:]*[^/\\:. ]$/);
    }),
    { seed: 1 },
  );
});
