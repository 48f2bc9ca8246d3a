import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { AppCache } from '../app-cache';

/** Keeps the directories, because some libraries create theirs only once in a process. */
function deleteFiles(directory: Directory): void {
  for (const entry of directory.list()) {
    if (entry instanceof Directory) deleteFiles(entry);
    else entry.delete();
  }
}

export function createAppCache(): AppCache {
  return {
    async clear() {
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
      deleteFiles(Paths.cache);
    },
  };
}
