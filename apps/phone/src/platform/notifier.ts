import type { Unsubscribe } from '@nearside/link';

export interface Notice {
  /** A notice replaces the one with the same id. */
  id: string;
  title: string;
  body: string;
}

/** Nearside's own notifications, which ask for attention while the app is in the background. */
export interface Notifier {
  show(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** A tap also brings the app to the foreground. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
