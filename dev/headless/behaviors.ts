import type { HeadlessBehavior } from './behavior';
import { messagesBehavior } from './messages';
import { filesBehavior } from './files';
import { photosBehavior } from './photos';

/** What the headless phone does for each feature. */
export const HEADLESS_BEHAVIORS: HeadlessBehavior[] = [
  messagesBehavior,
  filesBehavior,
  photosBehavior,
];
