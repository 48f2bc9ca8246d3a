import { createReadStream } from 'node:fs';
import { isAbsolute } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  formatFileCount,
  getJobTitle,
  isFinalStatus,
  type TransferJob,
  type TransferJobs,
} from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { fileTransfer } from '@nearside/protocol/features/files';
import { MAX_JOB_FILE_COUNT } from '@nearside/protocol/features/transfer';
import { z } from 'zod';
import { SAVED_FILE_PATH } from '../../../shared/files-api';
import { getSafeContentType } from '../../api/content-route';
import { observeStore } from '../../api/observe';
import { phoneProcedure, procedure, router } from '../../api/trpc';
import type { DesktopContext, Phone } from '../../context';
import { getFileVersion, listSourceFiles } from '../../transfers/source-files';
import { createUploads, uploadSchema } from './uploads';

const POLL_TIMEOUT_MS = 250;

const jobProcedure = phoneProcedure.input(z.object({ id: z.uuid() }));
const savedFileProcedure = jobProcedure.input(z.object({ index: z.int().nonnegative() }));

interface JobLocator {
  pairingId: string;
  id: string;
}

/** The list is sent with each progress update, so it carries only a job's first saved file. */
const shortenJob = (job: TransferJob): TransferJob => ({
  ...job,
  savedFiles: job.savedFiles.slice(0, 1),
});

/** Resolves when the job ends, or after `POLL_TIMEOUT_MS`. */
function waitForEnd(jobs: TransferJobs, id: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, POLL_TIMEOUT_MS);
    const unsubscribe = jobs.onChange(
      (job) => job.id === id && isFinalStatus(job.status) && finish(),
    );
    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

function announceReceivedFiles({ alerts }: DesktopContext, { peer }: Phone, job: TransferJob) {
  if (job.kind !== 'file' || job.direction !== 'toPc' || job.status !== 'done') return;
  alerts.show({
    category: 'device',
    key: `files-${peer.pairingId}`,
    title: `${formatFileCount(job.fileCount)} from ${peer.store.getState().name}`,
    body: getJobTitle(job),
    path: `/transfers?phone=${peer.pairingId}`,
  });
}

/** Sends and receives files, and lists the jobs of every transfer kind. */
export function createFilesFeature(context: DesktopContext) {
  const { shell, fileClipboard } = context.services;
  const uploads = createUploads(context);
  const phones = context.attach((phone) => {
    const { jobs } = phone.transfers;
    // The user has just chosen these files and this computer on the phone.
    jobs.registerKind(fileTransfer, { reviewOffer: () => 'accept' });
    jobs.onChange((job) => announceReceivedFiles(context, phone, job));
    return jobs;
  });

  function getJob({ pairingId, id }: JobLocator): TransferJob {
    const job = phones
      .get(pairingId)
      .store.getState()
      .jobs.find((candidate) => candidate.id === id);
    if (!job) throw new LinkError('not_found', `no job has the id ${id}`);
    return job;
  }

  /** Rejects with `source_missing` when the user has since moved or deleted the file. */
  async function getSavedFile({ index, ...locator }: JobLocator & { index: number }) {
    const file = getJob(locator).savedFiles[index];
    if (!file) throw new LinkError('not_found', `job ${locator.id} has no saved file ${index}`);
    return { ...file, ...(await getFileVersion(file.uri)) };
  }

  context.api.handleRequest('GET', SAVED_FILE_PATH, async ({ segments, response }) => {
    const [pairingId = '', id = '', index] = segments;
    const { uri, mime, size } = await getSavedFile({ pairingId, id, index: Number(index) });
    response.writeHead(200, { 'Content-Type': getSafeContentType(mime), 'Content-Length': size });
    await pipeline(createReadStream(uri), response);
  });

  return router({
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).store, signal, ({ jobs }) => jobs.map(shortenJob)),
    ),
    list: phoneProcedure.query(({ input }) => phones.get(input.pairingId).store.getState().jobs),
    getJob: jobProcedure.query(({ input }) => getJob(input)),
    /** Answers as soon as the job ends, and otherwise with its progress after a moment. */
    pollJob: jobProcedure.query(async ({ input }) => {
      if (!isFinalStatus(getJob(input).status))
        await waitForEnd(phones.get(input.pairingId), input.id);
      return getJob(input);
    }),

    /** Lets the window refuse a batch before it uploads a copy of it. */
    checkSend: phoneProcedure
      .input(z.object({ fileCount: z.int(), largestFileBytes: z.int() }))
      .query(({ input }) => phones.get(input.pairingId).checkSend(fileTransfer, input)),
    sendPaths: phoneProcedure
      .input(z.object({ paths: z.array(z.string().refine(isAbsolute)) }))
      .mutation(async ({ input }) =>
        phones.get(input.pairingId).send(fileTransfer, await listSourceFiles(input.paths)),
      ),
    sendUploads: phoneProcedure
      .input(
        z.object({ uploads: z.array(uploadSchema).max(MAX_JOB_FILE_COUNT), isDrag: z.boolean() }),
      )
      .mutation(async ({ input: { pairingId, isDrag, ...input } }) => {
        const files = await Promise.all(input.uploads.map(uploads.describe));
        return phones.get(pairingId).send(fileTransfer, files, { isDrag });
      }),
    discardUploads: procedure
      .input(z.array(uploadSchema.shape.uploadId))
      .mutation(async ({ input }) => void (await Promise.all(input.map(uploads.remove)))),

    cancel: jobProcedure.mutation(({ input }) => phones.get(input.pairingId).cancel(input.id)),
    retry: jobProcedure.mutation(({ input }) => phones.get(input.pairingId).retry(input.id)),
    remove: jobProcedure.mutation(({ input }) => phones.get(input.pairingId).remove(input.id)),
    clearFinished: phoneProcedure.mutation(({ input }) => {
      const jobs = phones.get(input.pairingId);
      jobs.store.getState().jobs.forEach(({ id }) => jobs.remove(id));
    }),

    open: savedFileProcedure.mutation(async ({ input }) =>
      shell.openPath((await getSavedFile(input)).uri),
    ),
    copy: savedFileProcedure.mutation(async ({ input }) =>
      fileClipboard.copyFiles([(await getSavedFile(input)).uri]),
    ),
    showInFileManager: savedFileProcedure.mutation(async ({ input }) =>
      shell.showInFileManager((await getSavedFile(input)).uri),
    ),
  });
}
