import { NearsideStatus } from '../../modules/nearside-status';
import { createStatusMonitor } from '../../src/platform/android/status-monitor';

jest.mock('../../modules/nearside-status', () => ({
  NearsideStatus: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test.each([
  ['an empty battery on external power is charging', 0, { percent: 0, isCharging: true }],
  ['a device without a battery reports none', null, null],
])('%s', async (_title, batteryPercent, battery) => {
  jest
    .mocked(NearsideStatus.readStatus)
    .mockResolvedValue({ batteryPercent, isPluggedIn: true, isDoNotDisturbOn: true });

  expect(await createStatusMonitor().readStatus()).toEqual({ battery, isDoNotDisturbOn: true });
});
