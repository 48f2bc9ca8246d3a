import { NearsidePermissions } from '../../modules/nearside-permissions';
import { createPermissions } from '../../src/platform/android/permissions';
import { setApiLevel } from './api-level';

jest.mock('../../modules/nearside-permissions', () => ({
  NearsidePermissions: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const native = jest.mocked(NearsidePermissions);

beforeEach(() => {
  jest.resetAllMocks();
  setApiLevel(36);
  native.hasSystemFeature.mockReturnValue(true);
  native.getRuntimeStatuses.mockResolvedValue(['denied']);
});

test.each([
  ['sms', 36, ['READ_SMS', 'SEND_SMS']],
  ['phone', 36, ['READ_PHONE_STATE', 'CALL_PHONE', 'ANSWER_PHONE_CALLS', 'READ_CALL_LOG']],
  ['contacts', 36, ['READ_CONTACTS']],
  ['photos', 32, ['READ_EXTERNAL_STORAGE', 'ACCESS_MEDIA_LOCATION']],
  ['photos', 33, ['READ_MEDIA_IMAGES', 'ACCESS_MEDIA_LOCATION']],
  ['photos', 34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED', 'ACCESS_MEDIA_LOCATION']],
  ['bluetooth', 30, ['BLUETOOTH']],
  ['bluetooth', 31, ['BLUETOOTH_CONNECT']],
  ['postNotifications', 33, ['POST_NOTIFICATIONS']],
] as const)('%s on API level %i prompts for %j', async (permission, apiLevel, expectedNames) => {
  setApiLevel(apiLevel);

  await createPermissions().request(permission);

  expect(native.requestRuntimePermissions).toHaveBeenCalledWith(
    expectedNames.map((name) => `android.permission.${name}`),
  );
});

test.each([
  ['notificationAccess', 'notificationListener'],
  ['accessibility', 'accessibility'],
  ['background', 'batteryExemption'],
  ['postNotifications', 'appNotifications'],
] as const)('%s on Android 12 opens the %s settings', async (permission, expectedAccess) => {
  setApiLevel(31);

  await createPermissions().request(permission);

  expect(native.openSpecialAccessSettings).toHaveBeenCalledWith(expectedAccess);
});

test.each([
  ['sms', ['granted', 'granted'], 'granted'],
  ['sms', ['granted', 'denied'], 'denied'],
  ['sms', ['granted', 'blocked'], 'blocked'],
  ['phone', ['denied', 'denied', 'denied', 'blocked'], 'denied'],
  ['photos', ['blocked', 'granted'], 'granted'],
  ['photos', ['blocked', 'blocked'], 'blocked'],
] as const)('%s with the statuses %j is %s', async (permission, statuses, expectedStatus) => {
  native.getRuntimeStatuses.mockResolvedValue([...statuses]);

  expect(await createPermissions().getStatus(permission)).toBe(expectedStatus);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('special access that reads %s is %s', async (hasAccess, expectedStatus) => {
  native.hasSpecialAccess.mockResolvedValue(hasAccess);

  expect(await createPermissions().getStatus('background')).toBe(expectedStatus);
});

test('sms is unavailable on a device without telephony', async () => {
  native.hasSystemFeature.mockImplementation((name) => name !== 'android.hardware.telephony');

  expect(await createPermissions().getStatus('sms')).toBe('unavailable');
});

test('requesting a blocked permission opens App info', async () => {
  native.getRuntimeStatuses.mockResolvedValue(['blocked']);

  await createPermissions().request('contacts');

  expect(native.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a refusal that blocks the permission does not open App info', async () => {
  native.getRuntimeStatuses.mockResolvedValueOnce(['denied']).mockResolvedValue(['blocked']);

  await createPermissions().request('contacts');

  expect(native.openAppSettings).not.toHaveBeenCalled();
});

test('a change of special access reaches the listener', () => {
  const listener = jest.fn();
  createPermissions().onChange(listener);

  NearsidePermissions.emit('onSpecialAccessChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
