import { lazy } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { navigate, type FeatureUi } from '../../app';
import { SharingBadge } from './SharingBadge';
import { getViewer } from './viewer';

export const screenUi: FeatureUi = {
  id: 'screen',
  tab: {
    id: 'screen',
    label: 'Screen',
    icon: IoPhonePortraitOutline,
    order: 50,
    Badge: SharingBadge,
    Component: lazy(async () => ({ default: (await import('./ScreenTab')).ScreenTab })),
  },
  windows: [
    {
      id: 'screen',
      title: 'Screen',
      Component: lazy(async () => ({ default: (await import('./ViewerWindow')).ViewerWindow })),
    },
  ],
  commands: [
    {
      label: 'Show my phone’s screen',
      icon: IoPhonePortraitOutline,
      shortcut: '$mod+Shift+KeyS',
      run({ pairingId }) {
        navigate('screen');
        getViewer(pairingId).start();
      },
    },
  ],
  shortcuts: [
    { keys: 'Escape', label: 'Go back on the phone’s screen' },
    { keys: 'Shift+Tab', label: 'Leave the phone’s screen' },
  ],
};
