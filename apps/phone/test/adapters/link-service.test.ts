import { AppRegistry } from 'react-native';
import { NearsideLink } from '../../modules/nearside-link';
import { createLinkService } from '../../src/platform/android/link-service';
import { registerLinkTask } from '../../src/platform/android/link-task';

jest.mock('../../modules/nearside-link', () => ({
  NearsideLink: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const STATUS = { statusText: 'Offline', needsWakeLock: true };

function runLinkTask(runtimeStart: Promise<unknown>) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerLinkTask(runtimeStart);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  return getTask()({});
}

afterEach(() => jest.resetAllMocks());

test('starting passes the status to the service', async () => {
  await createLinkService().start(STATUS);

  expect(NearsideLink.start).toHaveBeenCalledWith('Offline', true);
});

test('a start that Android refuses rejects', async () => {
  jest
    .mocked(NearsideLink.start)
    .mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));

  await expect(createLinkService().start(STATUS)).rejects.toThrow('NotAllowed');
});

test('a pause from the tile reaches the listener', () => {
  const listener = jest.fn();
  createLinkService().onPausedChange(listener);

  NearsideLink.emit('onPausedChange', { isPaused: true });

  expect(listener).toHaveBeenCalledWith(true);
});

test('the headless task leaves the service running once the runtime has started', async () => {
  await runLinkTask(Promise.resolve());

  expect(NearsideLink.stop).not.toHaveBeenCalled();
});

test('the headless task stops the service when the runtime fails to start', async () => {
  await runLinkTask(Promise.reject(new Error('database is corrupt')));

  expect(NearsideLink.stop).toHaveBeenCalledTimes(1);
});
