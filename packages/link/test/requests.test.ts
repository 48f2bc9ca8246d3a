import { LinkError, MINUTE_MS } from '@nearside/protocol';
import { expect, test, vi } from 'vitest';
import { createDeferred } from '../src';
import {
  advanceTime,
  collectNotes,
  getOutcome,
  noteEvent,
  readRequest,
  startPairedLinks,
  writeRequest,
} from './support/link-pair';

async function startWithHandler(definition, implementation = (params) => `${params}!`) {
  const links = await startPairedLinks();
  const handler = vi.fn(implementation);
  links.phone.onPeer((peer) => peer.handle(definition, handler));
  return { ...links, handler };
}

test('a request returns its handler’s result', async () => {
  const { desktop } = await startWithHandler(readRequest);
  expect(await desktop.peer.request(readRequest, 'hello')).toBe('hello!');
});

test('a handler’s error code reaches the sender', async () => {
  const { desktop } = await startWithHandler(readRequest, () => {
    throw new LinkError('not_found');
  });
  expect(await getOutcome(desktop.peer.request(readRequest, ''))).toBe('not_found');
});

test('an unknown request type is unsupported', async () => {
  const { desktop } = await startPairedLinks();
  expect(await getOutcome(desktop.peer.request(readRequest, ''))).toBe('unsupported');
});

test('params that break the schema never reach the handler', async () => {
  const { desktop, handler } = await startWithHandler(readRequest);
  expect(await getOutcome(desktop.peer.request(readRequest, 7))).toBe('invalid_request');
  expect(handler).not.toHaveBeenCalled();
});

test.each([
  ['paused', { isPaused: true }],
  ['feature_disabled', { enabledFeatures: [] }],
  ['permission_needed', { grantedPermissions: [] }],
  ['model_unsupported', { isModelSupported: false }],
])('a request is refused with %s', async (code, policy) => {
  const definition = { ...writeRequest, feature: 'clipboard', permissions: ['sms'] };
  const { desktop, handler, setPolicy } = await startWithHandler(definition);
  await setPolicy(policy);
  expect(await getOutcome(desktop.peer.request(definition, ''))).toBe(code);
  expect(handler).not.toHaveBeenCalled();
});

test('a LAN-only request is refused on the relay', async () => {
  const definition = { ...readRequest, isLanOnly: true };
  const { desktop, lan } = await startWithHandler(definition);
  lan.isCut = true;
  await advanceTime(65_000);
  expect(await getOutcome(desktop.peer.request(definition, ''))).toBe('local_network_required');
});

test('the phone sends no event of a feature that is turned off', async () => {
  const { phone, desktop, setPolicy } = await startPairedLinks();
  const notes = collectNotes(desktop);
  await setPolicy({ enabledFeatures: [] });
  phone.peer.send(noteEvent, 'note');
  await advanceTime();
  expect(notes).toEqual([]);
});

test.each([
  ['request', 'desktop'],
  ['answer', 'phone'],
])('a request runs once when its %s is lost with the LAN', async (_lostMessage, losingSender) => {
  const { phone, desktop, lan, handler } = await startWithHandler(writeRequest);
  lan.intercept = (text, sender) => (sender === losingSender ? [] : [text]);
  const outcome = getOutcome(desktop.peer.request(writeRequest, 'hello'));
  await advanceTime();
  lan.isCut = true;
  void phone.link.reconnect();
  await advanceTime(5000);
  expect(await outcome).toBe('hello!');
  expect(handler).toHaveBeenCalledOnce();
});

test('a request with a side effect is not repeated after the receiver restarts', async () => {
  const { phone, desktop, handler } = await startWithHandler(
    writeRequest,
    () => createDeferred().promise,
  );
  const outcome = getOutcome(desktop.peer.request(writeRequest, ''));
  await advanceTime();
  await phone.restart();
  await advanceTime();
  expect(await outcome).toBe('outcome_unknown');
  expect(handler).toHaveBeenCalledOnce();
});

test('an idempotent request is repeated after the receiver restarts', async () => {
  const { phone, desktop, handler } = await startWithHandler(readRequest);
  handler.mockReturnValueOnce(createDeferred().promise);
  const outcome = getOutcome(desktop.peer.request(readRequest, 'hello'));
  await advanceTime();
  await phone.restart();
  await advanceTime();
  expect(await outcome).toBe('hello!');
});

test('a request that arrives after its timeout does not run', async () => {
  const { desktop, lan, handler } = await startWithHandler(writeRequest);
  lan.intercept = () => [];
  const outcome = getOutcome(desktop.peer.request(writeRequest, '', { timeoutMs: 1000 }));
  const { event } = lan.sent.at(-1);
  await advanceTime(1001);
  lan.getOpenSocket('phone').receive(JSON.stringify(event));
  expect(await outcome).toBe('timeout');
  expect(handler).not.toHaveBeenCalled();
});

test('a handler gets the deadline in its own clock', async () => {
  const { phone, desktop, handler } = await startWithHandler(writeRequest);
  await desktop.peer.request(writeRequest, '', { timeoutMs: MINUTE_MS });
  const deadline = phone.services.scheduler.getMonotonicTime() + MINUTE_MS;
  expect(handler).toHaveBeenCalledWith('', { deadline });
});

test('an effect stops on pause and starts again on resume', async () => {
  const { desktop, setPolicy } = await startPairedLinks();
  const calls = [];
  desktop.peer.runWhileAvailable('messages', () => {
    calls.push('start');
    return () => calls.push('stop');
  });
  await setPolicy({ isPaused: true });
  await setPolicy({ isPaused: false });
  expect(calls).toEqual(['start', 'stop', 'start']);
});

test('an effect’s snapshot reaches each new session', async () => {
  const { phone, desktop, lan } = await startPairedLinks();
  const notes = collectNotes(desktop);
  phone.peer.runWhileAvailable('messages', () => void phone.peer.send(noteEvent, 'snapshot'));
  await advanceTime();
  lan.getOpenSocket('desktop').close();
  await advanceTime();
  expect(notes).toEqual(['snapshot', 'snapshot']);
});
