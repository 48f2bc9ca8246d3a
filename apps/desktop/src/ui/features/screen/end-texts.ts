import type { ViewerEndReason } from '../../../shared/viewer-api';
import type { IllustrationName } from '../../components';

export type EndReason = ViewerEndReason | 'decoder_unsupported';

const ASKS_AGAIN = 'Your phone asks for your permission each time you start.';

export const END_TEXTS: Record<
  EndReason,
  { illustration: IllustrationName; title: string; description: string }
> = {
  declined: {
    illustration: 'permission',
    title: 'Sharing was declined on your phone',
    description: 'Try again, and choose Continue on your phone.',
  },
  consent_timeout: {
    illustration: 'permission',
    title: 'Your phone did not answer',
    description: 'Unlock your phone and open Nearside, then try again.',
  },
  stopped_on_phone: {
    illustration: 'screen',
    title: 'Sharing was stopped on your phone',
    description: ASKS_AGAIN,
  },
  stopped_on_computer: {
    illustration: 'screen',
    title: 'You stopped sharing',
    description: ASKS_AGAIN,
  },
  viewer_closed: {
    illustration: 'screen',
    title: 'Sharing ended when its window closed',
    description: ASKS_AGAIN,
  },
  locked: {
    illustration: 'permission',
    title: 'Sharing ended because your phone was locked',
    description: 'Unlock your phone, then start again.',
  },
  paused: {
    illustration: 'paused',
    title: 'Sharing ended because Nearside was paused',
    description: ASKS_AGAIN,
  },
  turned_off: {
    illustration: 'off',
    title: 'Sharing ended because it was turned off on your phone',
    description: ASKS_AGAIN,
  },
  unpaired: {
    illustration: 'unsupported',
    title: 'Sharing ended because the phone was unpaired',
    description: 'Pair it again to see its screen.',
  },
  link_lost: {
    illustration: 'network',
    title: 'Sharing ended because the connection was lost',
    description: 'Keep your phone and this computer on the same network.',
  },
  capture_failed: {
    illustration: 'error',
    title: 'Your phone could not capture its screen',
    description: 'Close any app that records or casts the screen, then try again.',
  },
  replaced: {
    illustration: 'apps',
    title: 'Another app took this one’s place',
    description: 'Your phone is showing the app that you opened last.',
  },
  decoder_unsupported: {
    illustration: 'error',
    title: 'This browser cannot play your phone’s video',
    description: 'Install Chrome, Edge or Chromium, then start Nearside again.',
  },
};
