import type { PhoneSummary } from '../../main/phones';
import { defineCommand, type CommandContext } from '../command';

const CONNECTION_TEXTS = {
  lan: 'Connected via local network',
  relay: 'Connected via relay',
  paused: 'Paused',
  offline: 'Offline',
};

function createPhoneStatus({
  pairingId,
  name,
  route,
  isPaused,
  lastSeenAt,
  profile,
}: PhoneSummary) {
  const connection: keyof typeof CONNECTION_TEXTS =
    route && isPaused ? 'paused' : (route ?? 'offline');
  return {
    pairingId,
    name,
    model: profile?.model ?? null,
    isConnected: route !== null,
    connection,
    lastSeenAt: lastSeenAt === null ? null : new Date(lastSeenAt).toISOString(),
  };
}

function describeStatus({
  name,
  connection,
  lastSeenAt,
}: ReturnType<typeof createPhoneStatus>): string {
  const lastSeenText =
    connection === 'offline' && lastSeenAt
      ? `, last seen ${new Date(lastSeenAt).toLocaleString()}`
      : '';
  return `${name}: ${CONNECTION_TEXTS[connection]}${lastSeenText}`;
}

export const getStatusCommand = defineCommand({
  name: 'get-status',
  description: 'Show the paired phones and how each is connected',
  async run({ api, options, selectPhone, print }: CommandContext<{ phone?: string }>) {
    const { version, deviceName, isBackendConfigured, listener } = await api.app.getInfo.query();
    const summaries =
      options.phone === undefined ? await api.phones.list.query() : [await selectPhone()];
    const phones = summaries.map(createPhoneStatus);
    print({ version, deviceName, isBackendConfigured, listener, phones }, [
      `Nearside ${version} on ${deviceName}, port ${listener.port}`,
      ...(isBackendConfigured
        ? []
        : ['This build has no relay, so it works on the local network only']),
      ...(phones.length > 0 ? phones.map(describeStatus) : ['No phone is paired']),
    ]);
  },
});
