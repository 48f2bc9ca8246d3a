import { encodeBase64, LinkError, type ErrorCode } from '@nearside/protocol';
import { MAX_CLIP_IMAGE_BYTES } from '@nearside/protocol/features/clipboard';
import { addClipboardListener, setImageAsync, setStringAsync } from 'expo-clipboard';
import { AppState, ToastAndroid } from 'react-native';
import { NearsideClipboard, type NativeClipRefusal } from '../../../modules/nearside-clipboard';
import type { Clipboard, ClipboardAction } from '../clipboard';
import { toUnsubscribe } from './subscription';

const ERROR_CODES: Record<NativeClipRefusal, ErrorCode> = {
  empty: 'clipboard_empty',
  sensitive: 'clipboard_sensitive',
  tooLarge: 'clipboard_too_large',
  unreadable: 'picture_unreadable',
};

export function createClipboard(): Clipboard {
  return {
    hasFocus: () => NearsideClipboard.hasFocus(),
    getTimestamp: () => NearsideClipboard.getTimestamp(),
    // expo-clipboard hides the sensitive flag, which must come from the same snapshot as the content.
    async read() {
      const clip = await NearsideClipboard.read(MAX_CLIP_IMAGE_BYTES);
      if (clip.type === 'refused') throw new LinkError(ERROR_CODES[clip.reason]);
      return clip;
    },
    async write(clip) {
      if (clip.type === 'text') await setStringAsync(clip.text);
      else await setImageAsync(encodeBase64(clip.bytes));
    },
    onChange(listener) {
      const subscriptions = [
        addClipboardListener(() => listener()),
        AppState.addEventListener('focus', () => listener()),
        AppState.addEventListener('blur', () => listener()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

export function createClipboardAction(): ClipboardAction {
  return {
    setVisible: async (isVisible) => NearsideClipboard.setActionVisible(isVisible),
    onTap: (listener) => toUnsubscribe(NearsideClipboard.addListener('onActionTap', listener)),
    releaseFocus: () => NearsideClipboard.finishAction(),
    showResult: (text) => ToastAndroid.show(text, ToastAndroid.LONG),
  };
}
