import type { Unsubscribe } from '@nearside/link';

export interface AlertAction {
  label: string;
  run(): void;
}

export interface NativeAlert {
  /** An alert replaces the visible one with the same key. */
  key: string;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  isSilent: boolean;
  /** Stays on screen until it is closed, where the system allows that. */
  isUrgent: boolean;
  /** Buttons, where the system has them. */
  actions: AlertAction[];
  onClick(): void;
}

/** The system's notification service. */
export interface AlertPresenter {
  show(alert: NativeAlert): Promise<void>;
  close(key: string): Promise<void>;
  stop(): void;
}

/** Hands things to other programs. Each method rejects when the program cannot be started. */
export interface Shell {
  /** Opens the companion's UI. `url` holds the API token, which other users must not see. */
  openWindow(url: string): Promise<void>;
  /** Rejects with `invalid_request` unless `url` is http or https. */
  openUrl(url: string): Promise<void>;
  /** Opens a file or a directory with its default program. */
  openPath(path: string): Promise<void>;
  showInFileManager(path: string): Promise<void>;
}

/** The system's entry that starts the companion at login. */
export interface LoginItem {
  isEnabled(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** The computer's presence on the local network. */
export interface LocalNetwork {
  /** The addresses at which a phone may reach this computer. */
  listAddresses(): string[];
  /** Announces the LAN listener over mDNS until the result is called. */
  announce(port: number): Unsubscribe;
}
