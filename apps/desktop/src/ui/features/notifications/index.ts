import { IoNotificationsOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app';
import { focusColumn } from './column-focus';
import { NotificationsColumn } from './NotificationsColumn';

export const notificationsUi: FeatureUi = {
  id: 'notifications',
  sidebarSection: { order: 20, Component: NotificationsColumn },
  commands: [
    {
      label: 'Go to notifications',
      icon: IoNotificationsOutline,
      shortcut: '$mod+KeyJ',
      run: focusColumn,
    },
  ],
  shortcuts: [{ keys: 'Delete', label: 'Dismiss the focused notification' }],
};
