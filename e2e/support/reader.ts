import { randomUUID } from 'node:crypto';
import { getUtterance } from '@nearside/desktop/src/ui/features/a11y/utterances';
import { loadSampleApps } from '@nearside/dev/sample-data/apps';
import type { Command, FocusedNode, Report } from '@nearside/protocol/features/a11y';
import type { Key } from '@nearside/protocol/features/control';
import { expect } from 'vitest';
import { startPairedDevices, type DevicesOptions, type PairedDevices } from './devices';

/** Pairs a phone that has the sample apps, shows `packageName`, and has the bridge turned on. */
export async function startReaderDevices(packageName: string, options: DevicesOptions = {}) {
  const devices = await startPairedDevices(options);
  const { phone, pairingId, getDesktopPeer } = devices;
  loadSampleApps(phone);
  phone.display.openApp(packageName);
  await phone.runtime.toggles.setEnabled(pairingId, 'a11y', true);
  await expect.poll(() => getDesktopPeer().getRefusal({ feature: 'a11y' })).toBeNull();
  return devices;
}

/** Starts a session through the companion's API, and resolves after its first report. */
export async function startReading({ desktop, pairingId }: PairedDevices) {
  const session = { pairingId, sessionId: randomUUID() };
  const stream = await desktop.api.a11y.read(session);
  const reports: Report[] = [];
  const utterances: string[] = [];

  async function collectReports() {
    let focusedNode: FocusedNode | null = null;
    for await (const report of stream) {
      reports.push(report);
      utterances.push(getUtterance(report, focusedNode));
      if ('node' in report) focusedNode = report.node;
    }
  }
  await Promise.race([collectReports(), expect.poll(() => reports).not.toHaveLength(0)]);

  const sendCommand = (command: Command) => desktop.api.a11y.sendCommand({ ...session, command });
  return {
    reports,
    utterances,
    sendCommand,
    typeText: (text: string) => sendCommand({ type: 'text', text }),
    async pressKey(key: Key, { count = 1, hasShift = false } = {}) {
      for (let index = 0; index < count; index++)
        await sendCommand({ type: 'key', key, hasShift, hasControl: false });
    },
    expectSpoken: (expected: unknown) => expect.poll(() => utterances.at(-1)).toEqual(expected),
  };
}

export async function startReadingApp(packageName: string) {
  const devices = await startReaderDevices(packageName);
  return { ...devices, ...(await startReading(devices)) };
}
