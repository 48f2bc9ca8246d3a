import type { Unsubscribe } from '@nearside/link';
import type { Clip } from '@nearside/protocol/features/clipboard';

/** The system clipboard. Android lets an app read it only while its window has input focus. */
export interface Clipboard {
  hasFocus(): boolean;
  /** The wall time of the latest copy or write; null when empty or without focus. */
  getTimestamp(): number | null;
  /**
   * Rejects with `clipboard_empty` (also without focus), `clipboard_sensitive`,
   * `clipboard_too_large` or `picture_unreadable`.
   */
  read(): Promise<Clip>;
  /** Also works in the background. */
  write(clip: Clip): Promise<void>;
  /** Runs `listener` when the focus changes, and when the clip changes during focus. */
  onChange(listener: () => void): Unsubscribe;
}

/** The "Send clipboard" action of the link notification. */
export interface ClipboardAction {
  setVisible(isVisible: boolean): Promise<void>;
  /** After a tap, an invisible window holds the focus until `releaseFocus`. */
  onTap(listener: () => void): Unsubscribe;
  releaseFocus(): Promise<void>;
  /** Shows a system toast, which also appears over other apps. */
  showResult(text: string): void;
}
