import { createFirebaseBackend } from '@nearside/link/firebase';
import { createBackend } from '../../src/platform/android/backend';

jest.mock('@nearside/link/firebase', () => ({
  ...jest.requireActual('@nearside/link/firebase/config'),
  createFirebaseBackend: jest.fn(),
}));
jest.mock('../../modules/nearside-scheduler', () => ({
  NearsideScheduler: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const VALUES = {
  API_KEY: 'key',
  PROJECT_ID: 'demo-example',
  APP_ID: 'app',
  REGION: 'europe-west1',
  AUTH_EMULATOR_HOST: '127.0.0.1:1',
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:2',
  FUNCTIONS_EMULATOR_HOST: '127.0.0.1:3',
};

const logger = { log: jest.fn() };

function setEnvironment(values: Record<string, string>) {
  for (const name of Object.keys(VALUES))
    process.env[`EXPO_PUBLIC_FIREBASE_${name}`] = values[name] ?? '';
}

test('a build without Firebase values has no backend', () => {
  setEnvironment({});

  expect(createBackend(logger)).toBeNull();
});

test('every Firebase value reaches the backend', () => {
  setEnvironment(VALUES);

  createBackend(logger);

  expect(jest.mocked(createFirebaseBackend).mock.lastCall?.[0]).toEqual({
    apiKey: 'key',
    projectId: 'demo-example',
    appId: 'app',
    region: 'europe-west1',
    emulators: { auth: '127.0.0.1:1', firestore: '127.0.0.1:2', functions: '127.0.0.1:3' },
  });
});

test('the backend reports its failures to the given logger', () => {
  setEnvironment(VALUES);

  createBackend(logger);

  expect(jest.mocked(createFirebaseBackend).mock.lastCall?.[1].logger).toBe(logger);
});
