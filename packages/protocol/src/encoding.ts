import base64 from 'base64-js';
import { z } from 'zod';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const encodeBase64 = (bytes: Uint8Array): string => base64.fromByteArray(bytes);
export const decodeBase64 = (text: string): Uint8Array => base64.toByteArray(text);
export const encodeUtf8 = (text: string): Uint8Array => encoder.encode(text);
export const decodeUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns `undefined` for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Accepts the padded base64 form of exactly `byteCount` bytes. */
export function createBytesSchema(byteCount: number) {
  const digitCount = Math.ceil((byteCount * 4) / 3);
  const paddingCount = (3 - (byteCount % 3)) % 3;
  return z.string().regex(new RegExp(`^[A-Za-z0-9+/]{${digitCount}}={${paddingCount}}$`));
}
