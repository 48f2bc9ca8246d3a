import { lazy } from 'react';
import { IoAccessibilityOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app/feature-ui';
import { LEAVE_SHORTCUT } from './keys';

export const a11yUi: FeatureUi = {
  id: 'a11y',
  tab: {
    id: 'reader',
    label: 'Reader',
    icon: IoAccessibilityOutline,
    order: 55,
    Component: lazy(async () => ({ default: (await import('./ReaderTab')).ReaderTab })),
  },
  shortcuts: [{ keys: LEAVE_SHORTCUT, label: 'Leave the Reader' }],
};
