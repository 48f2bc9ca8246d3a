import type { FeatureUi } from '../app';
import { messagesUi } from './messages';
import { filesUi } from './files';

/** Every feature's part of the interface. Phone-card items and settings appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [messagesUi, filesUi];
