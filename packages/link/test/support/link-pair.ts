import { defineEvent, defineRequest, FEATURE_IDS, PERMISSION_IDS } from '@nearside/protocol';
import { onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { createDesktopLink, createPhoneLink } from '../../src';
import { MemoryBackend } from './memory-backend';
import { MemoryLan } from './memory-lan';

export const noteEvent = defineEvent({
  type: 'test.note',
  feature: 'messages',
  payload: z.string(),
});

const requestFields = { feature: 'messages', params: z.string(), result: z.string() } as const;
export const readRequest = defineRequest({
  ...requestFields,
  type: 'test.read',
  isIdempotent: true,
});
export const writeRequest = defineRequest({
  ...requestFields,
  type: 'test.write',
  isIdempotent: false,
});

export const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** A device whose storage outlives its link. */
function createDevice(deviceName, backend, createLink) {
  const storedPairings = new Map();
  const secrets = new Map();
  // Each device's monotonic clock has its own origin.
  const clock = { monotonicOffsetMs: deviceName.length * 1e6, wallOffsetMs: 0 };
  const peerListeners = [];
  const services = {
    deviceName,
    backend,
    logger: { log() {} },
    scheduler: {
      getMonotonicTime: () => performance.now() + clock.monotonicOffsetMs,
      getWallTime: () => Date.now() + clock.wallOffsetMs,
      schedule(delayMs, callback) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    pairings: {
      list: async () => [...storedPairings.values()],
      save: async (pairing) => void storedPairings.set(pairing.id, pairing),
      remove: async (id) => void storedPairings.delete(id),
    },
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      delete: async (key) => void secrets.delete(key),
    },
  };
  const device = {
    link: null,
    storedPairings,
    secrets,
    clock,
    services,
    get peers() {
      return device.link.store.getState().peers;
    },
    get peer() {
      return device.peers[0];
    },
    get state() {
      return device.peer.store.getState();
    },
    get pairingState() {
      return device.link.pairing.store.getState();
    },
    /** Runs `listener` for the current peers and for those after a restart. */
    onPeer(listener) {
      peerListeners.push(listener);
      device.peers.forEach(listener);
    },
    async start() {
      device.link = createLink(services);
      device.link.onPeer((peer) => peerListeners.forEach((listener) => listener(peer)));
      await device.link.start();
    },
    async restart() {
      await device.link.stop();
      await device.start();
    },
  };
  return device;
}

/** Starts an unpaired phone and desktop on fake timers. */
export async function startLinks({ hasBackend = true } = {}) {
  vi.useFakeTimers();
  const lan = new MemoryLan();
  const backend = hasBackend ? new MemoryBackend() : null;
  const policy = {
    isPaused: false,
    isRelayAllowed: true,
    isModelSupported: true,
    enabledFeatures: FEATURE_IDS,
    grantedPermissions: [...PERMISSION_IDS],
  };
  const phone = createDevice('Pixel 9', backend, (services) =>
    createPhoneLink({
      ...services,
      lan,
      discovery: lan,
      policy: {
        isPaused: () => policy.isPaused,
        isRelayAllowed: () => policy.isRelayAllowed,
        getProfile() {
          const { isPaused: _, ...choices } = policy;
          return { model: 'Pixel 9', region: 'US', ...choices };
        },
      },
    }),
  );
  const desktop = createDevice('Studio desktop', backend, (services) => {
    const getListener = () => ({
      addresses: ['192.0.2.99', lan.endpoint.address],
      port: lan.endpoint.port,
    });
    lan.desktopLink = createDesktopLink({ ...services, getListener });
    return lan.desktopLink;
  });
  await desktop.start();
  await phone.start();

  async function stop() {
    await phone.link.stop();
    await desktop.link.stop();
    await advanceTime(100);
  }
  onTestFinished(stop);

  /** Brings both devices to the match number. */
  async function scanCode() {
    desktop.link.pairing.createOffer();
    phone.link.pairing.startWithQrCode(desktop.pairingState.qrCode);
    await advanceTime(1500);
  }

  async function allowOnBoth() {
    phone.link.pairing.allow();
    desktop.link.pairing.allow();
    await advanceTime(1500);
  }

  async function setPolicy(change) {
    Object.assign(policy, change);
    phone.link.applyPolicy();
    await advanceTime(100);
  }

  return { phone, desktop, lan, backend, stop, scanCode, allowOnBoth, setPolicy };
}

export async function startPairedLinks(options = {}) {
  const links = await startLinks(options);
  await links.scanCode();
  await links.allowOnBoth();
  return links;
}

/** Collects the notes that `device` receives. */
export function collectNotes(device) {
  const notes = [];
  device.onPeer((peer) => peer.subscribe(noteEvent, (note) => void notes.push(note)));
  return notes;
}

/** Resolves with the request's result or error code, and never rejects. */
export function getOutcome(request) {
  return request.catch((error) => error.code);
}
