import { expect, it } from 'vitest';
import { startReaderDevices, startReading } from '../support/reader';

it('refuses to read the phone over the relay', async () => {
  const devices = await startReaderDevices('org.example.tasks', {
    hasBackend: true,
    phone: { connection: 'clientIsolation' },
  });
  await devices.waitForRoute('relay');

  await expect(startReading(devices)).rejects.toThrow('local_network_required');
});
