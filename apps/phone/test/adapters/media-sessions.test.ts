import { NearsideMedia } from '../../modules/nearside-media';
import { createMediaSessions } from '../../src/platform/android/media-sessions';

jest.mock('../../modules/nearside-media', () => ({
  NearsideMedia: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const STATE_PAUSED = 2;
const STATE_PLAYING = 3;
const STATE_BUFFERING = 6;
const ACTION_SKIP_TO_NEXT = 32;
const ACTION_PLAY_PAUSE = 512;

async function readSession(fields) {
  const defaults = {
    state: STATE_PLAYING,
    actions: 0,
    positionMs: 1000,
    positionAgeMs: 4000,
    durationMs: 60_000,
    speed: 1.5,
  };
  jest.mocked(NearsideMedia.listSessions).mockResolvedValue([{ ...defaults, ...fields }]);
  return (await createMediaSessions().listSessions())[0];
}

test('the position of a playing session advances by its age and speed', async () => {
  expect(await readSession({})).toMatchObject({ isPlaying: true, positionMs: 7000 });
});

test('a paused session keeps its position, whatever speed it reports', async () => {
  expect(await readSession({ state: STATE_PAUSED })).toMatchObject({
    isPlaying: false,
    positionMs: 1000,
    speed: 0,
  });
});

test('a buffering session counts as playing and does not advance', async () => {
  expect(await readSession({ state: STATE_BUFFERING })).toMatchObject({
    isPlaying: true,
    speed: 0,
  });
});

test('an unknown position and duration become null', async () => {
  expect(await readSession({ positionMs: -1, durationMs: -1 })).toMatchObject({
    positionMs: null,
    durationMs: null,
  });
});

test('the action mask decides which controls work', async () => {
  expect(await readSession({ actions: ACTION_PLAY_PAUSE | ACTION_SKIP_TO_NEXT })).toMatchObject({
    canPlayPause: true,
    canSkipToNext: true,
    canSkipToPrevious: false,
    canSeek: false,
  });
});

test('an output with a fixed volume has no volume control', async () => {
  expect(
    (await readSession({ isVolumeAbsolute: false, volume: 5, maxVolume: 15 })).volume,
  ).toBeNull();
});
