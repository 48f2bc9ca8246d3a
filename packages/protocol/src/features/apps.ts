import { z } from 'zod';
import { defineContent, defineRequest } from '../definitions';
import { GB, KB } from '../limits';
import { packageNameSchema } from './control';

export const MAX_APP_COUNT = 1000;
/** In code points. */
export const MAX_APP_LABEL_LENGTH = 60;
export const APP_ICON_EDGE_PIXELS = 128;

/** A computer with 8 GB reports less, because firmware and graphics reserve a part. */
const MIN_MULTIPLE_APPS_MEMORY_BYTES = 7.5 * GB;

export function canShowMultipleApps(totalMemoryBytes: number): boolean {
  return totalMemoryBytes >= MIN_MULTIPLE_APPS_MEMORY_BYTES;
}

export const appSchema = z.object({
  packageName: packageNameSchema,
  label: z.string().max(2 * MAX_APP_LABEL_LENGTH),
});
export type App = z.infer<typeof appSchema>;

export const listApps = defineRequest({
  type: 'apps.list',
  feature: 'apps',
  isLanOnly: true,
  isIdempotent: true,
  params: z.object({}),
  result: z.object({ apps: z.array(appSchema).max(MAX_APP_COUNT) }),
});

export const appIconContent = defineContent({
  type: 'apps.icon',
  feature: 'apps',
  isLanOnly: true,
  params: z.object({ packageName: packageNameSchema }),
  maxBytes: 128 * KB,
});

export const launchApp = defineRequest({
  type: 'apps.launch',
  feature: 'apps',
  isLanOnly: true,
  isIdempotent: false,
  params: z.object({
    packageName: packageNameSchema,
    /** The app that should stay visible beside it. */
    adjacentPackageName: packageNameSchema.nullable(),
    computerMemoryBytes: z.number().min(0),
  }),
  result: z.object({
    /** `notification`: Android forbids the launch until the user taps a notification. */
    mode: z.enum(['single', 'split', 'notification']),
  }),
});
export type LaunchMode = z.infer<typeof launchApp.result>['mode'];
