import { SECOND_MS } from '@nearside/protocol';
import { getVisibleText } from '../support/pairing-steps';
import { expect, test } from '../support/playwright';

const OUTAGES = {
  none: 'the phone loses its network',
  packetLoss: 'the network drops all traffic without notice',
} as const;

for (const [connection, description] of Object.entries(OUTAGES)) {
  test(`when ${description} for 70 s, both devices show Offline, then reconnect within 60 s`, async ({
    phonePage,
    desktopPage,
    phone,
    pair,
    advanceClock,
  }) => {
    await pair();
    const connectedBadge = getVisibleText(phonePage, 'Connected via local network');
    await expect(connectedBadge).toBeVisible();

    await phone.evaluate(({ phone }, outage) => phone.network.setConnection(outage), connection);
    await advanceClock(70 * SECOND_MS);

    await expect(getVisibleText(phonePage, 'Offline')).toBeVisible();
    await expect(getVisibleText(desktopPage, /^Offline/).first()).toBeVisible();

    await phone.evaluate(({ phone }) => phone.network.setConnection('sameNetwork'));
    // The clock also follows real time, so the assertion's timeout completes the 60 s.
    await advanceClock(45 * SECOND_MS);

    await expect(connectedBadge).toBeVisible({ timeout: 15 * SECOND_MS });
    await expect(getVisibleText(desktopPage, /^Connected/).first()).toBeVisible();
  });
}
