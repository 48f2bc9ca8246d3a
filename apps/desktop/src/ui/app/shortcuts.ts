import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';

const MODIFIER_PATTERN = /\$mod|Control|Alt|Meta/;

function isTyping(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches('input, textarea, select');
}

/**
 * Runs `handler` for the tinykeys binding `keys` while the component is mounted; null disables it.
 * It is skipped when a modal is open, when another handler has called `preventDefault`, and, for a
 * binding without a modifier, while the user types in a field.
 */
export function useShortcut(keys: string | null, handler: () => void) {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent, binding: string) => {
    if (event.defaultPrevented || document.querySelector(':modal')) return;
    if (!MODIFIER_PATTERN.test(binding) && isTyping(event.target)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (keys) return tinykeys(window, { [keys]: (event) => handleKeyDown(event, keys) });
  }, [keys]);
}
