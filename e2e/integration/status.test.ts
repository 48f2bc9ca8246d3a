import { statusChanged } from '@nearside/protocol/features/status';
import { MINUTE_MS } from '@nearside/protocol';
import { describe, expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';

async function startDevices(options?) {
  const devices = await startPairedDevices(options);
  const { phone, desktop, pairingId } = devices;
  const getStatus = () => desktop.api.status.get({ pairingId });
  await expect.poll(getStatus).not.toBeNull();

  return {
    ...devices,
    getStatus,
    async reportBattery(percent, isCharging = false) {
      phone.statusMonitor.setBattery({ percent, isCharging });
      await expect.poll(getStatus).toMatchObject({ battery: { percent, isCharging } });
    },
  };
}

describe('device status', () => {
  it('arrives when the phone connects', async () => {
    const { getStatus } = await startDevices();
    expect(await getStatus()).toEqual({
      battery: { percent: 82, isCharging: false },
      networkType: 'wifi',
      isDoNotDisturbOn: false,
    });
  });

  it('follows Do Not Disturb', async () => {
    const { phone, getStatus } = await startDevices();
    phone.doNotDisturb.setOn(true);
    await expect.poll(getStatus).toMatchObject({ isDoNotDisturbOn: true });
  });

  it('needs no permission', async () => {
    const { getStatus } = await startDevices({ phone: { permissionStatus: 'denied' } });
    expect(await getStatus()).toMatchObject({ battery: { percent: 82 } });
  });

  it('has no battery on a device without one', async () => {
    const { phone, getStatus } = await startDevices();
    phone.statusMonitor.removeBattery();
    await expect.poll(getStatus).toMatchObject({ battery: null });
  });

  it('is sent only when it changes', async () => {
    const { phone, clock, getDesktopPeer, reportBattery } = await startDevices();
    const percents = [];
    getDesktopPeer().subscribe(statusChanged, ({ battery }) => void percents.push(battery.percent));

    phone.statusMonitor.setBattery({ percent: 82 });
    await clock.advance(MINUTE_MS);
    await reportBattery(81);

    expect(percents).toEqual([81]);
  });

  it('is cleared while the phone is paused', async () => {
    const { phone, getStatus } = await startDevices();
    phone.linkService.tapTile();
    await expect.poll(getStatus).toBeNull();
  });

  it('is cleared while the phone is offline, and current after it reconnects', async () => {
    const { phone, getStatus } = await startDevices();
    phone.network.setConnection('none');
    await expect.poll(getStatus).toBeNull();

    phone.statusMonitor.setBattery({ percent: 40 });
    phone.network.setConnection('sameNetwork');

    await expect.poll(getStatus).toMatchObject({ battery: { percent: 40 } });
  });
});

describe('the low-battery alert', () => {
  const listAlertBodies = ({ services }) => services.alertPresenter.shown.map(({ body }) => body);

  it('appears once, at 15%', async () => {
    const { desktop, reportBattery } = await startDevices();
    for (const percent of [16, 15, 14, 5]) await reportBattery(percent);
    expect(desktop.services.alertPresenter.shown).toMatchObject([
      {
        title: 'Alex’s Pixel is low on battery',
        body: expect.stringContaining('15%'),
        isSilent: false,
      },
    ]);
  });

  it('does not appear while the phone charges', async () => {
    const { desktop, reportBattery } = await startDevices();
    await reportBattery(5, true);
    expect(listAlertBodies(desktop)).toEqual([]);
  });

  it('closes when the phone is plugged in', async () => {
    const { desktop, reportBattery } = await startDevices();
    await reportBattery(10);
    await reportBattery(10, true);
    expect(desktop.services.alertPresenter.listVisible()).toEqual([]);
  });

  it('is not repeated after a brief charge', async () => {
    const { desktop, reportBattery } = await startDevices();
    await reportBattery(15);
    await reportBattery(16, true);
    await reportBattery(15);
    expect(listAlertBodies(desktop)).toHaveLength(1);
  });

  it('appears again in the next discharge', async () => {
    const { desktop, reportBattery } = await startDevices();
    await reportBattery(15);
    await reportBattery(20, true);
    await reportBattery(12);
    expect(listAlertBodies(desktop)).toHaveLength(2);
  });

  it('is not repeated after the companion restarts', async () => {
    const { desktop, reportBattery } = await startDevices();
    await reportBattery(15);
    await desktop.restart();
    const earlierBodies = listAlertBodies(desktop);
    await reportBattery(15);
    expect(listAlertBodies(desktop)).toEqual(earlierBodies);
  });

  it('is silent during Do Not Disturb', async () => {
    const { phone, desktop, reportBattery } = await startDevices();
    phone.doNotDisturb.setOn(true);
    await reportBattery(10);
    expect(desktop.services.alertPresenter.shown).toMatchObject([{ isSilent: true }]);
  });
});
