import { fetch } from 'expo/fetch';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createLanClient } from '../../src/platform/android/lan-client';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const REQUEST = {
  url: 'http://192.0.2.7:4100/chunks',
  headers: { authorization: 'token' },
  body: new Uint8Array([1, 2]),
  signal: new AbortController().signal,
};

function mockResponse(status: number, bytes: number[], contentLength = bytes.length) {
  jest.mocked(fetch).mockResolvedValue({
    status,
    headers: new Headers({ 'content-length': String(contentLength) }),
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
  } as never);
}

test('a post passes its bytes, headers and signal, and follows no redirect', async () => {
  mockResponse(200, []);

  await createLanClient().post(REQUEST);

  const { url, ...options } = REQUEST;
  expect(fetch).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ ...options, method: 'POST', redirect: 'error' }),
  );
});

test('an error status resolves with the response', async () => {
  mockResponse(403, [7]);

  expect(await createLanClient().post(REQUEST)).toEqual({ status: 403, body: new Uint8Array([7]) });
});

test('a truncated body rejects', async () => {
  mockResponse(200, [7], 2);

  await expect(createLanClient().post(REQUEST)).rejects.toThrow('Content-Length 2');
});

test('a socket that is closed while it connects is closed again when it opens', () => {
  // Jest's environment has Node's WebSocket, or none.
  globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
  const { connect, close } = NativeModules.WebSocketModule;
  createLanClient().openSocket('ws://192.0.2.7:4100').close();
  close.mockClear();

  DeviceEventEmitter.emit('websocketOpen', { id: connect.mock.lastCall[3], protocol: '' });

  expect(close).toHaveBeenCalledTimes(1);
});
