import {
  createPhoneLink,
  createRetryLoop,
  logFailure,
  runInBackground,
  type Unsubscribe,
} from '@nearside/link';
import { createStore } from 'zustand/vanilla';
import { createPairingRepository } from '../db/pairing-repository';
import { loadStoredValue } from '../db/stored-value';
import { createFeatures } from '../features';
import { createTransferFactory } from '../features/files/transfer-factory';
import type { PhoneServices } from '../platform/services';
import { loadActivity } from './activity';
import {
  createBackendDeletion,
  PENDING_DELETIONS_KEY,
  pendingDeletionsSchema,
} from './backend-deletion';
import type { Computer, FeatureContext } from './context';
import { loadDataDeletion } from './data-deletion';
import { createFeatureToggles, toggleChoicesSchema } from './feature-toggles';
import { createFeedbackOutbox, feedbackDraftSchema, feedbackStateSchema } from './feedback';
import { syncLinkNotification } from './link-notification';
import { createLog } from './log';
import { createPermissionMonitor } from './permission-monitor';
import { createPolicy } from './policy';
import { settingsSchema } from './settings';
import { openUserStorage } from './storage';
import { createSupportedModels, modelListSchema } from './supported-models';

export type PhoneRuntime = Awaited<ReturnType<typeof startPhoneRuntime>>;

/** Starts everything on the phone that is not a screen. It also runs without an activity. */
export async function startPhoneRuntime(services: PhoneServices) {
  const { database, scheduler, backend, linkService, lifecycle, network } = services;
  const log = createLog(scheduler);
  const storage = await openUserStorage(database, log);
  const settings = await storage.loadValue('settings', settingsSchema);
  const toggles = createFeatureToggles(await storage.loadValue('toggles', toggleChoicesSchema));
  const permissions = await createPermissionMonitor(services.permissions);
  const activity = await loadActivity(database);
  const pauseStore = createStore(() => ({ isPaused: linkService.isPaused() }));

  // The model list is public, so Delete my data keeps it.
  const modelCache = await loadStoredValue(database, 'supportedModels', modelListSchema);
  const supportedModels = createSupportedModels(modelCache, backend, services.device.model);
  const modelRefresh = createRetryLoop(scheduler, supportedModels.refresh);
  const feedbackState = await storage.loadValue('feedback', feedbackStateSchema);
  const feedback = createFeedbackOutbox(feedbackState, backend, () => backendUploads.run());
  const feedbackDraft = await storage.loadValue('feedbackDraft', feedbackDraftSchema);
  const pendingDeletions = await loadStoredValue(
    database,
    PENDING_DELETIONS_KEY,
    pendingDeletionsSchema,
  );
  const backendDeletion = createBackendDeletion(pendingDeletions, backend);
  const backendUploads = createRetryLoop(scheduler, async () => {
    await backendDeletion.flush();
    await feedback.flush();
  });

  const link = createPhoneLink({
    ...services,
    deviceName: services.device.name,
    logger: log,
    pairings: createPairingRepository(database),
    policy: createPolicy({
      services,
      settings: settings.store,
      permissions,
      toggles,
      supportedModels,
    }),
  });

  const dataDeletion = await loadDataDeletion({
    database,
    link,
    storage,
    backendDeletion,
    getFeedbackKey: () => feedbackState.store.getState().feedbackKey,
    onDeleted() {
      linkService.setPaused(false);
      log.clear();
      backendUploads.run();
    },
  });
  storage.onWipe(activity.clear);
  storage.onWipe(services.appCache.clear);

  const computerListeners: ((computer: Computer) => void)[] = [];
  const stopListeners: Unsubscribe[] = [modelRefresh.stop, backendUploads.stop];
  const context: FeatureContext = {
    services,
    logger: log,
    link,
    settings,
    permissions,
    activity,
    onComputer: (listener) => computerListeners.push(listener),
    loadValue: storage.loadValue,
    onWipe: storage.onWipe,
    onStop: (listener) => stopListeners.push(listener),
  };
  const createPeerTransfers = await createTransferFactory(context);
  const features = await createFeatures(context);

  link.onPeer((peer) => {
    // Registered first, so that it runs last and removes what features record as they stop.
    peer.onDispose(async (reason) => {
      if (reason !== 'unpaired') return;
      await toggles.removePairing(peer.pairingId);
      await activity.removePairing(peer.pairingId);
    });
    const computer: Computer = { peer, transfers: createPeerTransfers(peer) };
    computerListeners.forEach((listener) => listener(computer));
  });

  const refreshPermissions = () =>
    runInBackground(log, 'permissions.refresh', permissions.refresh());
  const reconnect = () => runInBackground(log, 'link.reconnect', link.reconnect());
  function syncWithBackend() {
    modelRefresh.run();
    backendUploads.run();
  }

  stopListeners.push(
    syncLinkNotification(link, services, log),
    ...[settings, toggles, permissions, supportedModels].map(({ store }) =>
      store.subscribe(link.applyPolicy),
    ),
    linkService.onPausedChange((isPaused) => {
      pauseStore.setState({ isPaused });
      link.applyPolicy();
    }),
    services.permissions.onChange(refreshPermissions),
    lifecycle.onScreenOn(reconnect),
    lifecycle.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      refreshPermissions();
      reconnect();
    }),
    network.onChange(() => {
      reconnect();
      if (network.getState().type !== 'none') syncWithBackend();
    }),
  );
  await link.start();
  await activity.removeAllExcept(link.store.getState().peers.map(({ pairingId }) => pairingId));
  if (dataDeletion.isInProgress()) {
    await dataDeletion.deleteData().catch((error) => logFailure(log, 'deletion.resume', error));
  }
  syncWithBackend();

  return {
    services,
    link,
    log,
    settings,
    toggles,
    permissions,
    supportedModels,
    activity,
    feedback,
    feedbackDraft,
    backendDeletion,
    features,
    pause: { store: pauseStore, setPaused: (isPaused: boolean) => linkService.setPaused(isPaused) },

    /** Wipes the phone at once. The backend's part is retried until it succeeds. */
    deleteMyData: dataDeletion.deleteData,

    async stop(): Promise<void> {
      stopListeners.forEach((listener) => listener());
      await link.stop();
    },
  };
}
