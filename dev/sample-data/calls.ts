import { HOUR_MS, SECOND_MS } from '@nearside/protocol';
import type { RecentCall } from '@nearside/protocol/features/calls';
import type { SimulatedPhone } from '../stand-ins/phone';
import { PEOPLE } from './contacts';

type SampleCall = [ageHours: number, number: string, kind: RecentCall['kind'], seconds: number];

const SAMPLE_CALLS: SampleCall[] = [
  [0.4, PEOPLE.mom.number, 'missed', 0],
  [1.3, PEOPLE.maya.number, 'outgoing', 252],
  [2.9, PEOPLE.dentist.number, 'incoming', 68],
  [4.6, '', 'rejected', 0],
  [21, PEOPLE.daniel.number, 'incoming', 1127],
  [23.5, '+16465550135', 'missed', 0],
  [26, PEOPLE.priya.number, 'outgoing', 0],
  [47, PEOPLE.olivia.number, 'outgoing', 3912],
  [51, PEOPLE.jose.number, 'incoming', 431],
  [75, PEOPLE.yuki.number, 'outgoing', 95],
  [98, PEOPLE.layla.number, 'missed', 0],
  [121, PEOPLE.maya.workNumber, 'incoming', 44],
  [190, PEOPLE.mom.number, 'outgoing', 2210],
  [260, PEOPLE.tom.number, 'incoming', 187],
];

export function loadSampleCalls({ modem, bluetooth, scheduler }: SimulatedPhone): void {
  modem.addLogEntries(
    SAMPLE_CALLS.map(([ageHours, number, kind, seconds], index) => ({
      number,
      kind,
      startedAt: scheduler.getWallTime() - Math.round(ageHours * HOUR_MS),
      durationMs: seconds * SECOND_MS,
      isNew: index === 0,
    })),
  );
  bluetooth.setStatus('connected');
}
