import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildNodeProgram } from '../build-node-program';
import { createTemporaryDirectory } from './temporary-directory';

// Inside the workspace, where the bundle finds its external packages.
const cacheDirectory = join(import.meta.dirname, '../node_modules/.cache');
mkdirSync(cacheDirectory, { recursive: true });
const outputDirectory = mkdtempSync(join(cacheDirectory, 'production-'));
let inputPaths;

beforeAll(async () => {
  writeFileSync(join(outputDirectory, 'package.json'), '{"type":"module"}');
  const results = await Promise.all(
    ['main', 'cli'].map((name) => buildNodeProgram(name, outputDirectory, null)),
  );
  inputPaths = results.flatMap(({ metafile }) => Object.keys(metafile.inputs));
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** A computer with no keychain, whose browser records its arguments. */
function setUpComputer() {
  const directory = createTemporaryDirectory();
  const dataDirectory = join(directory, 'data');
  const browserPath = join(directory, 'browser');
  const argumentsPath = join(directory, 'browser-arguments');
  writeFileSync(argumentsPath, '');
  writeFileSync(browserPath, `#!/bin/sh\necho "$@" >> "${argumentsPath}"\n`, { mode: 0o700 });
  const env = {
    HOME: directory,
    DISPLAY: 'unused',
    CHROME_PATH: browserPath,
    DBUS_SESSION_BUS_ADDRESS: `unix:path=${directory}/absent`,
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${directory}/absent`,
  };

  function spawnProgram(name, ...args) {
    const entryPath = join(outputDirectory, name, 'index.js');
    const child = spawn(process.execPath, [entryPath, '--data-directory', dataDirectory, ...args], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await exitCode;
    });
    return { child, exitCode, firstOutput: once(child.stdout, 'data').then(String) };
  }

  return {
    spawnProgram,
    launchCompanion: (...args) =>
      spawnProgram('main', '--host', '127.0.0.1', '--port', '0', ...args),
    readBrowserArguments: () => readFileSync(argumentsPath, 'utf8'),
  };
}

test('the bundles hold nothing from dev/', () => {
  expect(inputPaths).toContainEqual(expect.stringContaining('start-companion.ts'));
  expect(inputPaths.filter((path) => /(^|\/)dev\//.test(path))).toEqual([]);
});

test('the built CLI reports the status of the built companion', async () => {
  const { launchCompanion, spawnProgram } = setUpComputer();
  await launchCompanion('--background').firstOutput;
  const { firstOutput, exitCode } = spawnProgram('cli', 'get-status', '--json');
  expect(JSON.parse(await firstOutput)).toMatchObject({ isBackendConfigured: false, phones: [] });
  expect(await exitCode).toBe(0);
});

test('a second launch opens the window of the running companion and exits', async () => {
  const { launchCompanion, readBrowserArguments } = setUpComputer();
  await launchCompanion('--background').firstOutput;
  expect(await launchCompanion().exitCode).toBe(0);
  await expect.poll(readBrowserArguments).toContain('--app=file://');
});

test('only one of two simultaneous launches starts a companion', async () => {
  const { launchCompanion } = setUpComputer();
  const outputs = await Promise.all([1, 2].map(() => launchCompanion('--background').firstOutput));
  expect(outputs.filter((output) => output.includes('already running'))).toHaveLength(1);
});

test('the companion starts again after SIGKILL', async () => {
  const { launchCompanion } = setUpComputer();
  const { child, firstOutput, exitCode } = launchCompanion('--background');
  await firstOutput;
  child.kill('SIGKILL');
  await exitCode;
  expect(await launchCompanion('--background').firstOutput).toContain('Phones connect to port');
});
