import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { advanceTime, startPairedLinks } from './support/link-pair';

test('a phone that missed the welcome on the relay still connects', async () => {
  const { phone, lan, backend } = await startPairedLinks();
  lan.isCut = true;
  const isWelcome = () => backend.listEvents().at(-1).event.payload.data.includes('"welcome"');
  backend.getDelays = () => (isWelcome() ? [] : [20]);
  await advanceTime(70 * SECOND_MS);
  expect(phone.state.route).toBeNull();
  backend.getDelays = () => [20];
  await advanceTime(30 * SECOND_MS);
  expect(phone.state.route).toBe('relay');
});

test('the desktop writes nothing more once an absent phone has ignored its announcement', async () => {
  const { phone, desktop, lan, backend } = await startPairedLinks();
  lan.isCut = true;
  await desktop.link.stop();
  await advanceTime(2 * MINUTE_MS);
  const [hello] = backend.listEvents();
  await phone.link.stop();
  backend.rooms.forEach((room) => room.events.push(hello));
  await desktop.start();
  const { writeCount } = backend;
  await advanceTime(30 * MINUTE_MS);
  expect(backend.writeCount - writeCount).toBe(2);
});

test('a socket that repeats a recorded hello is closed at once', async () => {
  const { lan } = await startPairedLinks();
  const hello = lan.sent.findLast(({ event }) => event.payload.data.includes('"hello"')).event;
  const socket = lan.openSocket(`ws://${lan.endpoint.address}/link`);
  for (let count = 0; count < 3; count++) socket.send(JSON.stringify(hello));
  await advanceTime();
  expect(socket.isClosed).toBe(true);
});

test('a link stops although its pairing cannot be stored', async () => {
  const { desktop } = await startPairedLinks();
  desktop.services.pairings.save = () => Promise.reject(new Error('the disk is full'));
  await expect(desktop.link.stop()).resolves.toBeUndefined();
});

test('features learn of an unpairing although the key cannot be deleted', async () => {
  const { desktop } = await startPairedLinks();
  const reasons = [];
  desktop.peer.onDispose((reason) => void reasons.push(reason));
  desktop.services.secrets.delete = () => Promise.reject(new Error('the keychain is locked'));
  await expect(desktop.link.unpair(desktop.peer.pairingId)).rejects.toThrow('locked');
  expect(reasons).toEqual(['unpaired']);
});
