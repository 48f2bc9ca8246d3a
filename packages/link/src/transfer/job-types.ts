import type { ErrorCode } from '@nearside/protocol';
import type {
  FinalStatus,
  TransferKind,
  TransferKindName,
} from '@nearside/protocol/features/transfer';
import type { ReadonlyStore } from '../peer/types';
import type { Route } from '../ports/channel';
import type { Unsubscribe } from '../ports/scheduler';
import type { SavedFile, SourceFile } from './file-storage';

/** `offered` waits for the receiving user; `queued` waits for the link. */
export type TransferStatus = 'queued' | 'offered' | 'transferring' | FinalStatus;

/** One file or one batch of files. Both devices know it by the same id. */
export interface TransferJob {
  id: string;
  pairingId: string;
  kind: TransferKindName;
  direction: 'toPc' | 'toPhone';
  /** The first file's name, or that of the directory which holds it. */
  name: string;
  /** The first file's type. */
  mime: string;
  fileCount: number;
  /** The number of top-level files and directories. */
  itemCount: number;
  bytes: number;
  transferredBytes: number;
  /** From 0 to 1. */
  progress: number;
  /** Null unless bytes are moving. */
  bytesPerSecond: number | null;
  remainingMs: number | null;
  route: Route | null;
  /** The common prefix of the relay objects' keys; null on the LAN. */
  objectKey: string | null;
  status: TransferStatus;
  /** Why the job failed, or what a `queued` job waits for. */
  error: ErrorCode | null;
  /** On the receiver, the first 100 published files. */
  savedFiles: SavedFile[];
  createdAt: number;
}

export interface KindHandlers {
  /**
   * Decides about an offer that this device did not pull. `ask` leaves the job `offered` until
   * `accept` or `decline`. Without this handler every such offer is declined.
   */
  reviewOffer?(offer: { isDrag: boolean }): 'accept' | 'ask';
  /** Answers the other device's `pull`. It throws a `LinkError` to refuse. */
  resolveReference?(reference: string): Promise<SourceFile[]>;
}

export interface PullOptions {
  /** What the other device's `resolveReference` receives, such as a photo's id. */
  reference: string;
  /** Shown, and checked against the limits, until the offer arrives. */
  name: string;
  mime: string;
  bytes: number;
  /** Defaults to the device's directory for received files. */
  outputDirectory?: string;
}

/** The resumable file transfers with one peer. A refused job is recorded as `failed`. */
export interface TransferJobs {
  /** Newest first. Progress updates come at most four times a second. */
  readonly store: ReadonlyStore<{ jobs: TransferJob[] }>;
  /** Both devices call it for each kind, before the first session. */
  registerKind(kind: TransferKind, handlers: KindHandlers): void;
  /** Throws the `LinkError` with which a job of this shape would be refused now. */
  checkSend(kind: TransferKind, batch: { fileCount: number; largestFileBytes: number }): void;
  /** Offers `files` as one job and returns its id. Throws `no_files` or `too_many_files`. */
  send(kind: TransferKind, files: SourceFile[], options?: { isDrag?: boolean }): string;
  /** Asks the other device to send something, and returns the job's id. */
  pull(kind: TransferKind, options: PullOptions): string;
  /** Resolves when the job has a final status, whichever it is. */
  waitForJob(id: string): Promise<TransferJob>;
  /** Reports each new job and each change, but not the jobs loaded in a final status. */
  onChange(listener: (job: TransferJob) => void): Unsubscribe;
  accept(id: string): void;
  decline(id: string): void;
  cancel(id: string): void;
  /** Continues an unsuccessful job with its first unsaved file. Either device may call it. */
  retry(id: string): void;
  /** Deletes a finished job from the history. Saved files stay. */
  remove(id: string): void;
}

/** Durable storage of one pairing's jobs, as JSON text. Writes take effect in call order. */
export interface JobRepository {
  list(): Promise<string[]>;
  save(jobId: string, json: string): Promise<void>;
  remove(jobId: string): Promise<void>;
}
