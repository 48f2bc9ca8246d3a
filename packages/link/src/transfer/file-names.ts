import { encodeUtf8 } from '@nearside/protocol';

const MAX_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 16;
const FALLBACK_NAME = 'file';

/** Illegal on Windows or Android, plus the bidirectional overrides that can disguise an extension. */
const ILLEGAL_CHARACTERS = /[\u0000-\u001f\u007f"*/:<>?\\|\u202d\u202e]/g;
const RESERVED_STEM = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;

function splitExtension(name: string): [stem: string, extension: string] {
  const index = name.search(/(\.tar)?\.[^.]+$/i);
  if (index <= 0 || name.length - index > MAX_EXTENSION_LENGTH) return [name, ''];
  return [name.slice(0, index), name.slice(index)];
}

/** Inserts `suffix` before the extension, and shortens the stem until the name fits. */
function fitName(name: string, suffix: string): string {
  const [stem, extension] = splitExtension(name);
  const codePoints = Array.from(stem).slice(0, MAX_NAME_BYTES);
  const joinName = () => codePoints.join('') + suffix + extension;
  while (encodeUtf8(joinName()).length > MAX_NAME_BYTES) codePoints.pop();
  return joinName();
}

/** Returns the closest name that is valid on Windows, macOS, Linux and Android. */
export function sanitizeFileName(name: string): string {
  const legalName = name.replace(ILLEGAL_CHARACTERS, '_');
  const unreservedName = RESERVED_STEM.test(legalName) ? `_${legalName}` : legalName;
  return fitName(unreservedName, '').replace(/[. ]+$/, '') || FALLBACK_NAME;
}

/** Returns `name` for 0, then `name (1).ext`, `name (2).ext` and so on. */
export function getNumberedName(name: string, collisionCount: number): string {
  return collisionCount === 0 ? name : fitName(name, ` (${collisionCount})`);
}

/** Splits an offered path into names that cannot leave the output directory. */
export function sanitizePath(path: string): { directories: string[]; name: string } {
  const names = path
    .split('/')
    .filter((name) => name !== '' && name !== '.' && name !== '..')
    .map(sanitizeFileName);
  return { directories: names.slice(0, -1), name: names.at(-1) ?? FALLBACK_NAME };
}
