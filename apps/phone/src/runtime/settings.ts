import { z } from 'zod';

export const settingsSchema = z.object({
  isRelayAllowed: z.boolean().default(true),
  /** Whether full-size photos and files may cross a metered network. */
  isMobileDataAllowed: z.boolean().default(false),
  isClipboardAutoSyncEnabled: z.boolean().default(false),
  appearance: z.enum(['system', 'light', 'dark', 'amoled']).default('system'),
  /** Set when the user continues from the permissions checklist. */
  isSetupComplete: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
