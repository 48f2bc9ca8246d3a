import { LinkError } from '../errors';
import { MB } from '../limits';

export const VIDEO_HEADER_BYTES = 9;
export const MAX_VIDEO_PACKET_BYTES = 4 * MB;

/** The index is the packet's first byte. The phone sends the first three, the desktop the rest. */
const PACKET_TYPES = [
  'hello',
  'keyFrame',
  'deltaFrame',
  'acknowledgement',
  'keyFrameRequest',
] as const;
export type VideoPacketType = (typeof PACKET_TYPES)[number];

export interface VideoPacket {
  type: VideoPacketType;
  /** The frame's index in the encoder's output. Skipped frames leave gaps. */
  sequence: number;
  width: number;
  height: number;
  /** One H.264 access unit in Annex B format. Empty unless the packet is a frame. */
  payload: Uint8Array;
}

type Transform = (bytes: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>;

export function createControlPacket(type: VideoPacketType, sequence = 0): VideoPacket {
  return { type, sequence, width: 0, height: 0, payload: new Uint8Array() };
}

function encodeHeader({ type, sequence, width, height }: VideoPacket): Uint8Array {
  const view = new DataView(new ArrayBuffer(VIDEO_HEADER_BYTES));
  view.setUint8(0, PACKET_TYPES.indexOf(type));
  view.setUint32(1, sequence);
  view.setUint16(5, width);
  view.setUint16(7, height);
  return new Uint8Array(view.buffer);
}

export function encodeVideoPacket(packet: VideoPacket): Uint8Array {
  const bytes = new Uint8Array(VIDEO_HEADER_BYTES + packet.payload.length);
  bytes.set(encodeHeader(packet));
  bytes.set(packet.payload, VIDEO_HEADER_BYTES);
  return bytes;
}

export function decodeVideoPacket(bytes: Uint8Array): VideoPacket {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const type = bytes.length >= VIDEO_HEADER_BYTES && PACKET_TYPES[view.getUint8(0)];
  if (!type) throw new LinkError('invalid_request', 'video packet has no valid header');
  return {
    type,
    sequence: view.getUint32(1),
    width: view.getUint16(5),
    height: view.getUint16(7),
    payload: bytes.subarray(VIDEO_HEADER_BYTES),
  };
}

/** Encrypts the payload, and authenticates the header with it. */
export async function sealVideoPacket(
  packet: VideoPacket,
  key: { seal: Transform },
): Promise<Uint8Array> {
  return encodeVideoPacket({
    ...packet,
    payload: await key.seal(packet.payload, encodeHeader(packet)),
  });
}

export async function openVideoPacket(
  bytes: Uint8Array,
  key: { open: Transform },
): Promise<VideoPacket> {
  const packet = decodeVideoPacket(bytes);
  return { ...packet, payload: await key.open(packet.payload, encodeHeader(packet)) };
}
