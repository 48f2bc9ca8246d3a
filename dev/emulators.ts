import { readFirebaseConfig, type FirebaseConfig } from '@nearside/link/firebase/config';
import { MINUTE_MS } from '@nearside/protocol';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, open, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import firebaseProject from '../firebase.json' with { type: 'json' };
import { bundleFunctions } from '../functions/scripts/bundle';
import supportedModels from '../functions/supported-models.json' with { type: 'json' };

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const HOST = '127.0.0.1';
const PROJECT_ID = 'demo-nearside';
const START_TIMEOUT_MS = 3 * MINUTE_MS;

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
const PORT_NAMES = [...EMULATOR_NAMES, 'websocket', 'inspector'] as const;
type Ports = Record<(typeof PORT_NAMES)[number], number>;

export interface Emulators {
  config: FirebaseConfig;
  /** Variables that point the apps, `getRunningEmulators` and firebase-admin at the emulators. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

async function findFreePorts(): Promise<Ports> {
  const servers = PORT_NAMES.map(() => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const entries = servers.map((server, index) => [
    PORT_NAMES[index],
    (server.address() as AddressInfo).port,
  ]);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return Object.fromEntries(entries) as Ports;
}

async function writeProject(directory: string, ports: Ports): Promise<void> {
  const { rules } = firebaseProject.firestore;
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host: HOST, port: ports[name] }]),
  );
  const project = {
    firestore: { rules },
    functions: { source: 'functions', runtime: firebaseProject.functions.runtime },
    emulators: {
      ...emulators,
      firestore: { ...emulators.firestore, websocketPort: ports.websocket },
      ui: { enabled: false },
    },
  };
  await bundleFunctions(path.join(directory, 'functions'));
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  await copyFile(path.join(REPOSITORY_DIRECTORY, rules), path.join(directory, rules));
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(project));
}

function createEnvironment(ports: Ports, logPath: string): Record<string, string> {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
    EXPO_PUBLIC_FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    EXPO_PUBLIC_FIREBASE_FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_EMULATOR_HOST: `${HOST}:${ports.functions}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    NEARSIDE_EMULATOR_LOG: logPath,
  };
}

async function spawnCli(directory: string, ports: Ports, logPath: string): Promise<ChildProcess> {
  const log = await open(logPath, 'w');
  // --inspect-functions runs every function in one process. Otherwise each function, and each
  // concurrent call, starts a process and waits seconds for it.
  const options = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--inspect-functions',
    `${ports.inspector}`,
  ];
  const cli = spawn('firebase', ['emulators:start', ...options], {
    cwd: directory,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    stdio: ['ignore', log.fd, log.fd],
    // Outside the terminal's process group: a second SIGINT would make the CLI abandon Java.
    detached: true,
  });
  try {
    await once(cli, 'spawn');
    return cli;
  } catch (cause) {
    throw new Error('Cannot run `firebase`. Install the Firebase CLI and Java.', { cause });
  } finally {
    await log.close();
  }
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

async function waitUntilReady(cli: ChildProcess, logPath: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    const log = await readFile(logPath, 'utf8');
    if (log.includes('All emulators ready')) return;
    if (!isRunning(cli) || Date.now() > deadline) {
      throw new Error(`The Firebase emulators did not start:\n${log}`);
    }
    await sleep(200);
  }
}

async function sendJson(method: string, url: string, body: unknown, headers = {}): Promise<void> {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
}

function seedSupportedModels(ports: Ports): Promise<void> {
  const values = supportedModels.models.map((stringValue) => ({ stringValue }));
  return sendJson(
    'PATCH',
    `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/config/supportedModels`,
    { fields: { models: { arrayValue: { values } } } },
    { authorization: 'Bearer owner' },
  );
}

function warmFunctions(ports: Ports, region: string): Promise<void> {
  return sendJson(
    'POST',
    `http://${HOST}:${ports.functions}/${PROJECT_ID}/${region}/getSupportedModels`,
    { data: {} },
  );
}

/** Starts the Auth, Firestore and Functions emulators on free ports, with empty data. */
export async function startEmulators(): Promise<Emulators> {
  const directory = await mkdtemp(path.join(tmpdir(), 'nearside-emulators-'));
  const logPath = path.join(directory, 'emulators.log');
  const ports = await findFreePorts();
  const environment = createEnvironment(ports, logPath);
  const config = getRunningEmulators(environment);
  await writeProject(directory, ports);

  const cli = await spawnCli(directory, ports, logPath);
  const interruptCli = () => cli.kill('SIGINT');
  process.once('exit', interruptCli);

  async function stop() {
    process.off('exit', interruptCli);
    if (isRunning(cli)) {
      if (!cli.killed) interruptCli();
      await once(cli, 'exit');
    }
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(cli, logPath);
    await seedSupportedModels(ports);
    await warmFunctions(ports, config.region);
  } catch (error) {
    await stop();
    throw error;
  }
  return { config, environment, stop };
}

/** Returns the configuration of the emulators that `npm test` or `npm run dev` started. */
export function getRunningEmulators(
  environment: Record<string, string | undefined> = process.env,
): Required<FirebaseConfig> {
  const config = readFirebaseConfig(environment);
  if (!config?.emulators) {
    throw new Error(
      'EXPO_PUBLIC_FIREBASE_*_EMULATOR_HOST is not set; run the tests with `npm test`',
    );
  }
  return { ...config, emulators: config.emulators };
}
