import type { Logger } from '@nearside/link';
import type { AppServices } from '../app-services';
import { createAppCache } from './app-cache';
import { createAppLifecycle } from './app-lifecycle';
import { createBackend } from './backend';
import { createCamera } from './camera';
import { createDatabase } from './database';
import { createDevice } from './device';
import { createDiscovery } from './discovery';
import { createHaptics } from './haptics';
import { createLanClient } from './lan-client';
import { createLinkService } from './link-service';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createScheduler } from './scheduler';
import { createSecretStore } from './secret-store';
import { createContacts } from './contacts';
import { createSmsRadio } from './sms-radio';
import { createSmsStore } from './sms-store';
import { expoCipher } from './cipher';
import { createFiles } from './files';
import { createShareIntake } from './share-intake';
import { createAccessibility } from './accessibility';
import { createApps } from './apps';
import { createScreenCapture } from './screen-capture';
import { createMediaSessions } from './media-sessions';
import { createNotificationListener } from './notification-listener';
import { createPhotoLibrary } from './photo-library';
import { createRinger } from './ringer';
import { createStatusMonitor } from './status-monitor';
import { createNodeTrees } from './node-trees';
import { createBrowser } from './browser';
import { createClipboard, createClipboardAction } from './clipboard';
import { createBluetooth } from './bluetooth';
import { createTelephony } from './telephony';

/** Also runs in a headless start, so no factory may need an activity or a permission. */
export function createAndroidServices(backendLogger: Logger): AppServices {
  return {
    scheduler: createScheduler(),
    database: createDatabase(),
    appCache: createAppCache(),
    secrets: createSecretStore(),
    lan: createLanClient(),
    discovery: createDiscovery(),
    backend: createBackend(backendLogger),
    network: createNetwork(),
    permissions: createPermissions(),
    device: createDevice(),
    lifecycle: createAppLifecycle(),
    linkService: createLinkService(),
    notifier: createNotifier(),
    cipher: expoCipher,
    files: createFiles(),
    photoLibrary: createPhotoLibrary(),
    shareIntake: createShareIntake(),
    clipboard: createClipboard(),
    clipboardAction: createClipboardAction(),
    browser: createBrowser(),
    contacts: createContacts(),
    smsStore: createSmsStore(),
    smsRadio: createSmsRadio(),
    telephony: createTelephony(),
    bluetooth: createBluetooth(),
    statusMonitor: createStatusMonitor(),
    ringer: createRinger(),
    notificationListener: createNotificationListener(),
    mediaSessions: createMediaSessions(),
    camera: createCamera(),
    haptics: createHaptics(),
    accessibility: createAccessibility(),
    nodeTrees: createNodeTrees(),
    apps: createApps(),
    screenCapture: createScreenCapture(),
  };
}
