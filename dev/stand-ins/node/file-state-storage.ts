import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StateStorage } from '../phone/environment';

/** Keeps each item in a file of its own in `directory`. */
export function createFileStateStorage(directory: string): StateStorage {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => join(directory, key);
  return {
    getItem: (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    setItem(key, value) {
      writeFileSync(getPath(`${key}.tmp`), value, { mode: 0o600 });
      renameSync(getPath(`${key}.tmp`), getPath(key));
    },
    removeItem: (key) => rmSync(getPath(key), { force: true }),
  };
}
