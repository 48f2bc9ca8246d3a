import { NearsideDiscovery } from '../../modules/nearside-discovery';
import { createDiscovery } from '../../src/platform/android/discovery';

jest.mock('../../modules/nearside-discovery', () => ({
  NearsideDiscovery: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

afterEach(() => {
  jest.clearAllMocks();
  NearsideDiscovery.removeAllListeners('onServiceResolved');
});

test('each browse restarts the native one, so that it hears of known services', () => {
  const discovery = createDiscovery();

  discovery.browse(jest.fn());
  discovery.browse(jest.fn());

  expect(jest.mocked(NearsideDiscovery.start).mock.calls).toEqual([
    ['_nearside._tcp'],
    ['_nearside._tcp'],
  ]);
});

test('each address except a link-local IPv6 one becomes an endpoint', () => {
  const onEndpoint = jest.fn();
  createDiscovery().browse(onEndpoint);

  NearsideDiscovery.emit('onServiceResolved', {
    addresses: ['192.0.2.7', 'fe80::1%wlan0', '2001:db8::7'],
    port: 4100,
  });

  expect(onEndpoint.mock.calls.flat()).toEqual([
    { address: '192.0.2.7', port: 4100 },
    { address: '2001:db8::7', port: 4100 },
  ]);
});

test('the native browse stops only with the last of several browses', () => {
  const discovery = createDiscovery();
  const stopFirst = discovery.browse(jest.fn());
  const stopSecond = discovery.browse(jest.fn());

  stopFirst();
  expect(NearsideDiscovery.stop).not.toHaveBeenCalled();
  stopSecond();
  expect(NearsideDiscovery.stop).toHaveBeenCalledTimes(1);
});
