import type { HeadlessBehavior } from './behavior';
import { messagesBehavior } from './messages';

/** What the headless phone does for each feature. */
export const HEADLESS_BEHAVIORS: HeadlessBehavior[] = [messagesBehavior];
