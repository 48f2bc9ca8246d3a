import { describe, expect, test } from 'vitest';
import { createRecordingPrograms } from '../../../../test/recording-programs';
import { createMacAlertPresenter } from './macos';
import { createWindowsAlertPresenter } from './windows';

const ALERT = {
  key: 'a',
  title: 'Mina',
  body: 'Hi',
  isSilent: false,
  isUrgent: false,
  actions: [],
  onClick() {},
};

describe.each([
  ['macOS', createMacAlertPresenter],
  ['Windows', createWindowsAlertPresenter],
])('on %s', (_system, createPresenter) => {
  test('the command line does not depend on the text', async () => {
    const programs = createRecordingPrograms();
    const presenter = createPresenter(programs);
    await presenter.show(ALERT);
    await presenter.show({ ...ALERT, key: '$key', title: `"'’$(title)`, body: '`body`' });
    expect(programs.calls[1].args).toEqual(programs.calls[0].args);
    expect(JSON.stringify(programs.calls[1].input)).toContain('$(title)');
  });
});

test('a Windows toast holds markup as text', async () => {
  const programs = createRecordingPrograms();
  await createWindowsAlertPresenter(programs).show({ ...ALERT, body: 'I <3 you & <b>x</b>' });
  expect(programs.calls[0].input.xml).toContain(
    '<text>I &lt;3 you &amp; &lt;b&gt;x&lt;/b&gt;</text>',
  );
});

test('closing a Windows toast that was never shown starts no program', async () => {
  const programs = createRecordingPrograms();
  await createWindowsAlertPresenter(programs).close('a');
  expect(programs.calls).toEqual([]);
});
