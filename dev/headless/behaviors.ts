import type { HeadlessBehavior } from './behavior';

/** What the headless phone does for each feature. */
export const HEADLESS_BEHAVIORS: HeadlessBehavior[] = [];
