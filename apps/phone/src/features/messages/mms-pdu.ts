/** Encodes and reads the PDUs of OMA MMS Encapsulation 1.2, whose value types come from WSP. */
import { encodeUtf8 } from '@nearside/protocol';

const HEADER = {
  contentType: 0x84,
  deliveryReport: 0x86,
  from: 0x89,
  messageClass: 0x8a,
  messageType: 0x8c,
  version: 0x8d,
  readReport: 0x90,
  responseStatus: 0x92,
  to: 0x97,
  transactionId: 0x98,
};
const VALUE = {
  sendRequest: 0x80,
  version12: 0x92,
  insertAddressToken: 0x81,
  personal: 0x80,
  no: 0x81,
  ok: 0x80,
  utf8: 0xea,
};
const PART_HEADER = { contentLocation: 0x8e, contentId: 0xc0 };
const PARAMETER = { charset: 0x81, name: 0x85, type: 0x89, start: 0x8a };
const MEDIA_TYPE = { textPlain: 0x83, imageJpeg: 0x9e, multipartRelated: 0xb3 };

const LENGTH_QUOTE = 0x1f;
const STRING_QUOTE = 0x22;
const SMIL_MIME = 'application/smil';
const SMIL_NAME = 'smil.xml';
const TEXT_NAME = 'text.txt';

export interface MmsContent {
  transactionId: string;
  /** E.164 numbers or short codes. */
  to: string[];
  body: string;
  jpegs: Uint8Array[];
}

interface Part {
  name: string;
  /** The encoded media type, with any parameters but the name. */
  mediaType: number[];
  data: Uint8Array;
}

const encodeText = (text: string) => [...encodeUtf8(text), 0];

/** Seven bits an octet, most significant first; the high bit marks a continuation. */
function encodeUintvar(value: number): number[] {
  const octets = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) octets.unshift((rest & 0x7f) | 0x80);
  return octets;
}

function prefixLength(value: number[]): number[] {
  const isShort = value.length < LENGTH_QUOTE;
  return [...(isShort ? [value.length] : [LENGTH_QUOTE, ...encodeUintvar(value.length)]), ...value];
}

/** Shows one picture a slide, with the text on the last. */
function createSmil(pictureNames: string[], hasText: boolean): string {
  const slides = pictureNames.map((name) => `<img src="${name}" region="Image"/>`);
  if (hasText) slides.push(`${slides.pop() ?? ''}<text src="${TEXT_NAME}" region="Text"/>`);
  return (
    '<smil><head><layout><root-layout/>' +
    '<region id="Image" top="0" left="0" width="100%" height="80%" fit="meet"/>' +
    '<region id="Text" top="80%" left="0" width="100%" height="20%"/>' +
    `</layout></head><body>${slides.map((slide) => `<par dur="5000ms">${slide}</par>`).join('')}</body></smil>`
  );
}

function createParts({ body, jpegs }: MmsContent): Part[] {
  const pictures = jpegs.map((data, index) => ({
    name: `picture${index}.jpg`,
    mediaType: [MEDIA_TYPE.imageJpeg],
    data,
  }));
  const text = {
    name: TEXT_NAME,
    mediaType: [MEDIA_TYPE.textPlain, PARAMETER.charset, VALUE.utf8],
    data: encodeUtf8(body),
  };
  const smil = createSmil(
    pictures.map(({ name }) => name),
    body !== '',
  );
  return [
    { name: SMIL_NAME, mediaType: encodeText(SMIL_MIME), data: encodeUtf8(smil) },
    ...pictures,
    ...(body === '' ? [] : [text]),
  ];
}

function encodePartHeaders({ name, mediaType, data }: Part): number[] {
  const headers = [
    prefixLength([...mediaType, PARAMETER.name, ...encodeText(name)]),
    [PART_HEADER.contentId, STRING_QUOTE, ...encodeText(`<${name}>`)],
    [PART_HEADER.contentLocation, ...encodeText(name)],
  ].flat();
  return [...encodeUintvar(headers.length), ...encodeUintvar(data.length), ...headers];
}

/** The specification fixes the first three headers and the last. */
function encodeMessageHeaders({ transactionId, to }: MmsContent): number[] {
  const contentType = [
    [MEDIA_TYPE.multipartRelated],
    [PARAMETER.start, ...encodeText(`<${SMIL_NAME}>`)],
    [PARAMETER.type, ...encodeText(SMIL_MIME)],
  ].flat();
  return [
    [HEADER.messageType, VALUE.sendRequest],
    [HEADER.transactionId, ...encodeText(transactionId)],
    [HEADER.version, VALUE.version12],
    [HEADER.from, ...prefixLength([VALUE.insertAddressToken])],
    ...to.map((number) => [HEADER.to, ...encodeText(`${number}/TYPE=PLMN`)]),
    [HEADER.messageClass, VALUE.personal],
    [HEADER.deliveryReport, VALUE.no],
    [HEADER.readReport, VALUE.no],
    [HEADER.contentType, ...prefixLength(contentType)],
  ].flat();
}

/** Returns an M-Send.req PDU. */
export function encodeSendRequest(content: MmsContent): Uint8Array {
  const parts = createParts(content);
  const chunks = [
    encodeMessageHeaders(content),
    encodeUintvar(parts.length),
    ...parts.flatMap((part) => [encodePartHeaders(part), part.data]),
  ];
  const pdu = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    pdu.set(chunk, offset);
    offset += chunk.length;
  }
  return pdu;
}

/**
 * Returns true when the M-Send.conf in `pdu` holds a Response-Status other than Ok. The headers
 * before that one hold a single octet or, for the transaction and message ids, a string.
 */
export function isSendRefused(pdu: Uint8Array): boolean {
  let offset = 0;
  while (offset + 1 < pdu.length) {
    const firstOctet = pdu[offset + 1] ?? 0;
    if (pdu[offset] === HEADER.responseStatus) return firstOctet !== VALUE.ok;
    const lastIndex = firstOctet >= 0x80 ? offset + 1 : pdu.indexOf(0, offset + 1);
    if (lastIndex === -1) break;
    offset = lastIndex + 1;
  }
  return false;
}
