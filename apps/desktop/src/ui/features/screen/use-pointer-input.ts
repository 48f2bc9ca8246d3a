import {
  MAX_POINTER_COUNT,
  type Input,
  type NavigationAction,
  type Rect,
} from '@nearside/protocol/features/control';
import { useEffect, useEffectEvent, useRef, type PointerEvent, type RefObject } from 'react';
import { toDisplayPoint, toWheelInput } from './input-mapping';

/** By `PointerEvent.button`: the middle and the secondary button. */
const BUTTON_ACTIONS: Partial<Record<number, NavigationAction>> = { 1: 'home', 2: 'back' };

/** Sends the mouse, wheel and touches on `surfaceRef`, and returns that element's handlers. */
export function usePointerInput(
  surfaceRef: RefObject<HTMLElement | null>,
  region: Rect,
  sendInput: (input: Input) => void,
) {
  /** The phone's pointer id for each pressed pointer of the browser. */
  const pointerIds = useRef(new Map<number, number>());

  const releasePointers = useEffectEvent(() => {
    if (pointerIds.current.size > 0) sendInput({ type: 'release' });
    pointerIds.current.clear();
  });
  const handleWheel = useEffectEvent((event: WheelEvent, surface: HTMLElement) => {
    event.preventDefault();
    sendInput(toWheelInput(event, surface.getBoundingClientRect(), region));
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const surface = surfaceRef.current;
    // React's wheel listener is passive, so it could not prevent the browser's zoom.
    surface?.addEventListener('wheel', (event) => handleWheel(event, surface), {
      signal,
      passive: false,
    });
    window.addEventListener('blur', () => releasePointers(), { signal });
    return () => {
      controller.abort();
      releasePointers();
    };
  }, [surfaceRef]);

  function sendPointer(action: 'down' | 'move' | 'up', event: PointerEvent<HTMLElement>) {
    const pointerId = pointerIds.current.get(event.pointerId);
    if (pointerId === undefined) return;
    sendInput({
      type: 'pointer',
      action,
      pointerId,
      ...toDisplayPoint(event, event.currentTarget.getBoundingClientRect(), region),
    });
    if (action === 'up') pointerIds.current.delete(event.pointerId);
  }

  return {
    onPointerDown(event: PointerEvent<HTMLElement>) {
      const action = BUTTON_ACTIONS[event.button];
      if (action) return sendInput({ type: 'navigate', action });
      const usedIds = [...pointerIds.current.values()];
      const freeId = Array.from({ length: MAX_POINTER_COUNT }, (_, id) => id).find(
        (id) => !usedIds.includes(id),
      );
      if (event.button !== 0 || freeId === undefined) return;
      pointerIds.current.set(event.pointerId, freeId);
      event.currentTarget.setPointerCapture(event.pointerId);
      sendPointer('down', event);
    },
    onPointerMove: (event: PointerEvent<HTMLElement>) => sendPointer('move', event),
    onPointerUp: (event: PointerEvent<HTMLElement>) => sendPointer('up', event),
    // A cancelled pointer reports no position.
    onPointerCancel(event: PointerEvent<HTMLElement>) {
      if (pointerIds.current.has(event.pointerId)) sendInput({ type: 'release' });
      pointerIds.current.clear();
    },
  };
}
