import { systemScheduler as scheduler } from '@nearside/link';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { skipRepeats, syncOnChange } from './sync-on-change';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startSync(readState) {
  const context = { services: { scheduler }, logger: { log() {} } };
  const peer = { store: { getState: () => ({ route: 'lan' }) } };
  const sendState = vi.fn();
  const stop = syncOnChange(context, peer, { logEvent: 'test', sources: [], readState, sendState });
  return { sendState, stop };
}

it('retries a failed read', async () => {
  const { sendState } = startSync(vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(1));
  await vi.runAllTimersAsync();
  expect(sendState.mock.calls).toEqual([[1]]);
});

it('sends nothing when it stops during a read', async () => {
  const { sendState, stop } = startSync(async () => 1);
  stop();
  await vi.runAllTimersAsync();
  expect(sendState).not.toHaveBeenCalled();
});

it('skips a state that equals the previous one', () => {
  const send = vi.fn();
  [{ level: 1 }, { level: 1 }, { level: 2 }].forEach(skipRepeats(send));
  expect(send.mock.calls).toEqual([[{ level: 1 }], [{ level: 2 }]]);
});
