import type { FeatureUi } from '../app';
import { messagesUi } from './messages';
import { callsUi } from './calls';
import { filesUi } from './files';
import { photosUi } from './photos';
import { appsUi } from './apps';
import { screenUi } from './screen';
import { mediaUi } from './media';
import { notificationsUi } from './notifications';
import { ringUi } from './ring';
import { statusUi } from './status';
import { a11yUi } from './a11y';
import { clipboardUi } from './clipboard';
import { linksUi } from './links';

/** Every feature's part of the interface. Phone-card items and settings appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [
  a11yUi,
  statusUi,
  ringUi,
  appsUi,
  screenUi,
  messagesUi,
  callsUi,
  notificationsUi,
  mediaUi,
  photosUi,
  filesUi,
  clipboardUi,
  linksUi,
];
