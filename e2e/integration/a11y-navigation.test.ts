import { describe, expect, it } from 'vitest';
import { startReadingApp } from '../support/reader';

const TASKS_APP = 'org.example.tasks';
const CHAT_APP = 'org.example.chat';
const TASK_COUNT = 16;

describe('moving the focus', () => {
  it('stops at every item with the arrow keys', async () => {
    const { pressKey, utterances } = await startReadingApp(TASKS_APP);

    await pressKey('ArrowDown', { count: 2 });

    await expect
      .poll(() => utterances)
      .toEqual(['Errands, heading', 'Add a task, text field, empty', 'This week, heading']);
  });

  it('stops only at controls with Tab', async () => {
    const { pressKey, expectSpoken } = await startReadingApp(TASKS_APP);

    await pressKey('Tab', { count: 2 });

    await expectSpoken('Book the ferry, checkbox, not checked');
  });

  it('jumps to the next heading', async () => {
    const { sendCommand, expectSpoken } = await startReadingApp(TASKS_APP);

    await sendCommand({ type: 'heading', direction: 'forward' });

    await expectSpoken('This week, heading');
  });

  it('scrolls through a long list, and reads each row once', async () => {
    const { pressKey, expectSpoken, utterances } = await startReadingApp(TASKS_APP);

    await pressKey('Tab', { count: TASK_COUNT + 2 });
    await expectSpoken('End of screen');

    const rows = utterances.filter((text) => text.includes('checkbox'));
    expect(rows).toHaveLength(TASK_COUNT);
    expect(new Set(rows).size).toBe(TASK_COUNT);
  });

  it('scrolls back to the rows above before it leaves the list', async () => {
    const { pressKey, expectSpoken } = await startReadingApp(TASKS_APP);
    await pressKey('Tab', { count: TASK_COUNT + 1 });

    await pressKey('ArrowUp', { count: TASK_COUNT });

    await expectSpoken('This week, heading');
  });

  it('reads the first revealed row after a page scroll', async () => {
    const { sendCommand, expectSpoken } = await startReadingApp(TASKS_APP);

    await sendCommand({ type: 'scroll', direction: 'forward' });

    await expectSpoken('Pick up the parcel, checkbox, not checked');
  });

  it('returns to the opened row after Back', async () => {
    const { pressKey, sendCommand, expectSpoken } = await startReadingApp('org.example.weather');
    await pressKey('Tab', { count: 2 });
    await pressKey('Enter');
    await expectSpoken('Tomorrow, heading');

    await sendCommand({ type: 'navigate', action: 'back' });

    await expectSpoken('Skyline Weather. Tomorrow, Light rain, 17°, button');
  });
});

describe('acting on the focus', () => {
  it('speaks the new state after Enter', async () => {
    const { pressKey, expectSpoken } = await startReadingApp(TASKS_APP);
    await pressKey('Tab', { count: 2 });

    await pressKey('Enter');

    await expectSpoken('checked');
  });

  it('long-presses with Shift+Enter', async () => {
    const { pressKey, expectSpoken } = await startReadingApp(TASKS_APP);
    await pressKey('Tab', { count: 2 });

    await pressKey('Enter', { hasShift: true });

    await expectSpoken('Call the dentist, checkbox, checked');
  });

  it('only activates a field with the first Enter', async () => {
    const { phone, pressKey, reports } = await startReadingApp(CHAT_APP);
    const field = phone.display
      .layOutWindows()[0]
      .widgets.find(({ id }) => id === 'message')!.field!;
    field.text = 'Draft';
    await pressKey('Tab');

    await pressKey('Enter');
    await expect.poll(() => reports).toHaveLength(3);

    expect(reports.at(-1)).toMatchObject({ node: { value: 'Draft' } });
  });

  it('presses no button for a typed space', async () => {
    const { pressKey, typeText, expectSpoken } = await startReadingApp('org.example.weather');
    await pressKey('Tab');

    await typeText(' ');

    await expectSpoken('Move to a text field to type');
  });

  it.each([
    ['Android 14', true],
    ['Android 13', false],
  ])('types, edits and submits text in any script on %s', async (_, hasInputConnection) => {
    const { phone, pressKey, typeText } = await startReadingApp(CHAT_APP);
    phone.accessibility.setInputConnection(hasInputConnection);
    await pressKey('Tab');

    await typeText('说 привет ąęł ı 한글👍🏽');
    await pressKey('Backspace');
    await pressKey('Enter');

    await expect
      .poll(() => phone.display.layOutWindows()[0].widgets.map(({ label }) => label))
      .toContain('说 привет ąęł ı 한글');
  });
});

describe('changes on the phone', () => {
  it('speaks an app that the user opens by hand', async () => {
    const { phone, expectSpoken } = await startReadingApp(TASKS_APP);

    phone.display.openApp(CHAT_APP);

    await expectSpoken('Island trip, heading');
  });

  it('speaks a toast', async () => {
    const { phone, expectSpoken } = await startReadingApp(TASKS_APP);

    phone.nodeTrees.showToast('Saved');

    await expectSpoken('Saved');
  });

  it('says when an app exposes nothing', async () => {
    const { phone, expectSpoken } = await startReadingApp(TASKS_APP);

    phone.nodeTrees.setCanvasDrawn(true);

    await expectSpoken('This screen has nothing to read');
  });
});
