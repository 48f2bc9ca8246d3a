import type { Backend, Discovery, LanClient, Scheduler, SecretStore } from '@nearside/link';
import type { AppLifecycle } from './app-lifecycle';
import type { Database } from './database';
import type { Device } from './device';
import type { LinkService } from './link-service';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Contacts } from './contacts';
import type { SmsRadio, SmsStore } from './sms';
import type { Cipher } from '@nearside/link/transfer';
import type { Files } from './files';
import type { ShareIntake } from './share-intake';
import type { Accessibility } from './accessibility';
import type { Apps } from './apps';
import type { ScreenCapture } from './screen-capture';
import type { MediaSessions } from './media-sessions';
import type { NotificationListener } from './notification-listener';
import type { PhotoLibrary } from './photo-library';
import type { Ringer } from './ringer';
import type { StatusMonitor } from './status-monitor';
import type { NodeTrees } from './node-trees';
import type { Browser } from './browser';
import type { Clipboard, ClipboardAction } from './clipboard';

/** Everything that the runtime needs from the device. The entry point supplies it. */
export interface PhoneServices {
  scheduler: Scheduler;
  database: Database;
  secrets: SecretStore;
  lan: LanClient;
  discovery: Discovery;
  /** Null in a build without Firebase configuration. */
  backend: Backend | null;
  network: Network;
  permissions: Permissions;
  device: Device;
  lifecycle: AppLifecycle;
  linkService: LinkService;
  notifier: Notifier;
  accessibility: Accessibility;
  nodeTrees: NodeTrees;
  apps: Apps;
  screenCapture: ScreenCapture;
  cipher: Cipher;
  files: Files;
  photoLibrary: PhotoLibrary;
  shareIntake: ShareIntake;
  clipboard: Clipboard;
  clipboardAction: ClipboardAction;
  browser: Browser;
  contacts: Contacts;
  smsStore: SmsStore;
  smsRadio: SmsRadio;
  statusMonitor: StatusMonitor;
  ringer: Ringer;
  notificationListener: NotificationListener;
  mediaSessions: MediaSessions;
}
