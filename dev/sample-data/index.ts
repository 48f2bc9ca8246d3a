import type { SimulatedPhone } from '../stand-ins/phone';
import { loadSampleContacts } from './contacts';
import { loadSampleMessages } from './messages';
import { loadSampleApps } from './apps';
import { loadSampleMedia } from './media';
import { loadSampleNotifications } from './notifications';
import { loadSamplePhotos } from './photos';
import { loadSampleCalls } from './calls';

/** Each loader fills one stand-in with fictional content. It runs in Node and in the browser. */
const SAMPLE_DATA_LOADERS: ((phone: SimulatedPhone) => void | Promise<void>)[] = [
  loadSampleApps,
  loadSampleContacts,
  loadSampleMessages,
  loadSampleCalls,
  loadSamplePhotos,
  loadSampleNotifications,
  loadSampleMedia,
];

/** Runs before the runtime starts. */
export async function loadSampleData(phone: SimulatedPhone): Promise<void> {
  for (const load of SAMPLE_DATA_LOADERS) await load(phone);
}
