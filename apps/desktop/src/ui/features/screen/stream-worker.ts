// Receives and decodes a viewer's stream, so that drawing on the page never delays the decoder.
import { decodeVideoPacket } from '@nearside/protocol/features/video-packet';
import type { CompanionMessage, ViewerMessage } from '../../../shared/viewer-api';
import type { EndReason } from './end-texts';
import { createFrameDecoder } from './frame-decoder';

/** `connect` comes first. `frameTaken` answers each `frame`. */
export type PageMessage = ViewerMessage | { type: 'connect'; url: string } | { type: 'frameTaken' };
export type WorkerMessage =
  CompanionMessage | { type: 'ended'; reason: EndReason } | { type: 'frame'; frame: VideoFrame };

let socket: WebSocket | null = null;
/** While the page has not taken the previous frame, only the newest one waits. */
let waitingFrame: VideoFrame | null = null;
let isPageBusy = false;

function sendToPage(message: WorkerMessage, transfer: Transferable[] = []) {
  postMessage(message, { transfer });
}

function sendToCompanion(message: ViewerMessage) {
  if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
}

function deliverFrame() {
  if (isPageBusy || !waitingFrame) return;
  sendToPage({ type: 'frame', frame: waitingFrame }, [waitingFrame]);
  waitingFrame = null;
  isPageBusy = true;
}

const decoder = createFrameDecoder({
  onFrame(frame) {
    waitingFrame?.close();
    waitingFrame = frame;
    deliverFrame();
  },
  onConsumed: (sequence) => sendToCompanion({ type: 'acknowledge', sequence }),
  onKeyFrameNeeded: () => sendToCompanion({ type: 'requestKeyFrame' }),
  onUnsupported: () => sendToPage({ type: 'ended', reason: 'decoder_unsupported' }),
});

function connect(url: string) {
  socket = new WebSocket(url);
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') sendToPage(JSON.parse(data) as CompanionMessage);
    else decoder.decode(decodeVideoPacket(new Uint8Array(data)));
  };
  socket.onclose = () => sendToPage({ type: 'ended', reason: 'link_lost' });
}

addEventListener('message', ({ data: message }: MessageEvent<PageMessage>) => {
  if (message.type === 'connect') {
    connect(message.url);
  } else if (message.type === 'frameTaken') {
    isPageBusy = false;
    deliverFrame();
  } else {
    sendToCompanion(message);
  }
});
