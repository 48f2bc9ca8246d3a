import type { Clipboard, ClipboardAction } from '@nearside/phone/src/platform/clipboard';
import { LinkError } from '@nearside/protocol';
import { MAX_CLIP_IMAGE_BYTES, type Clip } from '@nearside/protocol/features/clipboard';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import type { StandInContext } from './context';

/** The clipboard, readable only with the input focus, and the notification action that gains it. */
export function createClipboardStandIns({ lifecycle, scheduler }: StandInContext) {
  const store = createStore(() => ({
    clip: null as Clip | null,
    isSensitive: false,
    timestamp: 0,
  }));
  const actionStore = createStore(() => ({
    isVisible: false,
    hasFocus: false,
    resultText: null as string | null,
  }));
  const tapped = createSignal<[]>();

  const isReadable = () => lifecycle.isInForeground() || actionStore.getState().hasFocus;

  /** The user copies `clip` in any app; null clears the clipboard. */
  function copy(clip: Clip | null, { isSensitive = false } = {}) {
    store.setState({ clip, isSensitive, timestamp: scheduler.getWallTime() });
  }

  const clipboard: Clipboard = {
    hasFocus: () => lifecycle.isInForeground(),
    getTimestamp: () => (isReadable() && store.getState().clip ? store.getState().timestamp : null),
    async read() {
      const { clip, isSensitive } = store.getState();
      if (!clip || !isReadable()) throw new LinkError('clipboard_empty');
      if (isSensitive) throw new LinkError('clipboard_sensitive');
      if (clip.type === 'image' && clip.bytes.length > MAX_CLIP_IMAGE_BYTES)
        throw new LinkError('clipboard_too_large');
      return clip;
    },
    write: async (clip) => copy(clip),
    onChange(listener) {
      const unsubscribes = [
        lifecycle.onForegroundChange(() => listener()),
        store.subscribe(() => {
          if (lifecycle.isInForeground()) listener();
        }),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };

  const clipboardAction: ClipboardAction = {
    setVisible: async (isVisible) => actionStore.setState({ isVisible }),
    onTap: tapped.subscribe,
    releaseFocus: async () => actionStore.setState({ hasFocus: false }),
    showResult: (resultText) => actionStore.setState({ resultText }),
  };

  return {
    clipboard: { ...clipboard, store, copy },
    clipboardAction: {
      ...clipboardAction,
      store: actionStore,
      tap() {
        actionStore.setState({ hasFocus: true, resultText: null });
        tapped.emit();
      },
    },
  };
}
