import { stripVTControlCharacters } from 'node:util';

/** Control characters, and those that reorder the rest of a line. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Makes text from a phone one line that cannot drive the terminal. */
export function formatLine(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/\r?\n|\t/g, ' ')
    .replace(UNSAFE_CHARACTERS, '');
}

/** Keeps every character, but escapes the unsafe ones that `JSON.stringify` leaves literal. */
export function formatJson(value: unknown): string {
  return JSON.stringify(value ?? null).replace(
    UNSAFE_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
