import { expect, it } from 'vitest';
import { encodeSendRequest, isSendRefused } from './mms-pdu';

const GROUP_TEXT = {
  transactionId: 'T1',
  to: ['+12025550143', '+12025550144'],
  body: 'Hé',
  jpegs: [],
};
const encodeAsLatin1 = (content) => Buffer.from(encodeSendRequest(content)).toString('latin1');
const createConfirmation = (status) =>
  Buffer.from(`\x8c\x81\x98T1\0\x8d\x92\x92${status}\x8bid\0`, 'latin1');

it('starts with the M-Send.req headers, one To for each recipient, and the part count', () => {
  const expected =
    '\x8c\x80\x98T1\0\x8d\x92\x89\x01\x81' +
    '\x97+12025550143/TYPE=PLMN\0\x97+12025550144/TYPE=PLMN\0' +
    '\x8a\x80\x86\x81\x90\x81' +
    '\x84\x1f\x1f\xb3\x8a<smil.xml>\0\x89application/smil\0\x02';
  expect(encodeAsLatin1(GROUP_TEXT).slice(0, expected.length)).toBe(expected);
});

it('ends with the body as a UTF-8 text part', () => {
  const expected = '\x25\x03\x0d\x83\x81\xea\x85text.txt\0\xc0"<text.txt>\0\x8etext.txt\0H\xc3\xa9';
  expect(encodeAsLatin1(GROUP_TEXT).slice(-expected.length)).toBe(expected);
});

it('encodes the length of a large picture in several octets', () => {
  const pdu = encodeAsLatin1({ ...GROUP_TEXT, jpegs: [new Uint8Array(0x87a5)] });
  expect(pdu).toContain('\x82\x8f\x25\x0f\x9e\x85picture0.jpg\0');
});

it('omits the text part of a picture without a body', () => {
  const pdu = encodeAsLatin1({ ...GROUP_TEXT, body: '', jpegs: [new Uint8Array(1)] });
  expect(pdu).not.toContain('text.txt');
});

it('reads Ok as accepted, although the version octet equals the status header', () => {
  expect(isSendRefused(createConfirmation('\x80'))).toBe(false);
});

it('reads an error status as refused', () => {
  expect(isSendRefused(createConfirmation('\xe1'))).toBe(true);
});
