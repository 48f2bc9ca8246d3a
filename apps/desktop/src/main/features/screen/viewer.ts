import { parseJson } from '@nearside/protocol';
import type { WebSocket } from 'ws';
import {
  viewerMessageSchema,
  type CompanionMessage,
  type ViewerMessage,
} from '../../../shared/viewer-api';

export type FinalMessage = Extract<CompanionMessage, { type: 'ended' | 'failed' }>;

/** A tab or window of the UI that shows a stream. */
export interface Viewer {
  /** Null for a viewer of the whole screen. */
  readonly packageName: string | null;
  send(message: CompanionMessage): void;
  sendPacket(bytes: Uint8Array): void;
  close(message: FinalMessage): void;
  onMessage(listener: (message: ViewerMessage) => void): void;
  onClose(listener: () => void): void;
}

export function createViewer(socket: WebSocket, packageName: string | null): Viewer {
  const send = (message: CompanionMessage) => socket.send(JSON.stringify(message));
  return {
    packageName,
    send,
    sendPacket: (bytes) => socket.send(bytes),
    close(message) {
      send(message);
      socket.close();
    },
    onMessage(listener) {
      socket.on('message', (data: Buffer) => {
        const message = viewerMessageSchema.safeParse(parseJson(data.toString()));
        if (message.success) listener(message.data);
        else send({ type: 'inputRefused', code: 'invalid_request' });
      });
    },
    onClose: (listener) => void socket.on('close', listener),
  };
}
