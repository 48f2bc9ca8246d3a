import type { FeatureUi } from '../app';
import { messagesUi } from './messages';
import { filesUi } from './files';
import { appsUi } from './apps';
import { screenUi } from './screen';

/** Every feature's part of the interface. Phone-card items and settings appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [appsUi, screenUi, messagesUi, filesUi];
