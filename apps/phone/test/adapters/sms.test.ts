import { NearsideSms } from '../../modules/nearside-sms';
import { createSmsRadio } from '../../src/platform/android/sms-radio';
import { createSmsStore } from '../../src/platform/android/sms-store';

jest.mock('../../modules/nearside-sms', () => ({
  NearsideSms: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const ROW = { table: 'sms', rowId: 7, box: 1, address: '+12025550143', subscriptionId: 2 };

function listMessages(rows) {
  jest.mocked(NearsideSms.listMessages).mockResolvedValue(rows);
  return createSmsStore().listMessages({ threadIds: null, maxCreatedAt: null, limit: 10 });
}

test('an SMS and an MMS with one row id get different ids', async () => {
  expect(await listMessages([ROW, { ...ROW, table: 'mms' }])).toMatchObject([
    { id: 'sms-7' },
    { id: 'mms-7' },
  ]);
});

test.each([
  [1, { status: 'received', sender: ROW.address }],
  [2, { status: 'sent', sender: null }],
  [4, { status: 'sending', sender: null }],
  [5, { status: 'failed', sender: null }],
])('box %i maps to %j', async (box, expected) => {
  expect(await listMessages([{ ...ROW, box }])).toMatchObject([expected]);
});

test('a missing subscription id is no SIM', async () => {
  expect(await listMessages([{ ...ROW, subscriptionId: -1 }])).toMatchObject([{ simId: null }]);
});

test('a revoked permission becomes permission_needed', async () => {
  jest.mocked(NearsideSms.listThreads).mockRejectedValue({ code: 'ERR_PERMISSION' });
  await expect(createSmsStore().listThreads()).rejects.toMatchObject({ code: 'permission_needed' });
});

test('each part has its own result, and an unlisted code is a carrier error', async () => {
  jest.mocked(NearsideSms.sendSms).mockResolvedValue([-1, 4, 5, 112]);
  expect(await createSmsRadio().sendSms(2, ROW.address, 'Hi')).toEqual([
    'sent',
    'no_service',
    'text_blocked',
    'carrier_error',
  ]);
});

test('a SIM without a readable name is named after its slot', async () => {
  jest
    .mocked(NearsideSms.listSims)
    .mockResolvedValue([
      { subscriptionId: 5, slotIndex: 1, name: null, number: '', isDefault: false },
    ]);
  expect(await createSmsRadio().listSims()).toEqual([
    { id: 5, name: 'SIM 2', number: null, isDefault: false },
  ]);
});
