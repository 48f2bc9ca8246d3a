import { NearsideBluetooth } from '../../modules/nearside-bluetooth';
import { NearsideCalls } from '../../modules/nearside-calls';
import { createBluetooth } from '../../src/platform/android/bluetooth';
import { createTelephony } from '../../src/platform/android/telephony';

jest.mock('../../modules/nearside-calls', () => ({
  NearsideCalls: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));
jest.mock('../../modules/nearside-bluetooth', () => ({
  NearsideBluetooth: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const ROW = {
  id: '7',
  number: '2025550143',
  presentation: 1,
  type: 1,
  date: 1000,
  durationSeconds: 5,
  isNew: false,
};

async function readEntry(fields) {
  jest.mocked(NearsideCalls.readCallLog).mockResolvedValue([{ ...ROW, ...fields }]);
  return (await createTelephony().listRecentCalls(1))[0];
}

test('a listener gets the current line state, then each change', () => {
  const listener = jest.fn();
  jest.mocked(NearsideCalls.getLineState).mockReturnValue('offHook');

  createTelephony().onLineChange(listener);
  NearsideCalls.emit('onLineChange', { state: 'ringing', number: '2025550143' });

  expect(listener.mock.calls).toEqual([
    [{ state: 'offHook', number: null }],
    [{ state: 'ringing', number: '2025550143' }],
  ]);
});

test.each([
  [2, 'outgoing'],
  [3, 'missed'],
  [5, 'rejected'],
  [100, 'incoming'],
])('call log type %i is %s', async (type, kind) => {
  expect(await readEntry({ type })).toMatchObject({ kind, durationMs: 5000 });
});

test.each([
  [2, ''],
  [3, null],
])('presentation %i gives the number %p', async (presentation, number) => {
  expect(await readEntry({ presentation, number: '-2' })).toMatchObject({ number });
});

test('a missing Bluetooth permission is permission_needed', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PERMISSION' });
  jest.mocked(NearsideBluetooth.getState).mockRejectedValue(error);

  await expect(createBluetooth().getState()).rejects.toMatchObject({ code: 'permission_needed' });
});

test('a call without the phone permission is permission_needed', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PERMISSION' });
  jest.mocked(NearsideCalls.placeCall).mockRejectedValue(error);

  await expect(createTelephony().placeCall('2025550143')).rejects.toMatchObject({
    code: 'permission_needed',
  });
});

test('a change of the call log reaches the listener', () => {
  const listener = jest.fn();
  createTelephony().onRecentCallsChange(listener);

  NearsideCalls.emit('onCallLogChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
