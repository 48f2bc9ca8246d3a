import type { ErrorCode } from '@nearside/protocol';
import type { Clip } from '@nearside/protocol/features/clipboard';

/** What is known about the clipboard's content without reading it. */
export interface ClipVersion {
  /** When the user copied it, on either device, in this device's monotonic clock. */
  copiedAt: number;
  /** Identifies a copy made on this device. Null for content that auto-sync must not send. */
  copyId: number | null;
}

/** A device's clipboard, which tells the user's copies from received clips. */
export interface TrackedClipboard {
  /** Rejects with `clipboard_empty` or `clipboard_sensitive` when there is nothing to send. */
  read(): Promise<Clip>;
  write(clip: Clip, copiedAt: number): Promise<void>;
  /** Resolves to null when the clipboard is empty or cannot be observed. */
  getVersion(): Promise<ClipVersion | null>;
}

export interface ClipReport {
  clip: Clip;
  isAutomatic: boolean;
  error?: ErrorCode;
}

/** Moves clips between this device's clipboard and one peer's. */
export interface ClipExchange {
  /** Resolves when `clip` is on the peer's clipboard. */
  sendClip(clip: Clip): Promise<void>;
  /** Sends the user's latest copy, once, if auto-sync is active. */
  syncLatestCopy(): Promise<void>;
}
