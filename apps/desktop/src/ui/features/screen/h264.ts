import { encodeHex } from '@nearside/protocol';

const NAL_TYPE_MASK = 0x1f;
const SPS_NAL_TYPE = 7;

/** Reads the WebCodecs codec string from the SPS of an Annex B key frame. */
export function readCodecString(keyFrame: Uint8Array): string {
  const headerIndex = keyFrame.findIndex(
    (byte, index) =>
      (byte & NAL_TYPE_MASK) === SPS_NAL_TYPE &&
      keyFrame[index - 1] === 1 &&
      keyFrame[index - 2] === 0 &&
      keyFrame[index - 3] === 0,
  );
  if (headerIndex < 0) throw new Error('keyFrame has no sequence parameter set');
  // The profile, constraint flags and level follow the NAL unit's header.
  return `avc1.${encodeHex(keyFrame.subarray(headerIndex + 1, headerIndex + 4))}`;
}
