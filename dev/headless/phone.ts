// The phone runtime without screens. It prints `ready` once it is connected to a computer.
import { systemScheduler } from '@nearside/link';
import { endpointSchema, type Endpoint } from '@nearside/protocol';
import { Command } from 'commander';
import { loadEmulatorBackend } from '../devices/emulator-backend';
import { startNodePhone } from '../devices/node-phone';
import { pairWithQrCode, waitUntilConnected } from '../devices/pairing';
import { resolveUserPath, waitForShutdown } from '../process';
import { HEADLESS_BEHAVIORS } from './behaviors';

const parseEndpoint = (json: string) => endpointSchema.parse(JSON.parse(json));

const {
  dataDirectory: directory,
  qrCode,
  endpoint,
  emulators,
} = new Command()
  .requiredOption('--data-directory <path>', 'the phone’s data directory', resolveUserPath)
  .option('--qr-code <text>', 'pair with the computer that shows this code')
  .option('--endpoint <json>', 'the {"address", "port"} that discovery reports', parseEndpoint)
  .option('--emulators', 'use the running Firebase emulators as the backend')
  .parse()
  .opts<{ dataDirectory: string; qrCode?: string; endpoint?: Endpoint; emulators?: true }>();

const createBackend = emulators ? await loadEmulatorBackend() : null;
const phone = await startNodePhone(
  { directory, clock: systemScheduler, createBackend },
  {
    async prepare(standIns) {
      if (endpoint) standIns.discovery.setAnnouncements([endpoint]);
      for (const behavior of HEADLESS_BEHAVIORS)
        await behavior.beforeStart?.({ phone: standIns, directory });
    },
  },
);
void waitForShutdown()
  .then(phone.dispose)
  .then(() => process.exit(0));

const { runtime } = phone;
for (const behavior of HEADLESS_BEHAVIORS)
  await behavior.afterStart?.({ phone, directory, runtime });

if (qrCode) {
  await pairWithQrCode(runtime, qrCode);
} else {
  const peer = runtime.link.store.getState().peers.at(-1);
  if (!peer) throw new Error(`${directory} holds no pairing, and --qr-code is missing`);
  await waitUntilConnected(runtime.link, peer.pairingId);
}
console.log('ready');
