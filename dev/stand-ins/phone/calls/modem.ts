import type { GatewayCall, GatewayCommand } from '@nearside/desktop/src/main/os/hands-free/types';
import type { Scheduler } from '@nearside/link';
import type { RecentCall } from '@nearside/protocol/features/calls';
import { createStore } from 'zustand/vanilla';

/** Android writes the call log after the line state has changed. */
const LOG_DELAY_MS = 100;

export interface ModemCall extends GatewayCall {
  isOutgoing: boolean;
  startedAt: number;
  answeredAt: number | null;
}

export const isRinging = ({ state }: GatewayCall) => state === 'incoming' || state === 'waiting';

export type Modem = ReturnType<typeof createModem>;

/** The true state of each call, of which an app sees only the sum, and the call log. */
export function createModem(scheduler: Scheduler) {
  const store = createStore(() => ({
    calls: [] as ModemCall[],
    log: [] as RecentCall[],
    sentTones: '',
  }));
  const getCalls = () => store.getState().calls;
  let lastId = 0;
  const createId = () => String((lastId += 1));

  function addLogEntries(entries: Omit<RecentCall, 'id'>[]) {
    const log = [
      ...store.getState().log,
      ...entries.map((entry) => ({ ...entry, id: createId() })),
    ];
    store.setState({ log: log.sort((first, second) => second.startedAt - first.startedAt) });
  }

  function addCall(number: string, state: GatewayCall['state']) {
    const startedAt = scheduler.getWallTime();
    const isOutgoing = state === 'alerting';
    const call = { id: createId(), number, state, isOutgoing, startedAt, answeredAt: null };
    store.setState({ calls: [...getCalls(), call] });
  }

  function changeStates(nextStates: Partial<Record<GatewayCall['state'], GatewayCall['state']>>) {
    const calls = getCalls().map((call) => {
      const state = nextStates[call.state] ?? call.state;
      const answeredAt = call.answeredAt ?? (state === 'active' ? scheduler.getWallTime() : null);
      return { ...call, state, answeredAt };
    });
    store.setState({ calls });
  }

  function removeCall(call: ModemCall | undefined, unansweredKind: 'missed' | 'rejected') {
    if (!call) return;
    const { number, startedAt, answeredAt, isOutgoing } = call;
    const kind = isOutgoing ? 'outgoing' : answeredAt === null ? unansweredKind : 'incoming';
    const durationMs = answeredAt === null ? 0 : scheduler.getWallTime() - answeredAt;
    store.setState({ calls: getCalls().filter((other) => other !== call) });
    if (getCalls().length === 1) changeStates({ waiting: 'incoming' });
    scheduler.schedule(LOG_DELAY_MS, () =>
      addLogEntries([{ number, kind, startedAt, durationMs, isNew: kind === 'missed' }]),
    );
  }

  const findForegroundCall = () =>
    getCalls().find(isRinging) ?? getCalls().find(({ state }) => state !== 'held') ?? getCalls()[0];

  function answerOnPhone() {
    if (!getCalls().some(isRinging)) return;
    changeStates({ incoming: 'active', waiting: 'active', active: 'held' });
  }

  return {
    store,
    addLogEntries,
    /** An empty `number` is a withheld one. */
    receiveCall: (number: string) =>
      addCall(number, getCalls().length > 0 ? 'waiting' : 'incoming'),
    dialOnPhone: (number: string) => addCall(number, 'alerting'),
    answerOnPhone,
    /** Declines the ringing call, or else hangs up. */
    endOnPhone: () => removeCall(findForegroundCall(), 'rejected'),
    answerRemotely: () => changeStates({ alerting: 'active' }),
    endRemotely: () => removeCall(findForegroundCall(), 'missed'),

    runGatewayCommand(command: GatewayCommand): void {
      switch (command.type) {
        case 'answer':
        case 'holdAndAnswer':
          return answerOnPhone();
        case 'hangUp':
          return removeCall(
            getCalls().find(({ id }) => id === command.callId),
            'rejected',
          );
        case 'swapCalls':
          return changeStates({ active: 'held', held: 'active' });
        case 'sendTones':
          return store.setState(({ sentTones }) => ({ sentTones: sentTones + command.tones }));
      }
    },
  };
}
