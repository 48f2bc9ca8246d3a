import { createSerialQueue } from '@nearside/link';
import type { CipherKey } from '@nearside/link/transfer';
import {
  createControlPacket,
  openVideoPacket,
  sealVideoPacket,
  type VideoPacket,
} from '@nearside/protocol/features/video-packet';
import type { WebSocket } from 'ws';

export interface VideoListener {
  onConnect(): void;
  onFrame(frame: VideoPacket): void;
  onClose(): void;
}

/** The desktop's end of a stream's video socket. Only one socket ever authenticates. */
export function createVideoReceiver(keyPromise: Promise<CipherKey>, listener: VideoListener) {
  const enqueueSend = createSerialQueue();
  let phoneSocket: WebSocket | null = null;
  let isClosed = false;
  let receivedSequence = 0;
  let acknowledgedSequence = 0;

  function sendPacket(packet: VideoPacket) {
    void enqueueSend(async () =>
      phoneSocket?.send(await sealVideoPacket(packet, await keyPromise)),
    );
  }

  return {
    acceptSocket(socket: WebSocket, markAuthenticated: () => void): void {
      const enqueueReceive = createSerialQueue();

      async function receivePacket(bytes: Buffer) {
        const packet = await openVideoPacket(bytes, await keyPromise);
        const isFrame = packet.type === 'keyFrame' || packet.type === 'deltaFrame';
        if (isClosed) {
          socket.terminate();
        } else if (phoneSocket === null && packet.type === 'hello') {
          phoneSocket = socket;
          socket.on('close', listener.onClose);
          markAuthenticated();
          listener.onConnect();
        } else if (phoneSocket === socket && isFrame && packet.sequence > receivedSequence) {
          receivedSequence = packet.sequence;
          listener.onFrame(packet);
        } else {
          socket.terminate();
        }
      }

      socket.on('message', (bytes: Buffer) => {
        enqueueReceive(() => receivePacket(bytes)).catch(() => socket.terminate());
      });
    },

    /** Acknowledges the received frames that precede `oldestPendingSequence`. */
    acknowledgeFramesBefore(oldestPendingSequence: number): void {
      const sequence = Math.min(receivedSequence, oldestPendingSequence - 1);
      if (sequence <= acknowledgedSequence) return;
      acknowledgedSequence = sequence;
      sendPacket(createControlPacket('acknowledgement', sequence));
    },

    requestKeyFrame: () => sendPacket(createControlPacket('keyFrameRequest')),

    close(): void {
      isClosed = true;
      phoneSocket?.terminate();
    },
  };
}
