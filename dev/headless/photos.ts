import { watch, type FSWatcher } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { createSerialQueue } from '@nearside/link';
import type { SimulatedPhone } from '../stand-ins/phone';
import type { HeadlessBehavior } from './behavior';

/** Keeps `library` equal to the images below `root`, until the result is called. */
export async function watchPictures(library: SimulatedPhone['photoLibrary'], root: string) {
  const watchers = new Map<string, FSWatcher>();
  const enqueue = createSerialQueue();

  function forgetPath(path: string) {
    watchers.get(path)?.close();
    watchers.delete(path);
    library.forgetFiles((uri) => uri === path || uri.startsWith(path + sep));
  }

  async function scanDirectory(directory: string) {
    if (watchers.has(directory)) return;
    const watcher = watch(directory, { persistent: false }, (_event, name) => {
      if (name) void enqueue(() => scanPath(join(directory, name)));
    });
    watchers.set(directory, watcher);
    for (const name of await readdir(directory)) await scanPath(join(directory, name));
  }

  async function scanPath(path: string) {
    try {
      await ((await stat(path)).isDirectory() ? scanDirectory(path) : library.scanFile(path));
    } catch {
      // The path was deleted or is unreadable.
      forgetPath(path);
    }
  }

  await mkdir(root, { recursive: true });
  await enqueue(() => scanDirectory(root));
  return () => watchers.forEach((watcher) => watcher.close());
}

/** Makes `Pictures` the photo library. */
export const photosBehavior: HeadlessBehavior = {
  async beforeStart({ phone, directory }) {
    await watchPictures(phone.photoLibrary, join(directory, 'Pictures'));
  },
};
