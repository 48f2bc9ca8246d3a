import { MINUTE_MS } from '@nearside/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advanceTime,
  collectNotes,
  getOutcome,
  noteEvent,
  startLinks,
  startPairedLinks,
  writeRequest,
} from './support/link-pair';

const PARAMETERS = { seed: 1, numRuns: 12 };
const OPTIONS = { timeout: 120_000 };

const NETWORK_COMMANDS = {
  toggleLan: ({ lan }) => (lan.isCut = !lan.isCut),
  toggleBackend: ({ backend }) => (backend.isDown = !backend.isDown),
  repeatRelayEvents: ({ backend }) => (backend.getDelays = () => [700, 30]),
};

/** Sequences of command names, each with the time that passes after it. */
function createSteps(names) {
  const delayMs = fc.constantFrom(0, 0, 25, 25, 1500, 1500, 12_000, 70_000);
  return fc.array(fc.tuple(fc.constantFrom(...names), delayMs), { minLength: 5, maxLength: 12 });
}

async function runSteps(links, commands, steps) {
  for (const [name, delayMs] of steps) {
    await commands[name](links);
    await advanceTime(delayMs);
  }
  links.lan.isCut = false;
  links.backend.isDown = false;
  await links.setPolicy({ isPaused: false });
  await advanceTime(11 * MINUTE_MS);
}

test(
  'any pairing attempts leave both devices with the same, mutually allowed pairings',
  OPTIONS,
  () => {
    const names = [
      ...['allowOnPhone', 'allowOnDesktop', 'allowOnPhone', 'allowOnDesktop'],
      ...['resetPhone', 'resetDesktop', 'scanNewCode', ...Object.keys(NETWORK_COMMANDS)],
    ];
    return fc.assert(
      fc.asyncProperty(fc.boolean(), createSteps(names), async (isLanCut, steps) => {
        const links = await startLinks();
        const { phone, desktop } = links;
        const allowedNumbers = { phone: new Set(), desktop: new Set() };
        function allow(role) {
          const { matchNumber } = links[role].pairingState;
          if (matchNumber) allowedNumbers[role].add(matchNumber);
          links[role].link.pairing.allow();
        }
        const commands = {
          ...NETWORK_COMMANDS,
          allowOnPhone: () => allow('phone'),
          allowOnDesktop: () => allow('desktop'),
          resetPhone: () => phone.link.pairing.reset(),
          resetDesktop: () => desktop.link.pairing.reset(),
          scanNewCode() {
            desktop.link.pairing.createOffer();
            phone.link.pairing.startWithQrCode(desktop.pairingState.qrCode);
          },
        };
        links.lan.isCut = isLanCut;
        await runSteps(links, commands, [['scanNewCode', 1500], ...steps]);

        const listIds = ({ peers }) => peers.map(({ pairingId }) => pairingId);
        const mutualNumbers = [...allowedNumbers.phone].filter((number) =>
          allowedNumbers.desktop.has(number),
        );
        expect(listIds(phone)).toEqual(listIds(desktop));
        expect(phone.peers.length).toBeLessThanOrEqual(mutualNumbers.length);
        for (const device of [phone, desktop]) {
          expect(['idle', 'paired', 'failed']).toContain(device.pairingState.step);
          expect(device.secrets.size).toBe(device.peers.length);
        }
        await links.stop();
      }),
      PARAMETERS,
    );
  },
);

test(
  'any sequence of sessions keeps events in order and runs a request at most once',
  OPTIONS,
  () => {
    const names = [
      ...['send', 'send', 'send', 'pause', 'resume', 'reconnect', 'restartPhone', 'restartDesktop'],
      ...['toggleLan', ...Object.keys(NETWORK_COMMANDS)],
    ];
    return fc.assert(
      fc.asyncProperty(createSteps(names), async (steps) => {
        const links = await startPairedLinks();
        const { phone, desktop } = links;
        const notes = collectNotes(desktop);
        const executedIndexes = [];
        const outcomes = [];
        phone.onPeer((peer) =>
          peer.handle(writeRequest, (index) => {
            executedIndexes.push(Number(index));
            return 'written';
          }),
        );
        const commands = {
          ...NETWORK_COMMANDS,
          send() {
            phone.peer.send(noteEvent, String(outcomes.length));
            outcomes.push(getOutcome(desktop.peer.request(writeRequest, String(outcomes.length))));
          },
          pause: () => links.setPolicy({ isPaused: true }),
          resume: () => links.setPolicy({ isPaused: false }),
          reconnect: () => void phone.link.reconnect(),
          restartPhone: phone.restart,
          restartDesktop: desktop.restart,
        };
        await runSteps(links, commands, steps);

        expect(notes).toEqual([...new Set(notes)].sort((first, second) => first - second));
        for (const [index, outcome] of (await Promise.all(outcomes)).entries()) {
          const possibleCounts = { written: [1], timeout: [0, 1], outcome_unknown: [0, 1] }[
            outcome
          ] ?? [0];
          expect(possibleCounts).toContain(
            executedIndexes.filter((other) => other === index).length,
          );
        }
        expect([phone.state.route, desktop.state.route]).toEqual(['lan', 'lan']);
        await links.stop();
      }),
      PARAMETERS,
    );
  },
);
