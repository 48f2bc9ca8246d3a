import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { createConnectionGuard, MAX_UNAUTHENTICATED_COUNT } from './connection-guard';

function setUpGuard() {
  const guard = createConnectionGuard({ schedule: () => () => {} });
  const addConnection = (remoteAddress) => {
    const connection = Object.assign(new EventEmitter(), { remoteAddress, destroy: vi.fn() });
    guard.add(connection);
    return connection;
  };
  const addFlood = (address) =>
    Array.from({ length: 3 * MAX_UNAUTHENTICATED_COUNT }, () => addConnection(address));
  return { guard, addConnection, addFlood };
}

test('a flood does not displace a handshake from another address', () => {
  const { addConnection, addFlood } = setUpGuard();
  const connection = addConnection('phone');
  addFlood('other');
  expect(connection.destroy).not.toHaveBeenCalled();
});

test('a flood does not displace an authenticated connection from its own address', () => {
  const { guard, addConnection, addFlood } = setUpGuard();
  const connection = addConnection('shared');
  guard.release(connection);
  addFlood('shared');
  expect(connection.destroy).not.toHaveBeenCalled();
});

test('a socket past the byte limit is paused until it authenticates', () => {
  const { guard, addConnection } = setUpGuard();
  const connection = addConnection('phone');
  const states = [];
  guard.limitBytes(connection, {
    pause: () => states.push('paused'),
    resume: () => states.push('resumed'),
  });
  for (const bytesRead of [1000, 100_000]) Object.assign(connection, { bytesRead }).emit('data');
  guard.release(connection);
  connection.emit('data');
  expect(states).toEqual(['paused', 'resumed']);
});
