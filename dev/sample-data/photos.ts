import { DAY_MS, KB, MINUTE_MS } from '@nearside/protocol';
import type { SimulatedPhone } from '../stand-ins/phone';
import type { DrawnPhoto } from '../stand-ins/phone/photo-library';
import { drawScene } from './photo-scenes';

const SAMPLE_PHOTO_COUNT = 240;
const LONG_EDGE = 2400;
const SHORT_EDGE = 1800;
/** The number of photos on each day that has any, newest first and repeating. */
const DAILY_COUNTS = [8, 11, 4, 15, 6, 2, 19];

/** Adds the picture for `seed`, named as a camera names it, and returns its library entry. */
export function takePhoto(
  phone: SimulatedPhone,
  seed: number,
  overrides: Partial<DrawnPhoto> = {},
) {
  const { takenAt = phone.scheduler.getWallTime() } = overrides;
  const [width, height] = seed % 4 === 3 ? [SHORT_EDGE, LONG_EDGE] : [LONG_EDGE, SHORT_EDGE];
  const timestamp = new Date(takenAt)
    .toISOString()
    .replace('T', '_')
    .replace(/[-:.Z]/g, '');
  return phone.photoLibrary.addDrawnPhoto({
    name: `PXL_${timestamp}.jpg`,
    takenAt,
    width,
    height,
    bytes: (1500 + ((seed * 137) % 1400)) * KB,
    drawSvg: () => drawScene(seed, width, height),
    ...overrides,
  });
}

/** Adds `photoCount` photos, spread over the past days. */
export function generatePhotos(phone: SimulatedPhone, photoCount: number): void {
  let dayTime = phone.scheduler.getWallTime();
  let seed = 0;
  for (let dayIndex = 0; seed < photoCount; dayIndex++) {
    const dailyCount = DAILY_COUNTS[dayIndex % DAILY_COUNTS.length] ?? 1;
    for (let index = 1; index <= dailyCount && seed < photoCount; index++)
      takePhoto(phone, seed++, { takenAt: dayTime - index * 3 * MINUTE_MS });
    dayTime -= (1 + (dayIndex % 3) * 2) * DAY_MS;
  }
}

export const loadSamplePhotos = (phone: SimulatedPhone) =>
  generatePhotos(phone, SAMPLE_PHOTO_COUNT);
