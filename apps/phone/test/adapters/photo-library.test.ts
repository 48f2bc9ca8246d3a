import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPermissionsAsync, Query } from 'expo-media-library';
import { NearsidePhotos } from '../../modules/nearside-photos';
import { createPhotoLibrary } from '../../src/platform/android/photo-library';

jest.mock('../../modules/nearside-photos', () => ({
  NearsidePhotos: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({
  AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime' },
  MediaType: { IMAGE: 'image' },
  Query: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const PHOTO = { id: '7', modifiedAt: 1000 };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);

/** Sorts and limits as SQLite does: null is the smallest value. */
function mockAssets(rows) {
  const assets = rows.map(([id, creationTime, modificationTime]) => ({
    id: `content://media/external/images/media/${id}`,
    filename: `${id}.jpg`,
    creationTime,
    modificationTime,
  }));
  jest.mocked(Query).mockImplementation(() => {
    const orders = [];
    const compareAssets = (left, right) =>
      orders
        .map(
          ({ key, ascending }) => ((left[key] ?? -1) - (right[key] ?? -1)) * (ascending ? 1 : -1),
        )
        .find(Boolean) ?? 0;
    const query = {
      eq: () => query,
      orderBy: (order) => orders.push(order) && query,
      limit: (limit) => ({
        exeForMetadata: async () => [...assets].sort(compareAssets).slice(0, limit),
      }),
    };
    return query;
  });
  jest
    .mocked(NearsidePhotos.listFiles)
    .mockImplementation(async (ids) => ids.map((id) => ({ id, mime: 'image/jpeg', bytes: 9 })));
}

function mockRendering(details) {
  const source = { ...details, release: jest.fn() };
  const image = { saveAsync: async () => ({ uri: 'file:///cache/a.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  const file = { bytes: async () => JPEG_BYTES, delete: jest.fn() };
  jest.mocked(Image.loadAsync).mockResolvedValue(source);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(File).mockReturnValue(file);
  return { source, image, context, file };
}

test('a picture without a capture time is ordered by its modification time', async () => {
  mockAssets([
    [1, 10, 99],
    [2, 50, 99],
    [3, 30, 99],
    [4, null, 40],
    [5, null, 5],
  ]);

  expect(await createPhotoLibrary().listNewest(2)).toMatchObject([
    { id: '2', takenAt: 50, bytes: 9 },
    { id: '4', takenAt: 40, name: '4.jpg' },
  ]);
});

test('a photo that is deleted between the queries is omitted', async () => {
  mockAssets([[1, 10, 99]]);
  jest.mocked(NearsidePhotos.listFiles).mockResolvedValue([]);

  expect(await createPhotoLibrary().listNewest(1)).toEqual([]);
});

test('a rendition is decoded at its own size', async () => {
  const { source } = mockRendering({ width: 240, height: 320 });

  expect(await createPhotoLibrary().renderJpeg(PHOTO, 320)).toBe(JPEG_BYTES);
  expect(Image.loadAsync).toHaveBeenLastCalledWith(expect.stringContaining('/media/7?'), {
    maxWidth: 320,
    maxHeight: 320,
  });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(source);
});

test('an animation is loaded from its URI and scaled by its longer edge', async () => {
  const { context } = mockRendering({ width: 400, height: 900, isAnimated: true });

  await createPhotoLibrary().renderJpeg(PHOTO, 320);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String));
  expect(context.resize).toHaveBeenCalledWith({ height: 320 });
});

test('rendering leaves no bitmap and no file behind', async () => {
  const { source, image, context, file } = mockRendering({ width: 240, height: 320 });

  await createPhotoLibrary().renderJpeg(PHOTO, 320);

  for (const cleanUp of [source.release, image.release, context.release, file.delete])
    expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('a decoding failure is picture_unreadable', async () => {
  jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load the image'));

  await expect(createPhotoLibrary().renderJpeg(PHOTO, 320)).rejects.toMatchObject({
    code: 'picture_unreadable',
  });
});

test.each([
  ['limited', true],
  ['all', false],
  ['none', false],
])('the access privilege %s is partial: %s', async (accessPrivileges, expected) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ accessPrivileges });

  expect(await createPhotoLibrary().hasPartialAccess()).toBe(expected);
});
