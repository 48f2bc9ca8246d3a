import { IoLinkOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app';
import { openSendLinkDialog } from './dialog-state';
import { ReceivedLinkCard } from './ReceivedLinkCard';
import { SendLinkAction } from './SendLinkAction';
import { SendLinkOverlay } from './SendLinkDialog';

export const linksUi: FeatureUi = {
  id: 'links',
  PhoneActions: SendLinkAction,
  sidebarSection: { order: 5, Component: ReceivedLinkCard },
  Overlay: SendLinkOverlay,
  commands: [
    { label: 'Send a link', icon: IoLinkOutline, shortcut: '$mod+KeyU', run: openSendLinkDialog },
  ],
};
