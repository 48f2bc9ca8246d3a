import { AppRegistry } from 'react-native';
import { NearsideDevice } from '../../modules/nearside-device';
import { LINK_TASK_KEY, NearsideLink } from '../../modules/nearside-link';
import { NearsidePermissions } from '../../modules/nearside-permissions';
import { NearsideScheduler } from '../../modules/nearside-scheduler';
import { createBackend } from '../../src/platform/android/backend';
import type { PhoneRuntime } from '../../src/runtime/create-runtime';
import { removeApisAbsentFromHermes } from './hermes-globals';

// Runs apps/phone/index.ts as after a boot: nothing renders, and the APIs that Hermes lacks are
// absent. The build has no Firebase configuration.

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { createNativeModuleMock } = jest.requireActual('./native-module-mock');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name.startsWith('Nearside') ? createNativeModuleMock() : expo.requireNativeModule(name),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-notifications', () =>
  Object.assign(jest.requireActual('./native-module-mock').createNativeModuleMock(), {
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  }),
);
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ accessPrivileges: 'none' }),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'NONE' }),
}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = new (jest.requireActual('node-sqlite3-wasm').Database)();
    return {
      execAsync: async (sql: string) => database.exec(sql),
      runAsync: async (sql: string, params: unknown[]) => database.run(sql, params),
      getAllAsync: async (sql: string, params: unknown[]) => database.all(sql, params),
    };
  },
}));
jest.mock('../../src/platform/android/backend', () => ({ createBackend: jest.fn(() => null) }));
// The real `startApp` lists the routes with `require.context`, which only Metro provides.
jest.mock('../../src/start-app', () => ({
  startApp: jest.fn(jest.requireActual('../../src/runtime/create-runtime').startPhoneRuntime),
}));

const { setTimeout, clearTimeout, setInterval, clearInterval } = globalThis;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let runtime: PhoneRuntime;
let restoreApis: () => void;

beforeAll(async () => {
  jest
    .mocked(NearsideDevice.getInfo)
    .mockReturnValue({ name: 'Phone', model: 'Pixel 9', appVersion: '1.0.0' });
  jest.mocked(NearsidePermissions.getRuntimeStatuses).mockResolvedValue(['denied']);
  jest.mocked(NearsideScheduler.getElapsedRealtime).mockReturnValue(0);
  jest.mocked(NearsideLink.isPaused).mockReturnValue(false);
  jest.mocked(NearsideLink.stop).mockResolvedValue();
  // The SQLite stand-in needs Buffer while it loads.
  jest.requireActual('node-sqlite3-wasm');
  restoreApis = removeApisAbsentFromHermes();

  jest.requireActual('../../index');
  runtime = await jest.requireMock('../../src/start-app').startApp.mock.results[0].value;
});

afterAll(async () => {
  await runtime?.stop();
  restoreApis();
  Object.assign(globalThis, { setTimeout, clearTimeout, setInterval, clearInterval });
});

test('the runtime starts with its default settings', () => {
  expect(runtime.settings.store.getState().isRelayAllowed).toBe(true);
});

test('the headless task is registered and completes', async () => {
  const [taskKey, getTask] = registerHeadlessTask.mock.lastCall!;

  expect(taskKey).toBe(LINK_TASK_KEY);
  await expect(getTask()({})).resolves.toBeUndefined();
});

test('a backend failure is written to the feedback log', async () => {
  const [logger] = jest.mocked(createBackend).mock.lastCall!;

  logger.log('backend.call_failed', { code: 'unavailable' });
  await Promise.resolve();

  expect(runtime.log.getText()).toContain('backend.call_failed code=unavailable');
});

test('tweetnacl finds a random source', () => {
  expect(jest.requireActual('tweetnacl').sign.keyPair().publicKey).toHaveLength(32);
});

test('a global timeout runs on the native scheduler', () => {
  const callback = jest.fn();
  globalThis.setTimeout(callback, 20);
  const [timerId] = jest.mocked(NearsideScheduler.startTimer).mock.lastCall!;

  NearsideScheduler.emit('onTimer', { timerId });

  expect(callback).toHaveBeenCalledTimes(1);
});
