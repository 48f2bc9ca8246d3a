import { startApp } from '@nearside/phone/src/start-app';
import { pairWithQrCode } from '../devices/pairing';
import { loadSampleData } from '../sample-data';
import { createSimulatedPhone, type SimulatedPhone } from '../stand-ins/phone';
import { seedSupportedModels } from '../stand-ins/phone/supported-models';
import { createBrowserEnvironment } from './environment';
import { mountPanel } from './panel/mount';
import { createScannerView } from './ScannerView';
import { fetchComputerReport, fetchConfig } from './server-client';
import type { Simulation } from './simulation';
import { pollHandsFree } from './hands-free';

const DISCOVERY_INTERVAL_MS = 1000;

async function pollAnnouncements(phone: SimulatedPhone): Promise<void> {
  const { endpoints } = await fetchComputerReport().catch(() => ({ endpoints: [] }));
  if (JSON.stringify(endpoints) !== JSON.stringify(phone.discovery.store.getState().endpoints)) {
    phone.discovery.setAnnouncements(endpoints);
  }
  setTimeout(() => void pollAnnouncements(phone), DISCOVERY_INTERVAL_MS);
}

async function startSimulation(): Promise<Simulation> {
  const config = await fetchConfig();
  const environment = await createBrowserEnvironment(config);
  const phone = createSimulatedPhone(environment, config.phoneOptions);
  if (!phone.backend) await seedSupportedModels(environment.database);
  if (config.hasSampleData) await loadSampleData(phone);
  await pollAnnouncements(phone);
  pollHandsFree(phone);

  const camera = { ...phone.camera, ScannerView: createScannerView(phone.camera) };
  const runtime = await startApp({ ...phone, camera });

  const simulation: Simulation = {
    phone,
    runtime,
    clock: environment.clock,
    pairWithQrCode: (qrCode) => pairWithQrCode(runtime, qrCode),
    async reset() {
      await runtime.stop();
      await environment.database.erase();
      localStorage.clear();
      location.replace('/');
    },
  };
  mountPanel(simulation);
  return simulation;
}

window.simulation = startSimulation();
