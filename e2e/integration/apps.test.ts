import { GB } from '@nearside/protocol';
import { launchApp } from '@nearside/protocol/features/apps';
import { describe, expect, test } from 'vitest';
import { startScreenDevices, startSharing } from '../support/screen';
import { CHAT_PACKAGE, MAPS_PACKAGE, TASKS_PACKAGE } from '../support/screen-steps';

async function startWithTasksApp(totalMemoryBytes = 16 * GB) {
  const sharing = await startSharing({ packageName: TASKS_PACKAGE, desktop: { totalMemoryBytes } });
  await expect.poll(sharing.listVisibleApps).toEqual(['Errands']);
  return sharing;
}

describe('listing', () => {
  test('sorts the apps by label and leaves out Nearside', async () => {
    const { desktop, pairingId } = await startScreenDevices();

    const labels = (await desktop.api.apps.list({ pairingId })).apps.map(({ label }) => label);

    expect(labels.slice(0, 3)).toEqual(['Chatter', 'Clock', 'Errands']);
    expect(labels).not.toContain('Nearside');
  });

  test('keeps pins and recents across a restart', async () => {
    const { desktop, pairingId } = await startWithTasksApp();
    const getShortcuts = async () =>
      (
        await (
          await desktop.api.apps.observeShortcuts({ pairingId })
        )
          [Symbol.asyncIterator]()
          .next()
      ).value;
    await expect.poll(getShortcuts).toMatchObject({ recent: [TASKS_PACKAGE] });
    await desktop.api.apps.setPinned({ pairingId, packageName: CHAT_PACKAGE, isPinned: true });

    await desktop.restart();

    expect(await getShortcuts()).toEqual({ pinned: [CHAT_PACKAGE], recent: [TASKS_PACKAGE] });
  });
});

describe('launching', () => {
  test('is refused while the screen is not shared', async () => {
    const { getDesktopPeer } = await startScreenDevices();

    const launch = getDesktopPeer().request(launchApp, {
      packageName: TASKS_PACKAGE,
      adjacentPackageName: null,
      computerMemoryBytes: 16 * GB,
    });

    await expect(launch).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('reports an app that was uninstalled', async () => {
    const { phone, openViewer } = await startSharing();
    phone.display.uninstall(CHAT_PACKAGE);

    await openViewer(CHAT_PACKAGE).waitForMessage({ type: 'failed', code: 'app_not_installed' });
  });

  test('goes through a notification when Android forbids a background launch', async () => {
    const { phone, openViewer, listVisibleApps } = await startSharing();
    phone.permissions.setStatus('accessibility', 'denied');
    await openViewer(CHAT_PACKAGE).waitForMessage({ type: 'launchDeferred' });

    phone.notifier.tap(phone.notifier.store.getState().notices[0]!.id);

    await expect.poll(listVisibleApps).toEqual(['Chatter']);
  });
});

test('turning Apps off ends an app window while the screen stays shared', async () => {
  const { phone, pairingId, viewer, openViewer } = await startSharing();
  const appViewer = openViewer(CHAT_PACKAGE);
  await appViewer.waitForFrame();

  await phone.runtime.toggles.setEnabled(pairingId, 'apps', false);

  await appViewer.waitForMessage({ type: 'ended', reason: 'turned_off' });
  await expect.poll(() => viewer.getState()?.viewerCount).toBe(1);
});

describe('two apps', () => {
  test('share a split screen on a computer that reports 7.5 GiB', async () => {
    const { viewer, openViewer } = await startWithTasksApp(7.5 * GB);

    openViewer(CHAT_PACKAGE);

    await expect
      .poll(() => viewer.getState()?.control?.visibleApps)
      .toEqual([
        { packageName: TASKS_PACKAGE, region: { x: 0, y: 0, width: 1, height: 0.5 } },
        { packageName: CHAT_PACKAGE, region: { x: 0, y: 0.5, width: 1, height: 0.5 } },
      ]);
  });

  test('replace each other on a computer with less memory', async () => {
    const { viewer, openViewer, listVisibleApps } = await startWithTasksApp(7.5 * GB - 1);

    openViewer(CHAT_PACKAGE);

    await viewer.waitForMessage({ type: 'ended', reason: 'replaced' });
    expect(listVisibleApps()).toEqual(['Chatter']);
  });

  test('replace each other on a phone that cannot start a split screen', async () => {
    const { phone, viewer, openViewer } = await startWithTasksApp();
    phone.apps.setSplitScreenSupport(false);

    openViewer(CHAT_PACKAGE);

    await viewer.waitForMessage({ type: 'ended', reason: 'replaced' });
  });

  test('a third app replaces the oldest', async () => {
    const { viewer, openViewer, listVisibleApps } = await startWithTasksApp();
    openViewer(CHAT_PACKAGE);
    await expect.poll(listVisibleApps).toEqual(['Errands', 'Chatter']);

    openViewer(MAPS_PACKAGE);

    await viewer.waitForMessage({ type: 'ended', reason: 'replaced' });
    expect(listVisibleApps()).toEqual(['Chatter', 'Wayfarer']);
  });

  test('typing in a window reaches its own app while the other has the focus', async () => {
    const { phone, viewer, openViewer, listVisibleApps, clickWidget, findWidget } =
      await startWithTasksApp();
    const chatViewer = openViewer(CHAT_PACKAGE);
    await expect.poll(listVisibleApps).toEqual(['Errands', 'Chatter']);
    clickWidget('Add a task');
    await expect.poll(() => phone.display.layOutWindows()[0]?.focusedWidgetId).toBe('new-task');
    clickWidget('Message', chatViewer);
    await expect.poll(() => phone.display.layOutWindows()[1]?.focusedWidgetId).toBe('message');

    viewer.sendInput({ type: 'text', text: 'Pack' });

    await expect.poll(() => findWidget('Add a task')?.field?.text).toBe('Pack');
    expect(findWidget('Message')?.field?.text).toBe('');
  });
});
