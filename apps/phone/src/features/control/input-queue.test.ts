import { expect, test, vi } from 'vitest';
import { createInputQueue, MAX_QUEUED_COMMAND_COUNT, type Command } from './input-queue';

/** The queue is running its first command, so later ones wait. */
function createBusyQueue() {
  const commands: Command[] = [];
  const queue = createInputQueue(async (command) => void commands.push(command));
  queue.add({ type: 'release' }, null);
  commands.length = 0;
  return { queue, commands };
}

test('merges waiting moves into the latest position of each pointer', async () => {
  const { queue, commands } = createBusyQueue();

  for (const [pointerId, x] of [
    [0, 0.1],
    [1, 0.2],
    [0, 0.3],
  ] as const) {
    queue.add({ type: 'pointer', action: 'move', pointerId, x, y: 0 }, null);
  }

  const points = new Map([
    [0, { x: 0.3, y: 0 }],
    [1, { x: 0.2, y: 0 }],
  ]);
  await vi.waitFor(() => expect(commands).toEqual([{ type: 'move', points, packageName: null }]));
});

test('keeps text for different apps apart', async () => {
  const { queue, commands } = createBusyQueue();

  queue.add({ type: 'text', text: 'a' }, 'org.example.first');
  queue.add({ type: 'text', text: 'b' }, 'org.example.second');

  await vi.waitFor(() => expect(commands).toMatchObject([{ text: 'a' }, { text: 'b' }]));
});

test('refuses input past its limit', () => {
  const { queue } = createBusyQueue();
  for (let count = 0; count < MAX_QUEUED_COMMAND_COUNT; count++)
    queue.add({ type: 'release' }, null);

  expect(queue.add({ type: 'release' }, null)).toBe(false);
});
