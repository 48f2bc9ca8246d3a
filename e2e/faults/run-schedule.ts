// First, so that the simulation wraps `node:fs` before the apps load.
import { createSimulation, type Simulation, type SimulationOptions } from './simulation';
import { readdirSync } from 'node:fs';
import { globalAgent } from 'node:http';
import { join } from 'node:path';
import { allowPairing, createOffer, pairWithQrCode } from '@nearside/dev/devices/pairing';
import { filesBehavior } from '@nearside/dev/headless/files';
import { isFinalStatus } from '@nearside/link/transfer';
import { KB, MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { createFaultInjector } from './fault-injector';
import { FileLedger, listNames } from './file-ledger';
import { createRandom } from './random';
import { createSchedule, type Schedule } from './schedule';
import { TextLedger } from './text-ledger';
import { createUser, type User } from './user';

/** Covers a silent session's timeout, the longest backoff and the radio's timeout. */
const RECOVERY_TIME_MS = 3 * MINUTE_MS;
/** Covers the deadline of a text and the timeout of a job whose peer has forgotten it. */
const MAX_CONVERGENCE_TIME_MS = 15 * MINUTE_MS;
/** `write-file-atomic` appends a number to the name of its temporary file. */
const TEMPORARY_FILE = /\.(json|bin)\.\d+$/;

export interface ScheduleOptions extends Pick<SimulationOptions, 'replaceServices'> {
  /** Defaults to the one that the seed generates. */
  schedule?: Schedule;
}

async function pairDevices({ phone, desktop }: Simulation): Promise<string> {
  await Promise.all([phone.start(), desktop.start()]);
  const { link } = desktop.app!;
  const { qrCode } = await createOffer(link);
  const [pairingId] = await Promise.all([pairWithQrCode(phone.app!, qrCode), allowPairing(link)]);
  return pairingId;
}

async function waitForConvergence({ clock }: Simulation, user: User) {
  const deadline = clock.getMonotonicTime() + MAX_CONVERGENCE_TIME_MS;
  do await clock.sleep(RECOVERY_TIME_MS);
  while ((await user.listViolations()).length > 0 && clock.getMonotonicTime() < deadline);
}

/** The link must work again on the route that is available now. */
async function checkLiveness({ clock }: Simulation, user: User, texts: TextLedger) {
  const deliveredCount = texts.countDelivered();
  await Promise.all([user.sendText(), user.sendFiles('toPc', [KB])]);
  await clock.sleep(10 * SECOND_MS);
  const [job] = await user.listJobs('phone');
  return [
    ...(texts.countDelivered() > deliveredCount ? [] : ['a new text was not sent']),
    ...(job?.status === 'done' ? [] : [`a new file is ${job?.status} (${job?.error})`]),
  ];
}

/** Stops both apps in order, and lists what they leave behind. */
async function checkLeaks({ clock, relay, sockets, phone, desktop, directory }: Simulation) {
  phone.standIns.network.setConnection('sameNetwork');
  await clock.sleep(MINUTE_MS);
  const leaks = relay.listLeakedDocuments();
  await phone.stop();
  globalAgent.destroy();
  await clock.sleep(1);
  await desktop.stop();
  await clock.sleep(SECOND_MS);
  const counts = {
    'phone timers': phone.process.countTimers(),
    'desktop timers': desktop.process.countTimers(),
    sockets: sockets.countSockets(),
    'relay listeners': relay.countOpenRooms(),
    'phone staging areas': listNames(join(directory, 'phone', 'staging')).length,
  };
  for (const [name, count] of Object.entries(counts)) if (count > 0) leaks.push(`${count} ${name}`);
  const paths = readdirSync(join(directory, 'desktop'), { recursive: true, encoding: 'utf8' });
  return [...leaks, ...paths.filter((path) => TEMPORARY_FILE.test(path))].map(
    (leak) => `leaked ${leak}`,
  );
}

/** Runs one schedule on a newly paired phone and companion, and checks every invariant. */
export async function runSchedule(seed: number, options: ScheduleOptions = {}) {
  const { schedule = createSchedule(createRandom(seed)), replaceServices } = options;
  const texts = new TextLedger();
  const violations: string[] = [];
  let user: User | undefined;
  let killCount = 0;
  const simulation = await createSimulation({
    random: createRandom(`latencies/${seed}`),
    replaceServices,
    onDesktopActivity: async () => void (await user?.readOutbox()),
    onRuntime(runtime) {
      runtime.activity.store.subscribe(() => user?.readActivity());
      void filesBehavior.afterStart!({ runtime, phone: phone.standIns, directory });
    },
  });
  const { clock, phone, desktop, directory } = simulation;
  const { smsRadio } = phone.standIns;
  const files = new FileLedger(directory, simulation.outputDirectories);
  smsRadio.onTransmit(({ body }) =>
    texts.recordTransmission(body, smsRadio.store.getState().hasService),
  );

  async function runPhases() {
    const pairingId = await pairDevices(simulation);
    user = createUser({
      pairingId,
      texts,
      files,
      getCompanion: () => desktop.app,
      getRuntime: () => phone.app,
    });
    const injector = createFaultInjector(simulation, user, () => {
      killCount++;
      violations.push(...files.listCorruptFiles());
    });
    const actions: Promise<void>[] = [];
    for (const action of schedule) {
      actions.push(injector.applyAction(action));
      await clock.sleep(action.delayMs);
    }
    await Promise.all(actions);
    await injector.endFaults();
    await waitForConvergence(simulation, user);
    violations.push(
      ...(await checkLiveness(simulation, user, texts)),
      ...(await user.listViolations()),
    );
    const jobs = await user.listJobs('desktop');
    violations.push(...(await checkLeaks(simulation)));
    const jobOutcomes = jobs
      .filter(({ status }) => isFinalStatus(status))
      .map(({ status, error }) => error ?? status);
    return { killCount, sentTextCount: texts.countDelivered(), jobOutcomes };
  }

  const recordError = (error: unknown) =>
    void violations.push(`uncaught ${error instanceof Error ? error.stack : error}`);
  process.on('unhandledRejection', recordError);
  const statistics = await simulation.runUntilSettled(runPhases()).catch(recordError);
  process.off('unhandledRejection', recordError);
  violations.push(...simulation.dispose().map((path) => `leaked a descriptor of ${path}`));
  return { schedule, violations: [...new Set(violations)], statistics };
}
