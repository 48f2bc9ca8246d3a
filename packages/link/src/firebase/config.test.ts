import { expect, test } from 'vitest';
import { readFirebaseConfig } from './config';

const PROJECT_VALUES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' project ',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

test('returns null when the values are absent or blank', () => {
  expect(readFirebaseConfig({ EXPO_PUBLIC_FIREBASE_API_KEY: ' ' })).toBeNull();
});

test('trims the values and defaults the region', () => {
  expect(readFirebaseConfig(PROJECT_VALUES)).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
    region: 'us-central1',
  });
});

test('names the missing value of an incomplete configuration', () => {
  expect(() => readFirebaseConfig({ ...PROJECT_VALUES, EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toThrow(
    /appId/,
  );
});

test('refuses to mix emulators with hosted services', () => {
  const values = { ...PROJECT_VALUES, EXPO_PUBLIC_FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099' };
  expect(() => readFirebaseConfig(values)).toThrow(/emulators\.firestore/);
});
