import { IoVolumeHighOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app';
import { RingAction } from './RingAction';
import { RING_SHORTCUT, toggleRing } from './toggle-ring';

export const ringUi: FeatureUi = {
  id: 'ring',
  PhoneActions: RingAction,
  commands: [
    {
      label: 'Find my phone: ring or stop ringing',
      icon: IoVolumeHighOutline,
      shortcut: RING_SHORTCUT,
      run: toggleRing,
    },
  ],
};
