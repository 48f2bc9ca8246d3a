import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDocument } from '@nearside/desktop/src/main/storage/document';
import { createListApp } from '@nearside/dev/sample-data/apps/list-app';
import { describe, expect, it, vi } from 'vitest';
import { startPairedDevices } from '../support/devices';
import { containsMarker, createMarker } from '../support/marker-check';
import { startReaderDevices, startReading, startReadingApp } from '../support/reader';

// The companion encrypts its documents, so a search of its files cannot see into them.
vi.mock('@nearside/desktop/src/main/storage/document', { spy: true });

const TASKS_APP = 'org.example.tasks';

async function findFilesWithMarker(directory: string, marker: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((file) => join(file.parentPath, file.name));
  const contents = await Promise.all(paths.map((path) => readFile(path, 'latin1')));
  return paths.filter((_, index) => containsMarker(contents[index], marker));
}

describe('node text', () => {
  it('reaches no log, database or file on either device', async () => {
    const marker = createMarker();
    const devices = await startReaderDevices(TASKS_APP);
    const { phone, desktop, directory } = devices;
    const consoleSpies = (['debug', 'log', 'info', 'warn', 'error'] as const).map((level) =>
      vi.spyOn(console, level),
    );
    const identity = { packageName: 'org.example.diary', label: marker, glyph: 'lines' } as const;
    phone.display.install(createListApp({ ...identity, color: [0, 0, 0] }, [[marker, marker]]));
    const { pressKey, typeText, expectSpoken } = await startReading(devices);

    await pressKey('Tab');
    await typeText(marker);
    await expectSpoken(marker);
    phone.nodeTrees.showToast(`Toast ${marker}`);
    await expectSpoken(`Toast ${marker}`);
    phone.display.openApp(identity.packageName);
    await expectSpoken(`${marker}, heading`);
    vi.spyOn(phone.display, 'scrollWindow').mockImplementation(() => {
      throw new Error(marker);
    });
    await pressKey('Tab');
    await expectSpoken('Something went wrong. Try again');
    const phoneLog = phone.runtime.log.getText();
    const documents = vi.mocked(openDocument).mock.results.map(({ value }) => value.get());
    await Promise.all([phone.stop(), desktop.stop()]);

    expect(phoneLog).toContain('a11y.task.failed');
    expect(phoneLog).not.toContain(marker);
    expect(JSON.stringify(consoleSpies.map(({ mock }) => mock.calls))).not.toContain(marker);
    expect(documents).not.toHaveLength(0);
    expect(JSON.stringify(documents)).not.toContain(marker);
    // The control file shows that the search covers both devices' directories.
    const controlPaths = [desktop.dataDirectory, phone.directory].map((path) =>
      join(path, 'control'),
    );
    await Promise.all(controlPaths.map((path) => writeFile(path, marker)));
    expect((await findFilesWithMarker(directory, marker)).sort()).toEqual(controlPaths);
  });

  it('of a password field is never sent', async () => {
    const { pressKey, typeText, expectSpoken, reports } = await startReadingApp('org.example.bank');
    await pressKey('Tab', { count: 2 });

    await typeText('hunter2');
    await expectSpoken('7 characters');

    expect(JSON.stringify(reports)).not.toContain('hunter2');
  });
});

describe('a protected phone', () => {
  it('is not read while the toggle is off, which is the default', async () => {
    await expect(startReading(await startPairedDevices())).rejects.toThrow('feature_disabled');
  });

  it('reports nothing but its lock while it is locked', async () => {
    const devices = await startReaderDevices(TASKS_APP);
    devices.phone.lifecycle.setScreenOn(false);
    const { pressKey, reports } = await startReading(devices);

    devices.phone.nodeTrees.showToast('Saved');
    await pressKey('Tab');

    const refusal = { type: 'refusal', refusal: 'phone_locked' };
    await expect.poll(() => reports).toEqual([refusal, refusal]);
  });

  it('refuses keys on Nearside’s own screens', async () => {
    const { pressKey, reports } = await startReadingApp('app.nearside');

    await pressKey('Enter');

    const refusal = { type: 'refusal', refusal: 'screen_protected' };
    await expect.poll(() => reports).toEqual([refusal, refusal]);
  });

  it('lets the user leave such a screen', async () => {
    const { sendCommand, expectSpoken } = await startReadingApp('app.nearside');

    await sendCommand({ type: 'navigate', action: 'home' });

    await expectSpoken('Home, heading');
  });
});

describe('a session', () => {
  it('shows a notification on the phone', async () => {
    const { phone } = await startReadingApp(TASKS_APP);

    expect(JSON.stringify(phone.notifier.store.getState())).toContain('is reading this screen');
  });

  it('ends with Stop on the phone', async () => {
    const { phone, expectSpoken } = await startReadingApp(TASKS_APP);

    phone.runtime.features.a11y.stopReading();

    await expectSpoken('Reading was stopped on the phone');
  });

  it('ends when another one starts', async () => {
    const devices = await startReadingApp(TASKS_APP);

    await startReading(devices);

    await devices.expectSpoken('Reading moved to another window or computer');
  });

  it('ends on both devices when the toggle is turned off', async () => {
    const { phone, pairingId, reports } = await startReadingApp(TASKS_APP);

    await phone.runtime.toggles.setEnabled(pairingId, 'a11y', false);

    await expect.poll(() => reports.at(-1)).toEqual({ type: 'end', reason: 'disconnected' });
    expect(phone.runtime.features.a11y.store.getState().session).toBeNull();
  });

  it('ends on both devices when the link is lost', async () => {
    const { phone, reports, waitForRoute } = await startReadingApp(TASKS_APP);

    phone.network.setConnection('none');
    await waitForRoute(null);

    await expect.poll(() => reports.at(-1)).toEqual({ type: 'end', reason: 'disconnected' });
    expect(phone.runtime.features.a11y.store.getState().session).toBeNull();
  });
});
