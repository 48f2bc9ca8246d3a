import { expect, test } from 'vitest';
import { createLifecycleStandIn } from './lifecycle';
import { createPermissionsStandIn } from './permissions';

function createStandIns() {
  const storage = { getItem: () => null, setItem() {}, removeItem() {} };
  const lifecycle = createLifecycleStandIn();
  return { lifecycle, permissions: createPermissionsStandIn(storage, lifecycle, 'denied') };
}

test('the second denial blocks a runtime permission', async () => {
  const { permissions } = createStandIns();
  const statuses = [];

  for (let denialCount = 0; denialCount < 2; denialCount++) {
    const request = permissions.request('sms');
    permissions.answerPrompt('deny');
    await request;
    statuses.push(await permissions.getStatus('sms'));
  }

  expect(statuses).toEqual(['denied', 'blocked']);
});

test('a settings page keeps the app in the background until the user returns', async () => {
  const { lifecycle, permissions } = createStandIns();

  await permissions.request('notificationAccess');
  expect(lifecycle.isInForeground()).toBe(false);

  permissions.answerPrompt('allow');
  expect(lifecycle.isInForeground()).toBe(true);
});
