import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { runCli } from '@nearside/desktop/src/cli/run-cli';
import { withCompanion } from '@nearside/desktop/src/main/instance/connect';
import { getApiErrorCode } from '@nearside/desktop/src/shared/api-error';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';

async function runCommand(dataDirectory, ...args) {
  const output = { stdout: '', stderr: '' };
  const exitStatus = await runCli([...args, '--data-directory', dataDirectory], {
    writeOut: (text) => (output.stdout += text),
    writeErr: (text) => (output.stderr += text),
  });
  return { exitStatus, ...output };
}

describe('after a restart', () => {
  test('the phone is still paired and reconnects on the same port', async () => {
    const { desktop, phone, pairingId, waitForRoute } = await startPairedDevices();
    const { lanPort } = desktop;
    await desktop.restart();
    await phone.runtime.link.reconnect();
    await waitForRoute('lan');
    expect(desktop.lanPort).toBe(lanPort);
    expect(await desktop.api.phones.list()).toMatchObject([{ pairingId }]);
  });

  test('another port is used when the remembered one is taken', async () => {
    const { desktop } = await startUnpairedDevices();
    const { lanPort } = desktop;
    await desktop.stop();
    const server = createServer().listen(lanPort, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    await desktop.restart();
    expect(desktop.lanPort).not.toBe(lanPort);
  });

  test('the settings are kept', async () => {
    const { desktop } = await startUnpairedDevices();
    await desktop.api.settings.update({ theme: 'dark' });
    await desktop.restart();
    expect((await desktop.api.settings.get()).theme).toBe('dark');
  });

  test('the token is a new one', async () => {
    const { desktop } = await startUnpairedDevices();
    const { search } = new URL(desktop.uiUrl);
    await desktop.restart();
    expect(new URL(desktop.uiUrl).search).not.toBe(search);
  });
});

describe('the API', () => {
  test('publishes a change of the phone list to a subscriber', async () => {
    const { desktop, pairingId } = await startPairedDevices();
    await withCompanion(desktop.dataDirectory, async (api) => {
      let names;
      api.phones.observe.subscribe(undefined, {
        onData: (phones) => (names = phones.map(({ name }) => name)),
      });
      await api.phones.rename.mutate({ pairingId, name: 'Work phone' });
      await expect.poll(() => names).toEqual(['Work phone']);
      await api.phones.unpair.mutate({ pairingId });
      await expect.poll(() => names).toEqual([]);
    });
  });

  test.each([
    ['is relative', () => 'Downloads'],
    ['is a file', (directory) => join(directory, 'file.txt')],
  ])('refuses with its error code a download directory that %s', async (_description, getPath) => {
    const { desktop, directory } = await startUnpairedDevices();
    await writeFile(join(directory, 'file.txt'), '');
    const update = withCompanion(desktop.dataDirectory, (api) =>
      api.settings.update.mutate({ downloadDirectory: getPath(directory) }),
    );
    expect(await update.catch(getApiErrorCode)).toBe('directory_unusable');
  });

  test('accepts a download directory pasted with quotes and spaces', async () => {
    const { desktop, directory } = await startUnpairedDevices();
    await desktop.api.settings.update({ downloadDirectory: ` "${directory}/From phone/" ` });
    expect((await desktop.api.settings.get()).downloadDirectory).toBe(
      join(directory, 'From phone'),
    );
  });

  test('navigates a visible window instead of opening another', async () => {
    const { desktop } = await startUnpairedDevices();
    await withCompanion(desktop.dataDirectory, async (api) => {
      const paths = [];
      await new Promise((onStarted) =>
        api.app.observeNavigation.subscribe(undefined, {
          onStarted,
          onData: ({ path }) => paths.push(path),
        }),
      );
      await api.app.openWindow.mutate({ path: '/calls' });
      await expect.poll(() => paths).toEqual(['/calls']);
    });
  });

  test('stops the companion on quit', async () => {
    const { desktop } = await startUnpairedDevices();
    await withCompanion(desktop.dataDirectory, (api) => api.app.quit.mutate());
    await expect
      .poll(() =>
        fetch(desktop.uiUrl).then(
          () => 'answered',
          () => 'refused',
        ),
      )
      .toBe('refused');
  });
});

describe('get-status', () => {
  test('reports a connected phone as JSON', async () => {
    const { desktop, pairingId } = await startPairedDevices();
    const { exitStatus, stdout } = await runCommand(desktop.dataDirectory, 'get-status', '--json');
    expect(exitStatus).toBe(0);
    expect(JSON.parse(stdout).phones).toMatchObject([
      { pairingId, isConnected: true, connection: 'lan' },
    ]);
  });

  test('prints a name without its terminal escapes', async () => {
    const { desktop, pairingId } = await startPairedDevices();
    await desktop.api.phones.rename({ pairingId, name: '\u001b[2JPixel' });
    const { stdout } = await runCommand(desktop.dataDirectory, 'get-status');
    expect(stdout).toContain('\nPixel: Connected via local network\n');
  });

  test('fails with the cause when the companion is not running', async () => {
    const { desktop } = await startUnpairedDevices();
    await desktop.stop();
    expect(await runCommand(desktop.dataDirectory, 'get-status')).toEqual({
      exitStatus: 1,
      stdout: '',
      stderr: expect.stringContaining('Nearside is not running'),
    });
  });

  test('fails with the cause when the recorded address does not answer', async () => {
    const { desktop } = await startUnpairedDevices();
    const instance = { pid: process.pid, origin: new URL(desktop.uiUrl).origin, token: 'stale' };
    await writeFile(join(desktop.dataDirectory, 'instance.json'), JSON.stringify(instance));
    const { stderr } = await runCommand(desktop.dataDirectory, 'get-status', '--json');
    expect(JSON.parse(stderr).error.code).toBe('not_running');
  });
});
