import { SECOND_MS } from '@nearside/protocol';
import { describe, expect, test } from 'vitest';
import { startSharing } from '../support/screen';
import { MAPS_PACKAGE, TASKS_PACKAGE } from '../support/screen-steps';

const TASK = 'Buy oat milk';
const TASK_FIELD = 'Add a task';

async function startControlling(packageName = TASKS_PACKAGE) {
  const sharing = await startSharing();
  sharing.phone.display.openApp(packageName);
  const { getPressedPointerCount } = sharing.phone.accessibility;
  return {
    ...sharing,
    getWindow: () => sharing.phone.display.layOutWindows()[0]!,
    waitForPressedCount: (count: number) => expect.poll(getPressedPointerCount).toBe(count),
  };
}

describe('pointer', () => {
  test('a click hits its target although the video and the display differ in size', async () => {
    const { clickWidget, findWidget } = await startControlling();

    clickWidget(TASK);

    await expect.poll(() => findWidget(TASK)?.isChecked).toBe(true);
  });

  test('a click hits its target in landscape', async () => {
    const { phone, clickWidget, findWidget } = await startControlling();
    phone.display.setLandscape(true);

    clickWidget('Book the ferry');

    await expect.poll(() => findWidget('Book the ferry')?.isChecked).toBe(true);
  });

  test('holding the button is a long press', async () => {
    const { clock, sendPointer, findWidget, waitForPressedCount } = await startControlling();
    sendPointer('down', TASK);
    await waitForPressedCount(1);
    await clock.advance(SECOND_MS);

    sendPointer('up', TASK);

    await expect.poll(() => findWidget(TASK)).toBeUndefined();
  });

  test('a drag scrolls by its distance', async () => {
    const { viewer, getWindow } = await startControlling();

    for (const [action, y] of [
      ['down', 0.75],
      ['move', 0.625],
      ['up', 0.5],
    ] as const) {
      viewer.sendInput({ type: 'pointer', action, pointerId: 0, x: 0.5, y });
    }

    await expect.poll(() => getWindow().scrollOffset).toBe(200);
  });

  test('the wheel scrolls', async () => {
    const { viewer, getWindow } = await startControlling();

    viewer.sendInput({ type: 'scroll', x: 0.5, y: 0.5, deltaX: 0, deltaY: 0.125 });

    await expect.poll(() => getWindow().scrollOffset).toBe(100);
  });

  test('two fingers that move apart zoom in', async () => {
    const { viewer, getWindow } = await startControlling(MAPS_PACKAGE);

    viewer.sendInput({ type: 'pointer', action: 'down', pointerId: 0, x: 0.4, y: 0.4 });
    viewer.sendInput({ type: 'pointer', action: 'down', pointerId: 1, x: 0.6, y: 0.4 });
    viewer.sendInput({ type: 'pointer', action: 'move', pointerId: 1, x: 0.8, y: 0.4 });

    await expect.poll(() => getWindow().zoom).toBeCloseTo(2);
  });

  test('a touchpad pinch zooms', async () => {
    const { viewer, getWindow } = await startControlling(MAPS_PACKAGE);

    viewer.sendInput({ type: 'pinch', x: 0.1, y: 0.4, scale: 1.5 });

    await expect.poll(() => getWindow().zoom).toBeCloseTo(1.5, 1);
  });
});

describe('no touch stays pressed', () => {
  type Controlling = Awaited<ReturnType<typeof startControlling>>;

  test.each<[string, (controlling: Controlling) => unknown]>([
    ['a lost link', ({ phone }) => phone.network.setConnection('none')],
    ['a closed viewer', ({ viewer }) => viewer.close()],
    ['a rotation', ({ phone }) => phone.display.setLandscape(true)],
    [
      'closing one of two viewers',
      ({ viewer, openViewer }) => openViewer().waitForFrame().then(viewer.close),
    ],
  ])('after %s', async (_cause, interrupt) => {
    const controlling = await startControlling();
    controlling.sendPointer('down', TASK);
    await controlling.waitForPressedCount(1);

    await interrupt(controlling);

    await controlling.waitForPressedCount(0);
  });
});

describe('keyboard', () => {
  test.each([
    ['with an input connection', true],
    ['without an input connection', false],
  ])('types any script exactly, %s', async (_name, hasInputConnection) => {
    const { phone, viewer, clickWidget, findWidget } = await startControlling();
    phone.accessibility.setInputConnection(hasInputConnection);
    const text = '说 привет ąęł ı 한글';

    clickWidget(TASK_FIELD);
    for (const character of text) viewer.sendInput({ type: 'text', text: character });
    viewer.sendInput({ type: 'key', key: 'Enter', hasShift: false, hasControl: false });

    await expect.poll(() => findWidget(text)?.role).toBe('checkbox');
  });

  test('says so when no field has the focus', async () => {
    const { viewer } = await startControlling();

    viewer.sendInput({ type: 'text', text: 'a' });

    await viewer.waitForMessage({ type: 'inputRefused', code: 'no_text_field' });
  });
});

describe('navigation', () => {
  test.each([
    ['back', 'Home'],
    ['home', 'Home'],
    ['recents', 'Recent apps'],
    ['notifications', 'Quick settings'],
  ] as const)('%s leads from an app to %s', async (action, title) => {
    const { viewer, getWindow } = await startControlling();

    viewer.sendInput({ type: 'navigate', action });

    await expect.poll(() => getWindow().title).toBe(title);
  });
});

describe('refusals', () => {
  test('a press on Nearside’s own screen is refused', async () => {
    const { phone, viewer, sendPointer } = await startControlling();
    phone.lifecycle.setAppOpen(true);

    sendPointer('down', 'Nearside is open');

    await viewer.waitForMessage({ type: 'inputRefused', code: 'screen_protected' });
    expect(phone.accessibility.getPressedPointerCount()).toBe(0);
  });

  test('the viewer becomes view-only when the accessibility service is turned off', async () => {
    const { phone, viewer } = await startControlling();

    phone.permissions.setStatus('accessibility', 'denied');

    await expect
      .poll(() => viewer.getState()?.control)
      .toEqual({ inputRefusal: 'permission_needed', visibleApps: null });
  });
});
