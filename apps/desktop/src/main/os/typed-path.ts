import { homedir } from 'node:os';

/** Removes the quotes of "Copy as path", and expands a leading `~`. */
export function parseTypedPath(text: string): string {
  return text.replace(/^(["'])(.*)\1$/, '$2').replace(/^~(?=$|[\\/])/, () => homedir());
}
