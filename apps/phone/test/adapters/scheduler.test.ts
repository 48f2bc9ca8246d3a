import { NearsideScheduler } from '../../modules/nearside-scheduler';
import { createGlobalTimers } from '../../src/platform/android/global-timers';
import { createScheduler } from '../../src/platform/android/scheduler';

jest.mock('../../modules/nearside-scheduler', () => ({
  NearsideScheduler: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const startTimer = jest.mocked(NearsideScheduler.startTimer);
const getLastTimerId = () => startTimer.mock.lastCall![0];
const fireTimer = (timerId = getLastTimerId()) => NearsideScheduler.emit('onTimer', { timerId });

afterEach(() => {
  jest.clearAllMocks();
  NearsideScheduler.removeAllListeners('onTimer');
});

describe('scheduler', () => {
  test('the monotonic clock is the elapsed real time', () => {
    jest.mocked(NearsideScheduler.getElapsedRealtime).mockReturnValue(1234);

    expect(createScheduler().getMonotonicTime()).toBe(1234);
  });

  test('a callback runs once when its native timer fires', () => {
    const callback = jest.fn();
    createScheduler().schedule(20, callback);

    fireTimer();
    fireTimer();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('a fractional delay is rounded up', () => {
    createScheduler().schedule(19.2, jest.fn());

    expect(startTimer).toHaveBeenCalledWith(expect.any(Number), 20);
  });

  test('a cancelled callback does not run when its event was already queued', () => {
    const callback = jest.fn();
    createScheduler().schedule(20, callback)();

    fireTimer();

    expect(NearsideScheduler.cancelTimer).toHaveBeenCalledWith(getLastTimerId());
    expect(callback).not.toHaveBeenCalled();
  });

  test("one scheduler ignores another's timers", () => {
    const callback = jest.fn();
    createScheduler().schedule(20, callback);
    createScheduler().schedule(20, jest.fn());

    fireTimer();

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('global timers', () => {
  const clearEarlierTimer = jest.fn();
  const createTimers = () => createGlobalTimers(createScheduler(), clearEarlierTimer);

  test('a timeout passes its arguments to the callback', () => {
    const callback = jest.fn();
    createTimers().setTimeout(callback, 5, 'a', 2);

    fireTimer();

    expect(callback.mock.calls).toEqual([['a', 2]]);
  });

  test.each([
    [undefined, 0],
    [NaN, 0],
    [-5, 0],
    [Infinity, 2 ** 31 - 1],
  ])('a delay of %s becomes %s', (delayMs, expectedDelayMs) => {
    createTimers().setTimeout(jest.fn(), delayMs);

    expect(startTimer).toHaveBeenCalledWith(expect.any(Number), expectedDelayMs);
  });

  test('an interval repeats until its own callback clears it', () => {
    const timers = createTimers();
    let runCount = 0;
    const handle = timers.setInterval(() => {
      if (++runCount === 2) timers.clearInterval(handle);
    }, 5);

    for (let index = 0; index < 4; index++) fireTimer();

    expect(runCount).toBe(2);
  });

  test('a handle from before the replacement is cleared by React Native', () => {
    createTimers().clearTimeout(7);

    expect(clearEarlierTimer).toHaveBeenCalledWith(7);
  });
});
