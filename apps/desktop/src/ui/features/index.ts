import type { FeatureUi } from '../app';
import { messagesUi } from './messages';
import { filesUi } from './files';
import { appsUi } from './apps';
import { screenUi } from './screen';
import { mediaUi } from './media';
import { notificationsUi } from './notifications';
import { ringUi } from './ring';
import { statusUi } from './status';

/** Every feature's part of the interface. Phone-card items and settings appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [
  statusUi,
  ringUi,
  appsUi,
  screenUi,
  messagesUi,
  notificationsUi,
  mediaUi,
  filesUi,
];
