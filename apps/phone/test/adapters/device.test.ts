import { AppState } from 'react-native';
import { NearsideDevice } from '../../modules/nearside-device';
import { createAppLifecycle } from '../../src/platform/android/app-lifecycle';
import { createDevice } from '../../src/platform/android/device';

jest.mock('../../modules/nearside-device', () => ({
  NearsideDevice: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

function createNamedDevice(name: string | null) {
  jest
    .mocked(NearsideDevice.getInfo)
    .mockReturnValue({ name, model: 'Pixel 9', appVersion: '1.0.0' });
  return createDevice();
}

test.each([null, '  '])('a phone named %p goes by its model', (name) => {
  expect(createNamedDevice(name).name).toBe('Pixel 9');
});

test('a long name is cut at 40 code points', () => {
  expect(createNamedDevice('📱'.repeat(41)).name).toBe('📱'.repeat(40));
});

test.each([
  [{ sim: 'de', network: 'fr', locale: 'US' }, 'DE'],
  [{ sim: '', network: 'fr', locale: 'US' }, 'FR'],
  [{ sim: '', network: '', locale: 'US' }, 'US'],
  [{ sim: '', network: '', locale: '419' }, null],
])('the country codes %j give the region %s', (codes, expectedRegion) => {
  jest.mocked(NearsideDevice.getCountryCodes).mockReturnValue(codes);

  expect(createNamedDevice('Phone').getRegion()).toBe(expectedRegion);
});

test('the lifecycle reports that the screen turned on', () => {
  const listener = jest.fn();
  createAppLifecycle().onScreenOn(listener);

  NearsideDevice.emit('onScreenOn');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('only the active app state counts as the foreground', () => {
  const listener = jest.fn();
  createAppLifecycle().onForegroundChange(listener);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState('background');
  emitAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
