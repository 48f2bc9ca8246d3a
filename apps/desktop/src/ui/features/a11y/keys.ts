import type { Command } from '@nearside/protocol/features/a11y';
import type { Key } from '@nearside/protocol/features/control';

/** Control also on macOS, where Command+M minimizes the window. */
export const LEAVE_SHORTCUT = 'Control+KeyM';

export type KeyEvent = Pick<KeyboardEvent, 'key' | 'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey'>;

const FORWARDED_KEYS: Key[] = [
  'Tab',
  'Enter',
  'Backspace',
  'Delete',
  'ArrowUp',
  'ArrowDown',
  'ArrowLeft',
  'ArrowRight',
  'Home',
  'End',
];

const PLAIN_COMMANDS: Record<string, Command> = {
  Escape: { type: 'navigate', action: 'back' },
  F2: { type: 'navigate', action: 'home' },
  F3: { type: 'navigate', action: 'recents' },
  F4: { type: 'navigate', action: 'notifications' },
  F8: { type: 'repeat' },
  PageDown: { type: 'scroll', direction: 'forward' },
  PageUp: { type: 'scroll', direction: 'backward' },
};

const ALT_COMMANDS: Record<string, Command> = {
  ArrowDown: { type: 'heading', direction: 'forward' },
  ArrowUp: { type: 'heading', direction: 'backward' },
};

/** Returns null for a key that types a character or that belongs to the computer. */
export function toCommand(event: KeyEvent): Command | null {
  if (event.altKey) return ALT_COMMANDS[event.key] ?? null;
  if (event.ctrlKey || event.metaKey)
    return event.key === 'a' ? { type: 'key', key: 'a', hasShift: false, hasControl: true } : null;
  const key = FORWARDED_KEYS.find((candidate) => candidate === event.key);
  if (key) return { type: 'key', key, hasShift: event.shiftKey, hasControl: false };
  return PLAIN_COMMANDS[event.key] ?? null;
}
