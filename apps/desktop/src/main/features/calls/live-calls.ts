import { type CallSession, isCallLive } from '@nearside/protocol/features/calls';
import type { Gateway, GatewayCall } from '../../os/hands-free/types';

/** A call in progress, from the hands-free connection if there is one, else from the phone. */
export interface LiveCall {
  id: string;
  /** As in a `CallSession`. */
  number: string | null;
  state: 'ringing' | 'dialing' | 'active' | 'held';
  /** In this computer's wall time; null until the call is answered. */
  answeredAt: number | null;
}

const LIVE_STATES: Record<GatewayCall['state'], LiveCall['state']> = {
  incoming: 'ringing',
  waiting: 'ringing',
  dialing: 'dialing',
  alerting: 'dialing',
  active: 'active',
  held: 'held',
};

/**
 * Finds the gateway of a phone that reports a hands-free connection to this computer. Android
 * hides the phone's own address, so among several gateways only a unique name identifies it.
 */
export function findGateway(gateways: Gateway[], bluetoothName: string | null): Gateway | null {
  const candidates =
    gateways.length === 1 ? gateways : gateways.filter(({ name }) => name === bluetoothName);
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}

/** `clockOffsetMs` is this computer's wall time minus the phone's. */
export function convertSessions(sessions: CallSession[], clockOffsetMs: number): LiveCall[] {
  return sessions.filter(isCallLive).map(({ id, number, state, isOnHold, answeredAt }) => ({
    id,
    number,
    state: state === 'ringing' ? 'ringing' : isOnHold ? 'held' : 'active',
    answeredAt: answeredAt === null ? null : answeredAt + clockOffsetMs,
  }));
}

/**
 * The hands-free profile reports no times. A call gets `now` when it is seen to be answered, and
 * keeps a null time when it was already in progress as the connection opened.
 */
export function convertGatewayCalls(
  calls: GatewayCall[],
  previousCalls: LiveCall[],
  now: number,
): LiveCall[] {
  const isAnswered = (state: LiveCall['state']) => state === 'active' || state === 'held';
  return calls.map(({ id, number, state: gatewayState }) => {
    const state = LIVE_STATES[gatewayState];
    const previous = previousCalls.find((call) => call.id === id);
    if (!previous || !isAnswered(state)) return { id, number, state, answeredAt: null };
    return {
      id,
      number,
      state,
      answeredAt: isAnswered(previous.state) ? previous.answeredAt : now,
    };
  });
}

/** Prefers `gatewayCalls`, which tell dialing from talking, and fills their gaps from the phone. */
export function mergeCalls(phoneCalls: LiveCall[], gatewayCalls: LiveCall[]): LiveCall[] {
  if (gatewayCalls.length === 0) return phoneCalls;
  return gatewayCalls.map((call) => {
    const phoneCall = phoneCalls.find(
      ({ state }) => state === (call.state === 'dialing' ? 'active' : call.state),
    );
    if (!phoneCall) return call;
    return {
      ...call,
      number: call.number || phoneCall.number,
      answeredAt: call.state === 'dialing' ? null : (call.answeredAt ?? phoneCall.answeredAt),
    };
  });
}
