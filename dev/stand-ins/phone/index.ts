import type { PhoneServices } from '@nearside/phone/src/platform/services';
import { createAppCacheStandIn } from './app-cache';
import { createBackendStandIn } from './backend';
import { createCameraStandIn } from './camera';
import { createStandInContext, type PhoneOptions } from './context';
import { createDeviceStandIn } from './device';
import { createDiscoveryStandIn } from './discovery';
import type { PhoneEnvironment } from './environment';
import { createHapticsStandIn } from './haptics';
import { createLanStandIn } from './lan';
import { createLinkServiceStandIn } from './link-service';
import { createNotifierStandIn } from './notifier';
import { createContactsStandIn } from './contacts';
import { createSmsStandIns } from './sms';
import { createFilesStandIn } from '../files/files';
import { createShareIntakeStandIn } from '../files/share-intake';
import { createScreenStandIns } from './screen';
import { createMediaSessionsStandIn } from './media-sessions';
import { createNotificationListenerStandIn } from './notification-listener';
import { createPhotoLibraryStandIn } from './photo-library';
import { createRingerStandIn } from './ringer';
import { createStatusMonitorStandIn } from './status-monitor';
import { createNodeTreesStandIn } from './node-trees';
import { createBrowserStandIn } from './browser';
import { createClipboardStandIns } from './clipboard';
import { createCallStandIns } from './calls';

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** Builds every stand-in. The result is the runtime's services, and outlives the runtime. */
export function createSimulatedPhone(environment: PhoneEnvironment, options: PhoneOptions = {}) {
  const context = createStandInContext(environment, options);
  const { lifecycle, network, permissions } = context;
  const files = createFilesStandIn(environment.disk);
  const screenStandIns = createScreenStandIns(context);

  return {
    ...context,
    database: environment.database,
    appCache: createAppCacheStandIn(),
    secrets: environment.secrets,
    lan: createLanStandIn(environment.lan, network),
    backend: createBackendStandIn(context),
    discovery: createDiscoveryStandIn(network),
    device: createDeviceStandIn(environment.stateStorage, options),
    linkService: createLinkServiceStandIn(environment.stateStorage, lifecycle, permissions),
    notifier: createNotifierStandIn(lifecycle, permissions),
    camera: createCameraStandIn(permissions),
    haptics: createHapticsStandIn(),
    cipher: environment.cipher,
    files,
    photoLibrary: createPhotoLibraryStandIn(context, files),
    shareIntake: createShareIntakeStandIn(),
    browser: createBrowserStandIn(context),
    ...createClipboardStandIns(context),
    contacts: createContactsStandIn(context),
    statusMonitor: createStatusMonitorStandIn(context),
    ringer: createRingerStandIn(context),
    ...createSmsStandIns(context),
    ...createCallStandIns(context),
    notificationListener: createNotificationListenerStandIn(context),
    mediaSessions: createMediaSessionsStandIn(context),
    ...screenStandIns,
    nodeTrees: createNodeTreesStandIn(context, screenStandIns.display),
  } satisfies PhoneServices & Record<string, unknown>;
}
