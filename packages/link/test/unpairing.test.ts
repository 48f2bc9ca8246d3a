import { MINUTE_MS } from '@nearside/protocol';
import { describe, expect, test, vi } from 'vitest';
import { advanceTime, collectNotes, noteEvent, startPairedLinks } from './support/link-pair';

describe.each([
  ['phone', 'desktop'],
  ['desktop', 'phone'],
])('unpairing on the %s', (role, otherRole) => {
  const unpair = (device) => device.link.unpair(device.peer.pairingId);

  test('revokes the pairing and deletes the keys on both devices', async () => {
    const links = await startPairedLinks({ hasBackend: false });
    await unpair(links[role]);
    await advanceTime();
    for (const device of [links.phone, links.desktop]) {
      expect([...device.storedPairings.values()]).toMatchObject([{ state: 'revoked' }]);
      expect(device.secrets.size).toBe(0);
    }
  });

  test(`drops later events from the ${otherRole}`, async () => {
    const links = await startPairedLinks({ hasBackend: false });
    const notes = collectNotes(links[role]);
    const otherPeer = links[otherRole].peer;
    links.lan.intercept = (text, sender) => (sender === role ? [] : [text]);
    const unpairing = unpair(links[role]);
    otherPeer.send(noteEvent, 'late');
    await unpairing;
    await advanceTime(MINUTE_MS);
    expect(notes).toEqual([]);
  });

  test(`while offline reaches the ${otherRole} on the LAN after a restart`, async () => {
    const links = await startPairedLinks({ hasBackend: false });
    const onDispose = vi.fn();
    links[otherRole].peer.onDispose(onDispose);
    links.lan.isCut = true;
    await unpair(links[role]);
    await links[role].restart();
    await advanceTime(2 * MINUTE_MS);
    links.lan.isCut = false;
    await advanceTime(2 * MINUTE_MS);
    expect(onDispose.mock.calls).toEqual([['unpaired']]);
  });

  test(`reaches an absent ${otherRole} through the backend`, async () => {
    const links = await startPairedLinks();
    links.lan.isCut = true;
    await links[otherRole].link.stop();
    await unpair(links[role]);
    await advanceTime();
    await links[otherRole].start();
    await advanceTime(2000);
    expect(links[otherRole].peers).toEqual([]);
  });
});

test('the phone stops dialling once the desktop has confirmed the revocation', async () => {
  const { phone, lan } = await startPairedLinks();
  await phone.link.unpair(phone.peer.pairingId);
  await advanceTime(10_000);
  lan.dialTimes.length = 0;
  await advanceTime(10 * MINUTE_MS);
  expect(lan.dialTimes).toEqual([]);
});

test('a new name survives a restart', async () => {
  const { phone } = await startPairedLinks();
  await phone.link.rename(phone.peer.pairingId, '  書斎のPC ');
  await phone.restart();
  expect(phone.state.name).toBe('書斎のPC');
});
