import { describe, expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';

async function startDevices() {
  const devices = await startPairedDevices();
  const isWakeLockHeld = () => devices.phone.linkService.store.getState().isWakeLockHeld;
  return { ...devices, isWakeLockHeld };
}

describe('the wake lock', () => {
  it('is held while a computer is connected, also during a pause', async () => {
    const { phone, isWakeLockHeld } = await startDevices();
    phone.linkService.tapTile();
    expect(isWakeLockHeld()).toBe(true);
  });

  it('is held while the phone looks for its computer', async () => {
    const { phone, waitForRoute, isWakeLockHeld } = await startDevices();
    phone.network.setConnection('otherNetwork');
    await waitForRoute(null);
    expect(isWakeLockHeld()).toBe(true);
  });

  it('is released without a network', async () => {
    const { phone, isWakeLockHeld } = await startDevices();
    phone.network.setConnection('none');
    await expect.poll(isWakeLockHeld).toBe(false);
  });

  it('is released during a pause with no computer connected', async () => {
    const { phone, isWakeLockHeld } = await startDevices();
    phone.linkService.tapTile();
    phone.network.setConnection('otherNetwork');
    await expect.poll(isWakeLockHeld).toBe(false);
  });
});
