import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { createAppCache } from '../../src/platform/android/app-cache';

jest.mock('expo-file-system', () => ({ Directory: class {}, Paths: {} }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const createDirectory = (entries) =>
  Object.assign(new Directory(), { list: () => entries, delete: jest.fn() });

test('nested files are deleted and their directories are kept', async () => {
  const file = { delete: jest.fn() };
  const directory = createDirectory([file]);
  Object.assign(Paths, { cache: createDirectory([directory]) });

  await createAppCache().clear();

  expect(file.delete).toHaveBeenCalled();
  expect(directory.delete).not.toHaveBeenCalled();
});

test('the decoded photos are deleted', async () => {
  Object.assign(Paths, { cache: createDirectory([]) });

  await createAppCache().clear();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
