import { DAY_MS, encodeBase64, MINUTE_MS, OFFER_LIFETIME_MS } from '@nearside/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceTime, startLinks } from './support/link-pair';

test('both devices show the same six digits and each other’s name', async () => {
  const { phone, desktop, scanCode } = await startLinks();
  await scanCode();
  expect(desktop.pairingState).toMatchObject({
    phoneName: 'Pixel 9',
    matchNumber: expect.stringMatching(/^\d{6}$/),
  });
  expect(phone.pairingState).toMatchObject({
    desktopName: 'Studio desktop',
    matchNumber: desktop.pairingState.matchNumber,
  });
});

test('allowing on both devices connects them on the LAN', async () => {
  const { phone, desktop, scanCode, allowOnBoth } = await startLinks();
  await scanCode();
  await allowOnBoth();
  expect([phone.state.route, desktop.state.route]).toEqual(['lan', 'lan']);
});

test.each(['phone', 'desktop'])('allowing on the %s alone stores no pairing', async (role) => {
  const links = await startLinks();
  await links.scanCode();
  links[role].link.pairing.allow();
  await advanceTime(MINUTE_MS);
  expect([links.phone.storedPairings.size, links.desktop.storedPairings.size]).toEqual([0, 0]);
});

test.each([
  ['phone', 'desktop'],
  ['desktop', 'phone'],
])('cancelling on the %s tells the %s', async (cancellingRole, otherRole) => {
  const links = await startLinks();
  await links.scanCode();
  links[cancellingRole].link.pairing.reset();
  await advanceTime();
  expect(links[otherRole].pairingState).toEqual({ step: 'failed', error: 'pairing_declined' });
});

test('a manual code typed in lower case with a dash finds the desktop through mDNS', async () => {
  const { phone, desktop } = await startLinks({ hasBackend: false });
  desktop.link.pairing.createOffer();
  const code = desktop.pairingState.manualCode.toLowerCase();
  phone.link.pairing.startWithManualCode(` ${code.slice(0, 4)}-${code.slice(4)} `);
  await advanceTime();
  expect(phone.pairingState.step).toBe('confirming');
});

test('devices on different networks pair and connect through the relay', async () => {
  const { phone, desktop, lan, scanCode, allowOnBoth } = await startLinks();
  lan.isCut = true;
  await scanCode();
  await allowOnBoth();
  expect([phone.state.route, desktop.state.route]).toEqual(['relay', 'relay']);
});

test('device names do not cross the network in clear text', async () => {
  const { lan, scanCode, allowOnBoth } = await startLinks();
  await scanCode();
  await allowOnBoth();
  expect(JSON.stringify(lan.sent)).not.toMatch(/Pixel|Studio/);
});

test('a code older than five minutes has expired, even for a phone whose clock is behind', async () => {
  const { phone, desktop } = await startLinks({ hasBackend: false });
  phone.clock.wallOffsetMs = -DAY_MS;
  desktop.link.pairing.createOffer();
  const { qrCode } = desktop.pairingState;
  await advanceTime(OFFER_LIFETIME_MS + 1);
  phone.link.pairing.startWithQrCode(qrCode);
  await advanceTime(5000);
  expect(phone.pairingState).toEqual({ step: 'failed', error: 'code_expired' });
});

test('a fresh code pairs with a phone whose clock is a day ahead', async () => {
  const { phone, scanCode, allowOnBoth } = await startLinks();
  phone.clock.wallOffsetMs = DAY_MS;
  await scanCode();
  await allowOnBoth();
  expect(phone.state.route).toBe('lan');
});

test('a fresh code that nobody answers reports an unreachable computer', async () => {
  const { phone, lan, scanCode } = await startLinks({ hasBackend: false });
  lan.isCut = true;
  await scanCode();
  await advanceTime(5000);
  expect(phone.pairingState).toEqual({ step: 'failed', error: 'unreachable' });
});

test('a refreshed code is reported as expired at once through the relay', async () => {
  const { phone, desktop } = await startLinks();
  desktop.link.pairing.createOffer();
  const { qrCode } = desktop.pairingState;
  await advanceTime();
  desktop.link.pairing.createOffer();
  phone.link.pairing.startWithQrCode(qrCode);
  await advanceTime(1500);
  expect(phone.pairingState).toEqual({ step: 'failed', error: 'code_expired' });
});

test('an offer allows one attempt', async () => {
  const { phone, desktop } = await startLinks({ hasBackend: false });
  desktop.link.pairing.createOffer();
  const { qrCode } = desktop.pairingState;
  phone.link.pairing.startWithQrCode(qrCode);
  await advanceTime();
  phone.link.pairing.reset();
  phone.link.pairing.startWithQrCode(qrCode);
  await advanceTime(5000);
  expect(phone.pairingState).toEqual({ step: 'failed', error: 'code_expired' });
});

test('a wrong pairing secret does not use up the offer', async () => {
  const { phone, desktop } = await startLinks();
  desktop.link.pairing.createOffer();
  const code = {
    ...JSON.parse(desktop.pairingState.qrCode),
    pairingSecret: encodeBase64(new Uint8Array(16)),
  };
  phone.link.pairing.startWithQrCode(JSON.stringify(code));
  await advanceTime(5000);
  expect([phone.pairingState.step, desktop.pairingState.step]).toEqual(['failed', 'offering']);
});

test('ten wrong manual codes block lookups of the right one', async () => {
  const { desktop } = await startLinks();
  desktop.link.pairing.createOffer();
  for (let index = 0; index < 10; index++) {
    expect(() => desktop.link.lookUpOffer({ manualCode: `0000000${index}` })).toThrow(
      /no open offer/,
    );
  }
  const { manualCode } = desktop.pairingState;
  expect(() => desktop.link.lookUpOffer({ manualCode })).toThrow(/wrong codes/);
});

test('a refusal by the backend keeps the phone on the confirmation step', async () => {
  const { phone, backend, scanCode, allowOnBoth } = await startLinks();
  backend.isRegistrationRefused = true;
  await scanCode();
  await allowOnBoth();
  expect(phone.pairingState).toMatchObject({
    step: 'confirming',
    isWaiting: false,
    error: 'pairing_rejected',
  });
});

test('Allow works again after a refusal by the backend', async () => {
  const { phone, backend, scanCode, allowOnBoth } = await startLinks();
  backend.isRegistrationRefused = true;
  await scanCode();
  await allowOnBoth();
  backend.isRegistrationRefused = false;
  phone.link.pairing.allow();
  await advanceTime();
  expect(phone.pairingState.step).toBe('paired');
});

test('devices that meet on the LAN pair while the backend is unreachable', async () => {
  const { phone, backend, scanCode, allowOnBoth } = await startLinks();
  backend.isDown = true;
  await scanCode();
  await allowOnBoth();
  expect(phone.state.route).toBe('lan');
});

test('a sixth computer is refused', async () => {
  const { phone, scanCode, allowOnBoth } = await startLinks();
  for (let count = 0; count < 5; count++) {
    await scanCode();
    await allowOnBoth();
  }
  await scanCode();
  expect(phone.pairingState).toEqual({ step: 'failed', error: 'pairing_limit' });
});

test.each(['commit', 'challenge', 'reveal', 'introduce', 'confirm', 'complete', 'announce'])(
  'losing the %s step leaves neither device paired',
  async (step) => {
    const { phone, desktop, lan, scanCode, allowOnBoth } = await startLinks({ hasBackend: false });
    lan.intercept = (text) =>
      JSON.parse(text).payload.data.includes(`"step":"${step}"`) ? [] : [text];
    await scanCode();
    await allowOnBoth();
    await advanceTime(6 * MINUTE_MS);
    expect([phone.peers.length, desktop.peers.length]).toEqual([0, 0]);
  },
);

test('repeated and delayed pairing steps still end in one pairing', async () => {
  const deliveries = fc.array(fc.array(fc.nat(100), { minLength: 1, maxLength: 3 }), {
    minLength: 8,
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(deliveries, async (delaysByStep) => {
      const { phone, desktop, lan, backend, scanCode, allowOnBoth, stop } = await startLinks();
      const remainingDelays = [...delaysByStep];
      lan.isCut = true;
      backend.getDelays = () => remainingDelays.pop() ?? [20];
      await scanCode();
      await allowOnBoth();
      expect([phone.peers.length, desktop.peers.length]).toEqual([1, 1]);
      await stop();
    }),
    { seed: 1, numRuns: 5 },
  );
});
