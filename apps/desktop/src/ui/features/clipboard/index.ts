import { IoClipboardOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app';
import { ClipboardSettings } from './ClipboardSettings';
import { sendClipboard } from './send-clipboard';
import { SendClipboardAction } from './SendClipboardAction';

export const clipboardUi: FeatureUi = {
  id: 'clipboard',
  PhoneActions: SendClipboardAction,
  SettingsSection: ClipboardSettings,
  commands: [
    {
      label: 'Send clipboard',
      icon: IoClipboardOutline,
      shortcut: '$mod+Shift+KeyY',
      run: ({ pairingId }) => sendClipboard(pairingId),
    },
  ],
};
