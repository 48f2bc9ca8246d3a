import { GB } from '@nearside/protocol';
import { getSharedPayloads } from 'expo-sharing';
import { NearsideFiles } from '../../modules/nearside-files';
import { createFiles } from '../../src/platform/android/files';
import { createShareIntake } from '../../src/platform/android/share-intake';

jest.mock('../../modules/nearside-files', () => ({
  NearsideFiles: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const native = jest.mocked(NearsideFiles);
const REPORT = { name: 'Q1/Q2.pdf', mime: 'application/pdf', size: 0, modifiedAt: null };

beforeEach(() => jest.resetAllMocks());

test('a source without a size is measured from its copy', async () => {
  native.describe
    .mockResolvedValueOnce(REPORT)
    .mockResolvedValueOnce({ ...REPORT, name: 'source', size: 990, modifiedAt: 5 });
  native.retainSource.mockResolvedValue('file:///copy');

  expect(await createFiles().retainSource('content://cloud/1')).toEqual({
    uri: 'file:///copy',
    path: 'Q1_Q2.pdf',
    mime: 'application/pdf',
    size: 990,
    modifiedAt: 5,
  });
});

test('a source over 1 GB is refused before it is copied', async () => {
  native.describe.mockResolvedValue({ ...REPORT, size: GB + 1 });

  await expect(createFiles().retainSource('content://a')).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(native.retainSource).not.toHaveBeenCalled();
});

test('a native error keeps its cause', async () => {
  native.prepareStaging.mockRejectedValue(
    Object.assign(new Error('full'), { code: 'ERR_STORAGE_FULL' }),
  );

  await expect(createFiles().getStagingArea('job', null).prepare(1)).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test.each([
  ['image/jpeg', 'Pictures/Trip'],
  ['image/svg+xml', 'Download/Trip'],
])('a file of type %s is published in %s', async (mime, relativePath) => {
  native.publishStaged.mockResolvedValue({ uri: 'content://media/1', name: 'a' });

  await createFiles()
    .getStagingArea('job', null)
    .publish(0, { directories: ['Trip'], name: 'a', mime, modifiedAt: 1 });

  expect(native.publishStaged).toHaveBeenCalledWith('job', 0, {
    relativePath,
    name: 'a',
    mime,
    modifiedAt: 1,
  });
});

test.each([
  [{ shareType: 'url', value: 'https://example.com', mimeType: 'text/plain' }, 'text'],
  [{ shareType: 'text', value: 'content://files/1', mimeType: 'text/csv' }, 'file'],
] as const)('the shared payload %j is a %s item', (payload, type) => {
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);

  expect(createShareIntake().takeItems()).toMatchObject([{ type }]);
});

test('a shared plain text file is a file item', () => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);
  native.takeSharedTextFile.mockReturnValue('content://files/2');

  expect(createShareIntake().takeItems()).toEqual([
    { type: 'file', uri: 'content://files/2', mime: 'text/plain' },
  ]);
});
