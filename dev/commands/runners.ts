import { execa } from 'execa';
import { findEmulatorConfig } from '../devices/emulator-backend';
import { startEmulators } from '../emulators';
import { ROOT_DIRECTORY, waitForShutdown } from '../process';

/** Runs a locally installed tool on this terminal. Returns whether it succeeded. */
export async function runTool(
  command: string,
  args: string[],
  cwd = ROOT_DIRECTORY,
): Promise<boolean> {
  const { failed } = await execa(command, args, {
    cwd,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return !failed;
}

/** Runs `task` with the emulators' variables set, and starts the emulators unless they already are. */
export async function runWithEmulators<Result>(task: () => Promise<Result>): Promise<Result> {
  if (findEmulatorConfig()) return task();

  // The emulators stop on `exit`, which a signal's default action skips.
  void waitForShutdown().then(() => process.exit(130));
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  Object.assign(process.env, emulators.environment);
  try {
    return await task();
  } finally {
    await emulators.stop();
  }
}
