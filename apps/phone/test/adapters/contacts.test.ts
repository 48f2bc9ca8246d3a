import { NearsideContacts } from '../../modules/nearside-contacts';
import { createContacts } from '../../src/platform/android/contacts';

jest.mock('../../modules/nearside-contacts', () => ({
  NearsideContacts: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test('the avatar id changes with the picture’s file', async () => {
  jest.mocked(NearsideContacts.listNumbers).mockResolvedValue([
    { photoId: '3', photoFileId: '8' },
    { photoId: '3', photoFileId: '9' },
    { photoId: null, photoFileId: null },
  ]);
  expect(await createContacts().listNumbers()).toEqual([
    { avatarId: '3:8' },
    { avatarId: '3:9' },
    { avatarId: null },
  ]);
});

test('an avatar is read from its photo row', async () => {
  const bytes = new Uint8Array([1]);
  jest
    .mocked(NearsideContacts.readPhoto)
    .mockImplementation(async (photoId) => (photoId === '3' ? bytes : null));
  expect(await createContacts().readAvatar('3:8')).toEqual({ bytes, mime: 'image/jpeg' });
});

test('a deleted avatar is not_found', async () => {
  jest.mocked(NearsideContacts.readPhoto).mockResolvedValue(null);
  await expect(createContacts().readAvatar('4:')).rejects.toMatchObject({ code: 'not_found' });
});
