import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory';

/** Starts a bus with no activatable services for the current test, and returns its address. */
export async function startPrivateBus() {
  const directory = createTemporaryDirectory();
  const address = `unix:path=${join(directory, 'bus')}`;
  const configPath = join(directory, 'bus.conf');
  writeFileSync(
    configPath,
    `<busconfig><listen>${address}</listen><policy context="default">
       <allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>
     </policy></busconfig>`,
  );
  const daemon = spawn('dbus-daemon', [`--config-file=${configPath}`, '--print-address']);
  onTestFinished(() => void daemon.kill());
  await once(daemon, 'spawn');
  await once(daemon.stdout, 'data');
  return address;
}
