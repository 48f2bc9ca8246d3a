import { z } from 'zod';

const hostSchema = z.string().regex(/^[\w.-]+:\d{1,5}$/, 'expected host:port');

export const firebaseConfigSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  appId: z.string().min(1),
  /** The region of the Cloud Functions. */
  region: z.string().min(1).default('us-central1'),
  /** The `host:port` of each emulator. Absent for a hosted project. */
  emulators: z
    .object({ auth: hostSchema, firestore: hostSchema, functions: hostSchema })
    .optional(),
});
export type FirebaseConfig = z.infer<typeof firebaseConfigSchema>;

/**
 * Reads the `EXPO_PUBLIC_FIREBASE_*` values. Returns null when they name no project, and throws
 * when they are incomplete. Expo inlines only literal `process.env.NAME` expressions, so an Expo
 * entry point lists each variable instead of passing `process.env`.
 */
export function readFirebaseConfig(
  environment: Record<string, string | undefined>,
): FirebaseConfig | null {
  const readValue = (name: string) =>
    environment[`EXPO_PUBLIC_FIREBASE_${name}`]?.trim() || undefined;
  const project = {
    apiKey: readValue('API_KEY'),
    projectId: readValue('PROJECT_ID'),
    appId: readValue('APP_ID'),
  };
  if (!Object.values(project).some(Boolean)) return null;

  const emulators = {
    auth: readValue('AUTH_EMULATOR_HOST'),
    firestore: readValue('FIRESTORE_EMULATOR_HOST'),
    functions: readValue('FUNCTIONS_EMULATOR_HOST'),
  };
  const { data, error } = firebaseConfigSchema.safeParse({
    ...project,
    region: readValue('REGION'),
    emulators: Object.values(emulators).some(Boolean) ? emulators : undefined,
  });
  if (error) throw new Error(`Invalid EXPO_PUBLIC_FIREBASE_* values:\n${z.prettifyError(error)}`);
  return data;
}
