import { hasErrorCode } from '../main/storage/files';
import { runCli } from './run-cli';

// npm runs a script in the repository's root; relative paths mean the directory it was typed in.
if (process.env.npm_lifecycle_event === 'cli' && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

// A reader such as `head` closes the pipe when it has read enough.
process.stdout.on('error', (error) => {
  if (!hasErrorCode(error, 'EPIPE')) throw error;
});

process.exitCode = await runCli(process.argv.slice(2), {
  writeOut: (text) => process.stdout.write(text),
  writeErr: (text) => process.stderr.write(text),
});
