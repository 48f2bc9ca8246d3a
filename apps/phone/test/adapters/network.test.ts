import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { NearsideNetwork } from '../../modules/nearside-network';
import { createNetwork } from '../../src/platform/android/network';

jest.mock('../../modules/nearside-network', () => ({
  NearsideNetwork: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise(setImmediate);

async function startNetwork(type: NetworkStateType) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });
  const network = createNetwork();
  await flushPromises();
  const listener = jest.fn();
  const [emitExpoState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { network, listener, emitExpoState, unsubscribe: network.onChange(listener) };
}

afterEach(() => NearsideNetwork.removeAllListeners('onChange'));

test.each([
  [NetworkStateType.WIFI, 'wifi'],
  [NetworkStateType.CELLULAR, 'cellular'],
  [NetworkStateType.ETHERNET, 'ethernet'],
  [NetworkStateType.VPN, 'other'],
  [NetworkStateType.NONE, 'none'],
])('the network type %s is reported as %s', async (type, expectedType) => {
  const { network } = await startNetwork(type);

  expect(network.getState().type).toBe(expectedType);
});

test('the metered flag is read from the native module at each call', async () => {
  const { network } = await startNetwork(NetworkStateType.WIFI);
  jest.mocked(NearsideNetwork.isMetered).mockReturnValue(true);

  expect(network.getState().isMetered).toBe(true);
});

test('a change of type reaches the listener', async () => {
  const { listener, emitExpoState } = await startNetwork(NetworkStateType.WIFI);

  emitExpoState({ type: NetworkStateType.CELLULAR });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a change of signal strength is not reported', async () => {
  const { listener, emitExpoState } = await startNetwork(NetworkStateType.WIFI);

  emitExpoState({ type: NetworkStateType.WIFI });

  expect(listener).not.toHaveBeenCalled();
});

test('a change of address is reported although the type is unchanged', async () => {
  const { listener } = await startNetwork(NetworkStateType.WIFI);

  NearsideNetwork.emit('onChange');
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the type is read again when Android unblocks the app', async () => {
  const { network } = await startNetwork(NetworkStateType.NONE);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: NetworkStateType.WIFI });

  NearsideNetwork.emit('onChange');
  await flushPromises();

  expect(network.getState().type).toBe('wifi');
});

test('a listener receives nothing after it unsubscribes', async () => {
  const { listener, emitExpoState, unsubscribe } = await startNetwork(NetworkStateType.WIFI);

  unsubscribe();
  emitExpoState({ type: NetworkStateType.NONE });

  expect(listener).not.toHaveBeenCalled();
});
