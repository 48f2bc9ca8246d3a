import { createMemoryObjectStore } from '@nearside/dev/memory-object-store';
import { SUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import type { Backend, ChannelListener, ObjectStore, RelayRoom } from '@nearside/link';
import {
  LinkError,
  SECOND_MS,
  type ErrorCode,
  type LinkEvent,
  type Role,
} from '@nearside/protocol';
import type { Random } from '../random';
import type { SimulatedProcess } from './simulated-process';
import type { VirtualClock } from './virtual-clock';

const STALL_DURATION_MS = 90 * SECOND_MS;

export interface RelayQuality {
  /** Each delivery has its own delay up to this, which reorders events. */
  maxDelayMs: number;
  duplicateProbability: number;
  /** A stalled event arrives `STALL_DURATION_MS` late, or never if its author deletes it first. */
  stallProbability: number;
}

export const GOOD_QUALITY: RelayQuality = {
  maxDelayMs: 30,
  duplicateProbability: 0,
  stallProbability: 0,
};

interface OpenRoom {
  role: Role;
  listener: ChannelListener | null;
}

/** The backend of one pairing, which keeps each document until its author deletes it. */
export class SimulatedRelay {
  quality = GOOD_QUALITY;
  private isDown = false;
  private events: { author: OpenRoom; event: LinkEvent }[] = [];
  private readonly rooms = new Set<OpenRoom>();
  private readonly objects = createMemoryObjectStore();
  /** The process that wrote each object. */
  private readonly objectAuthors = new Map<string, SimulatedProcess>();

  constructor(
    private readonly clock: VirtualClock,
    private readonly random: Random,
  ) {}

  setDown(isDown: boolean): void {
    this.isDown = isDown;
    if (isDown) this.rooms.forEach((room) => this.failRoom(room));
  }

  /** Leaves out events whose room has closed and objects whose author died. The TTL policy deletes those. */
  listLeakedDocuments(): string[] {
    return [
      ...this.events
        .filter(({ author }) => this.rooms.has(author))
        .map(({ author, event }) => `${event.type} event of the ${author.role}`),
      ...this.objects
        .listKeys()
        .filter((key) => this.objectAuthors.get(key)!.isAlive)
        .map(() => 'object'),
    ];
  }

  countOpenRooms(): number {
    return this.rooms.size;
  }

  createBackend(getProcess: () => SimulatedProcess): Backend {
    const callFunction = <Result>(getResult: () => Result) =>
      this.call(getProcess(), 'backend_unreachable', getResult);
    const refuseOffer = () => Promise.reject(new LinkError('backend_unreachable'));
    return {
      openOffer: refuseOffer,
      claimOffer: refuseOffer,
      registerPairing: () => callFunction(() => {}),
      revokePairing: () => callFunction(() => {}),
      deleteMyData: () => callFunction(() => {}),
      submitFeedback: () => callFunction(() => {}),
      getSupportedModels: () => callFunction(() => [SUPPORTED_MODEL]),
      openRoom: async ({ role }) => {
        const process = getProcess();
        await callFunction(() => {});
        return this.openRoom(role, process);
      },
    };
  }

  private getDelay(): number {
    return this.random.getInteger(1, this.quality.maxDelayMs);
  }

  /** An outage that starts during the call loses the response, although the server has acted. */
  private async call<Result>(
    process: SimulatedProcess,
    code: ErrorCode,
    getResult: () => Result,
  ): Promise<Awaited<Result>> {
    const waitForHop = async () => {
      if (process.takeStep()) await this.clock.sleep(this.getDelay() / 2);
      if (this.isDown || !process.isAlive) throw new LinkError(code);
    };
    await waitForHop();
    const result = await getResult();
    await waitForHop();
    return result;
  }

  private failRoom(room: OpenRoom): void {
    if (this.rooms.delete(room)) room.listener?.onClose();
  }

  private deliverEvent(room: OpenRoom, stored: (typeof this.events)[number]): void {
    if (stored.author.role === room.role) return;
    const { stallProbability, duplicateProbability } = this.quality;
    const deliver = () => this.rooms.has(room) && room.listener?.onMessage(stored.event);
    if (this.random.isBelow(stallProbability)) {
      this.clock.schedule(STALL_DURATION_MS, () => this.events.includes(stored) && deliver());
      return;
    }
    this.clock.schedule(this.getDelay(), deliver);
    if (this.random.isBelow(duplicateProbability)) this.clock.schedule(this.getDelay(), deliver);
  }

  private createObjectStore(process: SimulatedProcess): ObjectStore {
    const callStore = <Result>(getResult: () => Result) =>
      this.call(process, 'unavailable', getResult);
    return {
      put: (key, bytes) =>
        callStore(() => {
          this.objectAuthors.set(key, process);
          return this.objects.put(key, bytes);
        }),
      get: (key) => callStore(() => this.objects.get(key)),
      delete: (key) => callStore(() => this.objects.delete(key)),
    };
  }

  private openRoom(role: Role, process: SimulatedProcess): RelayRoom {
    const room: OpenRoom = { role, listener: null };
    this.events = this.events.filter(({ author }) => author.role !== role);
    this.rooms.add(room);
    process.onKill(() => this.rooms.delete(room));
    const canWrite = () => this.rooms.has(room) && process.takeStep();
    return {
      route: 'relay',
      objectStore: this.createObjectStore(process),
      listen: (listener) => {
        room.listener = listener;
        this.events.forEach((stored) => this.deliverEvent(room, stored));
      },
      send: (event) => {
        if (!canWrite()) return;
        const stored = { author: room, event };
        this.events.push(stored);
        this.rooms.forEach((other) => this.deliverEvent(other, stored));
      },
      release: (eventIds) => {
        if (canWrite())
          this.events = this.events.filter(({ event }) => !eventIds.includes(event.id));
      },
      close: () => void this.rooms.delete(room),
    };
  }
}
