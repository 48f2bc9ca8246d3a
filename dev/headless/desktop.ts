// The companion without a window. It prints `listening <JSON>`, then `ready` once a phone is
// connected. While it has no pairing, the JSON holds a QR code whose first user is allowed.
import { systemScheduler } from '@nearside/link';
import { Command } from 'commander';
import { startDesktop } from '../devices/desktop';
import { loadEmulatorBackend } from '../devices/emulator-backend';
import { allowPairing, createOffer, waitUntilConnected } from '../devices/pairing';
import { resolveUserPath, waitForShutdown } from '../process';
import type { ListeningReport } from './processes';

const options = new Command()
  .requiredOption('--data-directory <path>', 'the companion’s data directory', resolveUserPath)
  .option('--host <address>', 'the address to listen on and to put in the QR code', '127.0.0.1')
  .option('--port <number>', 'the LAN port; by default the remembered one, or a free one', Number)
  .option('--ui-directory <path>', 'the built UI to serve', resolveUserPath)
  .option('--emulators', 'use the running Firebase emulators as the backend')
  .parse()
  .opts<{
    dataDirectory: string;
    host: string;
    port?: number;
    uiDirectory?: string;
    emulators?: true;
  }>();

const { dataDirectory, host, port, uiDirectory } = options;
const createBackend = options.emulators ? await loadEmulatorBackend() : null;
const desktop = await startDesktop(
  { dataDirectory, clock: systemScheduler, createBackend },
  { host, port, uiDirectory, addresses: [host], onQuit: () => process.exit(0) },
);
void waitForShutdown()
  .then(desktop.stop)
  .then(() => process.exit(0));

const [peer] = desktop.link.store.getState().peers;
const report: ListeningReport = {
  endpoint: { address: host, port: desktop.lanPort },
  uiUrl: desktop.uiUrl,
  qrCode: peer ? null : (await createOffer(desktop.link)).qrCode,
};
console.log(`listening ${JSON.stringify(report)}`);

await (peer ? waitUntilConnected(desktop.link, peer.pairingId) : allowPairing(desktop.link));
console.log('ready');
