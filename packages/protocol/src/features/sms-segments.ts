/** The default alphabet of 3GPP TS 23.038, and its extension table, whose entries take 2 septets. */
const GSM_CHARACTERS = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const GSM_EXTENSION_CHARACTERS = new Set('\f^{}\\[~]|€');

/** Units that fit one SMS. A part of a longer text loses room to the concatenation header. */
const GSM_CAPACITY = { single: 160, multipart: 153 };
const UCS2_CAPACITY = { single: 70, multipart: 67 };

export interface SegmentCount {
  segmentCount: number;
  /** Characters that still fit the last segment. */
  remainingCount: number;
}

/** Counts the SMS that carry `body`. No character is split between two of them. */
export function countSegments(body: string): SegmentCount {
  const characters = Array.from(body);
  const isGsm = characters.every(
    (character) => GSM_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character),
  );
  const sizes = characters.map((character) =>
    isGsm && GSM_EXTENSION_CHARACTERS.has(character) ? 2 : character.length,
  );
  const { single, multipart } = isGsm ? GSM_CAPACITY : UCS2_CAPACITY;
  const capacity = sizes.reduce((sum, size) => sum + size, 0) <= single ? single : multipart;

  let segmentCount = 1;
  let remainingCount = capacity;
  for (const size of sizes) {
    if (size > remainingCount) {
      segmentCount += 1;
      remainingCount = capacity;
    }
    remainingCount -= size;
  }
  return { segmentCount, remainingCount };
}
