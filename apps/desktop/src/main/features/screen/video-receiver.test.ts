import { EventEmitter } from 'node:events';
import type { CipherKey } from '@nearside/link/transfer';
import { createRandomBytes } from '@nearside/protocol';
import { createControlPacket, sealVideoPacket } from '@nearside/protocol/features/video-packet';
import { expect, test, vi } from 'vitest';
import { nodeCipher } from '../../transfers/node-cipher';
import { createVideoReceiver } from './video-receiver';

const HELLO = createControlPacket('hello');
const FRAME = createControlPacket('keyFrame', 1);

const createKey = () => nodeCipher.importKey(createRandomBytes(32));

async function createReceiver() {
  const key = await createKey();
  const listener = { onConnect: vi.fn(), onFrame: vi.fn(), onClose: vi.fn() };
  const receiver = createVideoReceiver(Promise.resolve(key), listener);

  function connect(...messages: Uint8Array[]) {
    const socket = Object.assign(new EventEmitter(), {
      terminate: vi.fn(),
      markAuthenticated: vi.fn(),
    });
    receiver.acceptSocket(socket as never, socket.markAuthenticated);
    messages.forEach((message) => socket.emit('message', message));
    return socket;
  }

  const seal = (packet: typeof HELLO, sealingKey: CipherKey = key) =>
    sealVideoPacket(packet, sealingKey);
  return { ...listener, connect, seal };
}

test('closes a socket whose hello is sealed with another key', async () => {
  const { connect, seal } = await createReceiver();

  const socket = connect(await seal(HELLO, await createKey()));

  await vi.waitFor(() => expect(socket.terminate).toHaveBeenCalled());
  expect(socket.markAuthenticated).not.toHaveBeenCalled();
});

test('closes a second socket that repeats the hello', async () => {
  const { connect, seal, onConnect } = await createReceiver();
  const hello = await seal(HELLO);
  connect(hello);

  const secondSocket = connect(hello);

  await vi.waitFor(() => expect(secondSocket.terminate).toHaveBeenCalled());
  expect(onConnect).toHaveBeenCalledOnce();
});

test('rejects a repeated frame', async () => {
  const { connect, seal, onFrame } = await createReceiver();
  const frame = await seal(FRAME);

  const socket = connect(await seal(HELLO), frame, frame);

  await vi.waitFor(() => expect(socket.terminate).toHaveBeenCalled());
  expect(onFrame).toHaveBeenCalledOnce();
});

test('rejects a frame whose header was changed', async () => {
  const { connect, seal, onFrame } = await createReceiver();
  const frame = await seal(FRAME);
  frame[4] = 2;

  const socket = connect(await seal(HELLO), frame);

  await vi.waitFor(() => expect(socket.terminate).toHaveBeenCalled());
  expect(onFrame).not.toHaveBeenCalled();
});
