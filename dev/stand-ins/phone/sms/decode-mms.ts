import { decodeUtf8 } from '@nearside/protocol';

const TO_HEADER = 0x97;
const CONTENT_TYPE_HEADER = 0x84;
const TEXT_PLAIN = 0x83;
const IMAGE_JPEG = 0x9e;
const LENGTH_QUOTE = 0x1f;

function createReader(bytes: Uint8Array) {
  let offset = 0;
  function readBytes(count: number): Uint8Array {
    if (offset + count > bytes.length) throw new Error(`PDU ends before offset ${offset + count}`);
    return bytes.subarray(offset, (offset += count));
  }
  const readOctet = () => readBytes(1)[0] ?? 0;
  function readUintvar(): number {
    let value = 0;
    for (;;) {
      const octet = readOctet();
      value = (value << 7) | (octet & 0x7f);
      if (octet < 0x80) return value;
    }
  }
  /** The first octet of a WSP value tells its form: a length, a string or a single octet. */
  function readValue(): Uint8Array {
    const firstOctet = bytes[offset] ?? 0;
    if (firstOctet >= 0x80) return readBytes(1);
    if (firstOctet > LENGTH_QUOTE)
      return readBytes(bytes.indexOf(0, offset) - offset + 1).subarray(0, -1);
    return readBytes(readOctet() === LENGTH_QUOTE ? readUintvar() : firstOctet);
  }
  return { readBytes, readOctet, readUintvar, readValue };
}

/** Reads an M-Send.req, as the carrier would. */
export function decodeSendRequest(pdu: Uint8Array) {
  const reader = createReader(pdu);
  const content = { to: [] as string[], body: '', pictures: [] as Uint8Array[] };
  for (let header = 0; header !== CONTENT_TYPE_HEADER;) {
    header = reader.readOctet();
    const value = reader.readValue();
    if (header === TO_HEADER) content.to.push(decodeUtf8(value).replace('/TYPE=PLMN', ''));
  }
  for (let partCount = reader.readUintvar(); partCount > 0; partCount--) {
    const headersLength = reader.readUintvar();
    const dataLength = reader.readUintvar();
    const [mediaType] = createReader(reader.readBytes(headersLength)).readValue();
    const data = reader.readBytes(dataLength);
    if (mediaType === TEXT_PLAIN) content.body = decodeUtf8(data);
    if (mediaType === IMAGE_JPEG) content.pictures.push(data);
  }
  return content;
}
