import { describe, expect, it } from 'vitest';
import { isPredictable, selectSession } from './session-reports';

const createSession = (fields = {}) => ({
  id: 'music',
  title: 'Last Ferry Home',
  isPlaying: false,
  positionMs: 0,
  durationMs: 200_000,
  speed: 1,
  ...fields,
});

describe('selectSession', () => {
  it('prefers the session that is playing', () => {
    const sessions = [createSession(), createSession({ id: 'podcast', isPlaying: true })];

    expect(selectSession(sessions, 'music').id).toBe('podcast');
  });

  it('keeps the shown session after it is paused', () => {
    const sessions = [createSession(), createSession({ id: 'podcast' })];

    expect(selectSession(sessions, 'podcast').id).toBe('podcast');
  });

  it('ignores an idle session without a title', () => {
    expect(selectSession([createSession({ title: '' })], undefined)).toBeNull();
  });
});

describe('isPredictable', () => {
  const isPredictableAfter10s = (fields) =>
    isPredictable(
      { session: createSession(), monotonicTime: 0 },
      { session: createSession(fields), monotonicTime: 10_000 },
    );

  it('accepts a position that follows from the elapsed time', () => {
    expect(isPredictableAfter10s({ positionMs: 10_200 })).toBe(true);
  });

  it('rejects a seek', () => {
    expect(isPredictableAfter10s({ positionMs: 60_000 })).toBe(false);
  });

  it('rejects another title at the expected position', () => {
    expect(isPredictableAfter10s({ positionMs: 10_000, title: 'Morning' })).toBe(false);
  });
});
