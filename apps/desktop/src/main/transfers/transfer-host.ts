import { rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname, join } from 'node:path';
import type { Logger, Peer, Scheduler } from '@nearside/link';
import {
  createChunkServer,
  createTransfers,
  STREAM_CLOSED_STATUS,
  type FileStorage,
  type Transfers,
} from '@nearside/link/transfer';
import { CHUNK_PATH_PREFIX, UPLOAD_PROOF_HEADER } from '@nearside/protocol/features/transfer';
import { readBody } from '../http/body';
import { createJobRepository } from './job-repository';
import { nodeCipher } from './node-cipher';
import { releaseBytes } from './release-bytes';
import { getFileVersion, readFileRange } from './source-files';
import { createStagingArea, listStagingAreaIds } from './staging-area';

const STAGING_PREFIX = '.nearside-';

export interface TransferHostOptions {
  dataDirectory: string;
  getDownloadDirectory(): string;
  scheduler: Scheduler;
  logger: Logger;
}

/** Runs the transfer engine for each phone, and serves their chunk requests. */
export interface TransferHost {
  attach(peer: Peer): Transfers;
  /** Calls `onAuthenticated` once the request has proved that it comes from a paired phone. */
  handleChunkRequest(
    request: IncomingMessage,
    response: ServerResponse,
    onAuthenticated: () => void,
  ): Promise<void>;
}

/** A source file directly inside this directory is a copy, which is deleted once it is sent. */
export function getUploadDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'transfers', 'uploads');
}

export function createTransferHost({
  dataDirectory,
  getDownloadDirectory,
  scheduler,
  logger,
}: TransferHostOptions): TransferHost {
  const server = createChunkServer();
  const storage: FileStorage = {
    getVersion: getFileVersion,
    read: readFileRange,
    async releaseSource(path) {
      if (dirname(path) === getUploadDirectory(dataDirectory)) await rm(path, { force: true });
    },
    listStagingAreaIds: () => listStagingAreaIds(getDownloadDirectory(), STAGING_PREFIX),
    getStagingArea(areaId, outputDirectory) {
      const root = outputDirectory ?? getDownloadDirectory();
      return createStagingArea(join(root, STAGING_PREFIX + areaId), () => root);
    },
  };

  return {
    attach: (peer) =>
      createTransfers(peer, {
        scheduler,
        logger,
        storage,
        cipher: nodeCipher,
        lan: { role: 'desktop', server },
        repository: createJobRepository(join(dataDirectory, 'transfers', 'jobs', peer.pairingId)),
        getOutputDirectory: getDownloadDirectory,
        getRelayRefusal: () => null,
      }),

    async handleChunkRequest(request, response, onAuthenticated) {
      const [streamId = '', offset = ''] = (request.url ?? '')
        .slice(CHUNK_PATH_PREFIX.length)
        .split('/');
      const route = server.findRoute(streamId, offset);
      if (!route) {
        response.writeHead(STREAM_CLOSED_STATUS).end();
        return;
      }
      const proof = request.headers[UPLOAD_PROOF_HEADER];
      if (
        typeof proof === 'string' &&
        (await route.verifyUploadProof(Buffer.from(proof, 'base64')))
      )
        onAuthenticated();
      const requestBody = await readBody(request, route.maxBodyBytes);
      const { status, body } = await route.respond(requestBody, onAuthenticated);
      releaseBytes(requestBody);
      response
        .writeHead(status, {
          'Content-Type': 'application/octet-stream',
          'Content-Length': body.length,
        })
        .end(body, () => releaseBytes(body));
    },
  };
}
