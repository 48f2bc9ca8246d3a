import type { Backend, Logger, Scheduler, SecretStore } from '@nearside/link';
import type { AlertPresenter, LocalNetwork, LoginItem, Shell } from './types';
import type { FileClipboard } from './file-clipboard';
import type { SystemClipboard } from './clipboard';
import type { HandsFree } from './hands-free/types';

/** Everything that the companion takes from the operating system and the hosted services. */
export interface DesktopServices {
  deviceName: string;
  totalMemoryBytes: number;
  defaultDownloadDirectory: string;
  scheduler: Scheduler;
  logger: Logger;
  secrets: SecretStore;
  /** Null in a build without Firebase configuration. */
  backend: Backend | null;
  network: LocalNetwork;
  alertPresenter: AlertPresenter;
  shell: Shell;
  handsFree: HandsFree;
  clipboard: SystemClipboard;
  fileClipboard: FileClipboard;
  loginItem: LoginItem;
}
