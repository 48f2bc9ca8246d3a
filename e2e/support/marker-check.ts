import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import type { PairedDevices } from './devices';
import { getAdminFirestore, getRoomRef } from './firebase-admin';
import { getRoomId, recordRoomDocuments } from './relay-recorder';

const BASE64_RUN = /[A-Za-z0-9+/]{12,}/g;

export const createMarker = () => `marker-${randomUUID()}`;

/** True when `text` holds `marker` as it is or inside base64. */
export function containsMarker(text: string, marker: string): boolean {
  const runs = text.match(BASE64_RUN) ?? [];
  return text.includes(marker) || runs.some((run) => Buffer.from(run, 'base64').includes(marker));
}

/**
 * Starts to record what a pairing stores in Firestore. A test then sends markers through a feature
 * on the relay, and expects `findMarker` to return no location.
 */
export async function startMarkerCheck({ phone, desktop, pairingId }: PairedDevices) {
  const roomId = await getRoomId(phone, pairingId);
  const recordedDocuments = await recordRoomDocuments(roomId);

  async function readSources(): Promise<Record<string, string>> {
    const room = await getRoomRef(roomId).get();
    const feedback = await getAdminFirestore().collection('feedback').get();
    const documents = [
      ...recordedDocuments,
      ...[room, ...feedback.docs].map((document) => ({
        path: document.ref.path,
        data: document.data(),
      })),
    ];
    return {
      ...Object.fromEntries(
        documents.map((document, index) => [
          `${index}: ${document.path}`,
          JSON.stringify(document),
        ]),
      ),
      'phone log': phone.runtime.log.getText(),
      'companion log': await readFile(join(desktop.dataDirectory, 'companion.log'), 'utf8'),
      'functions log': await readFile(process.env.NEARSIDE_EMULATOR_LOG!, 'utf8'),
    };
  }

  return {
    /** Returns the names of the documents and logs that hold `marker`. */
    async findMarker(marker: string): Promise<string[]> {
      await expect
        .poll(() => recordedDocuments.some(({ data }) => data.type === 'sealed'), {
          message: 'no sealed event crossed the relay',
        })
        .toBe(true);
      const sources = Object.entries(await readSources());
      return sources.filter(([, text]) => containsMarker(text, marker)).map(([name]) => name);
    },
  };
}
