import { resolve } from 'node:path';
import { formatBytes } from '@nearside/design';
import { parseTypedPath } from '../../main/os/typed-path';
import { defineCommand, type CommandContext } from '../command';
import { findPhoto } from '../find-photo';
import { followJob } from '../follow-job';

export const pullPhotoCommand = defineCommand({
  name: 'pull-photo',
  description: 'Save the original of a photo on this computer',
  configure: (command) =>
    command.argument('<name>', 'the name or id that list-photos shows').option(
      '--output-directory <directory>',
      'where to save it (default: the download folder)',
      // A shell leaves the `~` of `--output-directory=~/Pictures` unexpanded.
      (text) => resolve(parseTypedPath(text)),
    ),
  async run({
    api,
    args: [query = ''],
    options,
    selectPhone,
    print,
  }: CommandContext<{ outputDirectory?: string }>) {
    const { pairingId } = await selectPhone();
    const { photos } = await api.photos.list.query({ pairingId });
    const id = await api.photos.pull.mutate({
      pairingId,
      id: findPhoto(photos, query).id,
      outputDirectory: options.outputDirectory,
    });
    const { status, bytes, route, savedFiles } = await followJob(api, { pairingId, id });
    const path = savedFiles[0]?.uri;
    print({ id, status, path, bytes, route }, [`Saved ${path} (${formatBytes(bytes)})`]);
  },
});
