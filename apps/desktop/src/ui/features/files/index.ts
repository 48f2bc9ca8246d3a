import { lazy } from 'react';
import { IoFolderOutline, IoPaperPlaneOutline, IoSwapVerticalOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app/feature-ui';
import { DropOverlay } from './DropOverlay';
import { chooseAndSendFiles } from './send-files';
import { TransfersBadge } from './TransfersBadge';

export const filesUi: FeatureUi = {
  id: 'files',
  tab: {
    id: 'transfers',
    label: 'Transfers',
    icon: IoSwapVerticalOutline,
    order: 60,
    Badge: TransfersBadge,
    Component: lazy(async () => ({ default: (await import('./TransfersTab')).TransfersTab })),
  },
  Overlay: DropOverlay,
  commands: [
    {
      label: 'Send files',
      icon: IoPaperPlaneOutline,
      shortcut: '$mod+KeyO',
      run: ({ pairingId }) => chooseAndSendFiles(pairingId, 'files'),
    },
    {
      label: 'Send a folder',
      icon: IoFolderOutline,
      run: ({ pairingId }) => chooseAndSendFiles(pairingId, 'directory'),
    },
  ],
  shortcuts: [{ keys: '$mod+KeyV', label: 'Send the copied files' }],
};
