import type { Socket, Unsubscribe } from '@nearside/link';

/** The encoder's size can differ from the display's, to which the picture is scaled. */
export interface EncodedFrame {
  /** One H.264 access unit in Annex B format. A key frame starts with its SPS and PPS. */
  data: Uint8Array;
  isKeyFrame: boolean;
  width: number;
  height: number;
}

/** `stopped`: by the notification's button, or by Android's own control. */
export type CaptureEnd = 'stopped' | 'locked' | 'failed';

export interface CaptureOptions {
  /** In bits per second. */
  bitrate: number;
  /** The title of the persistent notification. */
  notificationTitle: string;
  /** Moves the app to the background once the capture runs. */
  shouldLeaveApp: boolean;
}

/** Captures and encodes the whole display. Android runs one capture at a time. */
export interface ScreenCapture {
  /**
   * Shows Android's consent dialog, which needs the app in the foreground. After consent it starts
   * the capture and resolves to true.
   */
  start(options: CaptureOptions): Promise<boolean>;
  /** Ends the capture or closes the consent dialog, without an `onEnd` event. */
  stop(): void;
  setBitrate(bitrate: number): void;
  requestKeyFrame(): void;
  onFrame(listener: (frame: EncodedFrame) => void): Unsubscribe;
  /** Reports a new rotation or display size. The next frame is a key frame. */
  onDisplayChange(listener: () => void): Unsubscribe;
  onEnd(listener: (end: CaptureEnd) => void): Unsubscribe;
  /** Opens a WebSocket for binary messages, which arrive as an `ArrayBuffer`. */
  openSocket(url: string): Socket;
}
