import { NearsideNetwork } from '../../modules/nearside-network';
import { createNetwork } from '../../src/platform/android/network';

jest.mock('../../modules/nearside-network', () => ({
  NearsideNetwork: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test('the state is read from the native module at each call', () => {
  const network = createNetwork();
  jest.mocked(NearsideNetwork.getState).mockReturnValue({ type: 'wifi', isMetered: true });

  expect(network.getState()).toEqual({ type: 'wifi', isMetered: true });
});

test('a listener receives changes until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().onChange(listener);

  NearsideNetwork.emit('onChange');
  unsubscribe();
  NearsideNetwork.emit('onChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
