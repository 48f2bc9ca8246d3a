import { expect, test, vi } from 'vitest';
import { createFrameWindow, MAX_PENDING_BYTES, MAX_PENDING_FRAME_COUNT } from './frame-window';
import { createControlPacket } from './video-packet';

const createKeyFrame = (sequence: number) => createControlPacket('keyFrame', sequence);
const createDeltaFrame = (sequence: number) => createControlPacket('deltaFrame', sequence);

function createOverflowedWindow() {
  const listener = { onOverflow: vi.fn(), onKeyFrameNeeded: vi.fn() };
  const window = createFrameWindow(listener);
  const admissions = Array.from({ length: 100 }, (_, index) =>
    window.admitFrame(createKeyFrame(index + 1)),
  );
  return { window, admissions, ...listener };
}

test('skips delta frames until the first key frame', () => {
  const window = createFrameWindow({ onKeyFrameNeeded: vi.fn() });

  expect(
    [createDeltaFrame(1), createKeyFrame(2), createDeltaFrame(3)].map(window.admitFrame),
  ).toEqual([false, true, true]);
});

test('admits a bounded number of unacknowledged frames', () => {
  expect(createOverflowedWindow().admissions.filter(Boolean)).toHaveLength(MAX_PENDING_FRAME_COUNT);
});

test('admits a bounded number of unacknowledged bytes', () => {
  const window = createFrameWindow({ onKeyFrameNeeded: vi.fn() });
  window.admitFrame({ ...createKeyFrame(1), payload: new Uint8Array(MAX_PENDING_BYTES) });

  expect(window.admitFrame(createDeltaFrame(2))).toBe(false);
});

test('reports an overflow once', () => {
  expect(createOverflowedWindow().onOverflow).toHaveBeenCalledOnce();
});

test('asks for a key frame only when every frame is acknowledged', () => {
  const { window, onKeyFrameNeeded } = createOverflowedWindow();

  window.acknowledgeFrames(MAX_PENDING_FRAME_COUNT - 1);
  expect(onKeyFrameNeeded).not.toHaveBeenCalled();

  window.acknowledgeFrames(MAX_PENDING_FRAME_COUNT);
  expect(onKeyFrameNeeded).toHaveBeenCalledOnce();
});

test('resumes at a key frame after an overflow', () => {
  const { window } = createOverflowedWindow();
  window.acknowledgeFrames(MAX_PENDING_FRAME_COUNT);

  expect([createDeltaFrame(101), createKeyFrame(102)].map(window.admitFrame)).toEqual([
    false,
    true,
  ]);
});
