import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { formatBytes } from '@nearside/design';
import { formatFileCount } from '@nearside/link/transfer';
import { defineCommand, type CommandContext } from '../command';
import { CliError } from '../errors';
import { followJob } from '../follow-job';

export const sendFileCommand = defineCommand({
  name: 'send-file',
  description: 'Send files and folders to the phone',
  configure: (command) =>
    command.argument('<path...>', 'files and folders, which are sent as one batch'),
  async run({ api, args, selectPhone, print }: CommandContext) {
    const missingPath = args.find((path) => !existsSync(path));
    if (missingPath !== undefined)
      throw new CliError(`No such file or folder: ${missingPath}`, 'source_missing');

    const { pairingId, name } = await selectPhone();
    const id = await api.files.sendPaths.mutate({
      pairingId,
      paths: args.map((path) => resolve(path)),
    });
    const { status, fileCount, bytes, route } = await followJob(api, { pairingId, id });
    print({ id, status, fileCount, bytes, route }, [
      `Sent ${formatFileCount(fileCount)} (${formatBytes(bytes)}) to ${name}`,
    ]);
  },
});
