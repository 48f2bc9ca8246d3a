import { join } from 'node:path';
import { Command } from 'commander';
import {
  bundleHeadless,
  COMPANION_FLAGS,
  getPairingArgs,
  INTERPRETER_FLAGS,
  readListeningReport,
  spawnHeadless,
} from '../headless/processes';
import { resolveUserPath, waitForShutdown } from '../process';

const { dataDirectory, interpreter } = new Command('npm run dev:headless --')
  .description('Runs the companion and the phone runtime as two paired processes.')
  .requiredOption('--data-directory <path>', 'holds desktop/ and phone/', resolveUserPath)
  .option('--interpreter', 'run the phone without the JIT compilers, at about Hermes’s speed')
  .parse()
  .opts<{ dataDirectory: string; interpreter?: true }>();

const desktop = spawnHeadless('desktop', ['--data-directory', join(dataDirectory, 'desktop')], {
  nodeFlags: COMPANION_FLAGS,
  bundlePath: await bundleHeadless('desktop'),
});
const report = await readListeningReport(desktop);
const phone = spawnHeadless(
  'phone',
  ['--data-directory', join(dataDirectory, 'phone'), ...getPairingArgs(report)],
  { nodeFlags: interpreter ? INTERPRETER_FLAGS : [], bundlePath: await bundleHeadless('phone') },
);
const processes = [desktop, phone];

await Promise.all(processes.map(({ waitForLine }) => waitForLine('ready')));
// The signal handlers must exist before a caller sees `ready`.
const shutdown = waitForShutdown();
console.log(`desktop pid ${desktop.child.pid}\nphone pid ${phone.child.pid}\nready`);

await Promise.race([shutdown, desktop.exited, phone.exited]);
const hasFailed = processes.some(({ child }) => child.exitCode || child.signalCode);
await Promise.all(processes.map(({ stop }) => stop()));
process.exit(hasFailed ? 1 : 0);
