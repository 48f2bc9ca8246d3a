import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import './native-mocks';
import { startNodePhone } from '@nearside/dev/devices/node-phone';
import { allowPairing, createOffer, pairWithQrCode } from '@nearside/dev/devices/pairing';
import { createClock } from '@nearside/dev/stand-ins/clock';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppProviders } from '../../src/components/shell/AppRoot';
import { startComputer } from './computer';

const routes = getMockContext(join(__dirname, '../../src/app'));
const disposers = [];

afterEach(async () => {
  cleanup();
  for (const dispose of disposers.splice(0).reverse()) await dispose();
});

function createScannerView(camera) {
  return function ScannerView({ onScan }) {
    const qrCode = useStore(camera.store, (state) => state.qrCode);
    useEffect(() => {
      if (qrCode) onScan(qrCode);
    }, [qrCode, onScan]);
    return <View aria-label="Camera preview" />;
  };
}

/**
 * Starts the real runtime on the stand-ins, paired over loopback with one computer for each of
 * `computerNames`. Other options are those of `startNodePhone`.
 */
export async function startDevices({ computerNames = [], backend = null, ...phoneOptions } = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'nearside-'));
  const clock = createClock();
  disposers.push(() => rm(directory, { recursive: true, force: true }), clock.cancelTimers);
  const phone = await startNodePhone(
    { directory, clock, createBackend: backend && (() => backend) },
    phoneOptions,
  );
  disposers.push(phone.dispose);

  async function addComputer(name) {
    const computer = await startComputer(name, clock);
    disposers.push(computer.stop);
    phone.discovery.setAnnouncements([computer.endpoint]);
    return computer;
  }

  const computers = [];
  for (const name of computerNames) {
    const computer = await addComputer(name);
    const { qrCode } = await createOffer(computer.link);
    const [pairingId] = await Promise.all([
      pairWithQrCode(phone.runtime, qrCode),
      allowPairing(computer.link),
    ]);
    computers.push({ ...computer, pairingId });
  }
  return { phone, runtime: phone.runtime, clock, computers, addComputer };
}

/** Renders the app's real routes. Unlike `renderRouter`, it keeps real timers for the sockets. */
export async function renderApp(phone, route = '/') {
  const services = {
    ...phone,
    camera: { ...phone.camera, ScannerView: createScannerView(phone.camera) },
  };
  render(
    <AppProviders services={services} runtime={phone.runtime}>
      <ExpoRoot context={routes} location={route} />
    </AppProviders>,
  );
  await act(async () => {});
  return screen;
}

export async function startUnpairedApp({ route = '/', ...options } = {}) {
  const devices = await startDevices(options);
  await renderApp(devices.phone, route);
  return devices;
}

export async function startPairedApp(options = {}) {
  const devices = await startUnpairedApp({ computerNames: ['Studio PC'], ...options });
  return { ...devices, pairingId: devices.computers[0].pairingId };
}
