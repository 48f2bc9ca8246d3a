import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_UNAUTHENTICATED_COUNT } from '@nearside/desktop/src/main/lan/connection-guard';
import { withCompanion } from '@nearside/desktop/src/main/instance/connect';
import { startNodePhone } from '@nearside/dev/devices/node-phone';
import { pairWithQrCode } from '@nearside/dev/devices/pairing';
import {
  bundleHeadless,
  readListeningReport,
  spawnHeadless,
} from '@nearside/dev/headless/processes';
import { systemScheduler } from '@nearside/link';
import { createKeyPair, createSignedEvent, KB, MAX_ENVELOPE_LENGTH, MB } from '@nearside/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { RECIPIENT } from './user';

const MAX_HEAP_MB = 128;
/** Also covers buffers, which are outside the heap. Linux enforces it. */
const MAX_DATA_BYTES = 512 * MB;
/** From Node 24, V8 reserves this much more address space for code, which the limit also counts. */
const EXTRA_CODE_RANGE_BYTES = parseInt(process.versions.node, 10) >= 24 ? 384 * MB : 0;
const DATA_LIMIT_KB = (MAX_DATA_BYTES + EXTRA_CODE_RANGE_BYTES) / KB;
const CONNECTION_COUNT = 2 * MAX_UNAUTHENTICATED_COUNT;
/** On every connection together, this is twice the cap. */
const PAYLOAD = Buffer.alloc((2 * MAX_DATA_BYTES) / CONNECTION_COUNT, 'x');

const directory = mkdtempSync(join(tmpdir(), 'nearside-cap-'));
const dataDirectory = join(directory, 'desktop');
let companion, phone, pairingId, lanPort, apiPort;

beforeAll(async () => {
  companion = spawnHeadless('desktop', ['--data-directory', dataDirectory], {
    commandPrefix: ['sh', '-c', `ulimit -d ${DATA_LIMIT_KB} && exec "$@"`, 'sh'],
    nodeFlags: [`--max-old-space-size=${MAX_HEAP_MB}`],
    bundlePath: await bundleHeadless('desktop'),
  });
  const { endpoint, uiUrl, qrCode } = await readListeningReport(companion);
  [lanPort, apiPort] = [endpoint.port, Number(new URL(uiUrl).port)];
  phone = await startNodePhone({
    directory: join(directory, 'phone'),
    clock: systemScheduler,
    createBackend: null,
  });
  pairingId = await pairWithQrCode(phone.runtime, qrCode);
}, 120_000);

afterAll(async () => {
  await phone?.dispose();
  await companion.stop();
  rmSync(directory, { recursive: true, force: true });
});

const UPGRADE_HEAD =
  'GET /link HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
  'Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n';

/** The header of a masked text frame that declares `byteCount` bytes. */
function createFrameHeader(byteCount) {
  const header = Buffer.from([0x81, 0xff, ...Array(12).fill(0)]);
  header.writeBigUInt64BE(BigInt(byteCount), 2);
  return header;
}

const createPostHead = (path) =>
  `POST ${path} HTTP/1.1\r\nHost: x\r\nContent-Length: ${PAYLOAD.length}\r\n\r\n`;

async function expectTextToBeSent() {
  const outcome = await withCompanion(dataDirectory, async (api) => {
    const { id } = await api.messages.send.mutate({ pairingId, to: [RECIPIENT], body: 'Hello' });
    return api.messages.waitForOutcome.query({ pairingId, id });
  });
  expect(outcome.status).toBe('sent');
}

test.each([
  ['oversized frames', () => lanPort, [UPGRADE_HEAD, createFrameHeader(PAYLOAD.length)]],
  ['frames at the limit', () => lanPort, [UPGRADE_HEAD, createFrameHeader(MAX_ENVELOPE_LENGTH)]],
  ['endless headers', () => lanPort, ['GET / HTTP/1.1\r\nX-Padding: ']],
  ['oversized offer lookups', () => lanPort, [createPostHead('/offer')]],
  ['chunks of an unknown stream', () => lanPort, [createPostHead(`/chunks/${'0'.repeat(32)}/0`)]],
  ['API requests without the token', () => apiPort, [createPostHead('/api/files/upload')]],
])(
  'a capped companion serves its phone during a flood of %s',
  async (_name, getPort, heads) => {
    const connections = Array.from({ length: CONNECTION_COUNT }, () =>
      connect(getPort(), '127.0.0.1'),
    );
    try {
      await Promise.all(
        connections.map(async (connection) => {
          await once(connection.on('error', () => {}).resume(), 'connect');
          for (const bytes of [...heads, PAYLOAD]) connection.write(bytes);
        }),
      );
      await expectTextToBeSent();
    } finally {
      connections.forEach((connection) => connection.destroy());
    }
  },
  90_000,
);

test('a capped companion closes a socket that sends forged handshakes for its pairing', async () => {
  const step = JSON.stringify({ step: 'announce' });
  const forgery = JSON.stringify(createSignedEvent('handshake', pairingId, step, createKeyPair()));
  const socket = new WebSocket(`ws://127.0.0.1:${lanPort}/link`).on('error', () => {});
  await once(socket, 'open');
  for (let count = 0; count < 20; count++) socket.send(forgery);
  await once(socket, 'close');
  await expectTextToBeSent();
});
