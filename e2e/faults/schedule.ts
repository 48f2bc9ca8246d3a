import type { Connection } from '@nearside/dev/stand-ins/phone/network';
import { KB, MINUTE_MS, SECOND_MS, type Role } from '@nearside/protocol';
import { JOB_CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import type { Direction } from './file-ledger';
import type { Random } from './random';
import type { RelayQuality } from './simulation/relay';

export type Action =
  | { type: 'sendText' | 'cancelText' | 'resetSockets' }
  | { type: 'sendFiles'; direction: Direction; sizes: number[] }
  | { type: 'cancelJob' | 'retryJob' | 'restart'; role: Role }
  | { type: 'setConnection'; connection: Connection }
  | { type: 'setRelayQuality'; quality: RelayQuality }
  | { type: 'skewClock'; role: Role; skewMs: number }
  | { type: 'pause' | 'stopBackend' | 'loseService'; durationMs: number }
  | { type: 'fillDisk'; role: Role; durationMs: number }
  /** The process dies at its I/O operation number `stepCount` from now. */
  | { type: 'kill'; role: Role; stepCount: number; durationMs: number };

/** Each action is followed by its `delayMs`. */
export type Schedule = (Action & { delayMs: number })[];

const ROLES: Role[] = ['phone', 'desktop'];
const CONNECTIONS: Connection[] = [
  ...['sameNetwork', 'sameNetwork', 'otherNetwork', 'otherNetwork', 'mobileData'],
  ...['none', 'noInternet', 'clientIsolation', 'packetLoss'],
] as Connection[];
const FILE_SIZES = [0, 1, KB, KB, 20 * KB, 20 * KB, JOB_CHUNK_BYTES.relay, JOB_CHUNK_BYTES.lan + 1];
/** Short delays put a fault inside the previous action; long ones let timeouts pass. */
const MAX_DELAYS_MS = [0, 10, 10, 50, 50, 300, 300, 3 * SECOND_MS, 3 * SECOND_MS, MINUTE_MS];
const MAX_DURATIONS_MS = [50, SECOND_MS, SECOND_MS, 15 * SECOND_MS, 2 * MINUTE_MS, 13 * MINUTE_MS];

function createAction(random: Random): Action {
  const { pickItem, getInteger } = random;
  const role = pickItem(ROLES);
  const durationMs = getInteger(0, pickItem(MAX_DURATIONS_MS));
  const sizes = Array.from({ length: pickItem([1, 1, 3]) }, () => pickItem(FILE_SIZES));
  const quality = {
    maxDelayMs: pickItem([30, 500, 3 * SECOND_MS, 15 * SECOND_MS]),
    duplicateProbability: pickItem([0, 0.3]),
    stallProbability: pickItem([0, 0, 0.2]),
  };
  const weightedActions: [weight: number, action: Action][] = [
    [6, { type: 'sendText' }],
    [1, { type: 'cancelText' }],
    [4, { type: 'sendFiles', direction: role === 'phone' ? 'toPc' : 'toPhone', sizes }],
    [1, { type: 'cancelJob', role }],
    [1, { type: 'retryJob', role }],
    [4, { type: 'setConnection', connection: pickItem(CONNECTIONS) }],
    [1, { type: 'resetSockets' }],
    [1, { type: 'restart', role }],
    [2, { type: 'setRelayQuality', quality }],
    [1, { type: 'skewClock', role, skewMs: pickItem([-600, -11, -5, 5, 11, 600]) * MINUTE_MS }],
    [1, { type: 'pause', durationMs }],
    [1, { type: 'stopBackend', durationMs }],
    [1, { type: 'loseService', durationMs }],
    [2, { type: 'fillDisk', role, durationMs }],
    [4, { type: 'kill', role, stepCount: getInteger(0, pickItem([0, 10, 40])), durationMs }],
  ];
  return pickItem(
    weightedActions.flatMap(([weight, action]) => Array<Action>(weight).fill(action)),
  );
}

export function createSchedule(random: Random): Schedule {
  const connection = random.pickItem<Connection>(['sameNetwork', 'otherNetwork']);
  return [
    { type: 'setConnection', connection, delayMs: 3 * SECOND_MS },
    ...Array.from({ length: random.getInteger(8, 24) }, () => ({
      ...createAction(random),
      delayMs: random.getInteger(0, random.pickItem(MAX_DELAYS_MS)),
    })),
  ];
}
