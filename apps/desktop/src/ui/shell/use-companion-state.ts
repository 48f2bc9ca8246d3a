import { queryClient, trpc, useSubscription, type PhoneSummary } from '../api';
import {
  getConnectionStatus,
  navigate,
  selectPhone,
  usePhonesStore,
  useRoute,
  useSettings,
} from '../app';
import { retryAvatarImages, showToast } from '../components';
import { applyTheme } from '../theme/theme';

function listAbsentPhones(phones: PhoneSummary[], otherPhones: PhoneSummary[]): PhoneSummary[] {
  return phones.filter(
    (phone) => !otherPhones.some((other) => other.pairingId === phone.pairingId),
  );
}

function formatStatuses(phones: PhoneSummary[]): string {
  return phones.map(getConnectionStatus).join();
}

function receivePhones(phones: PhoneSummary[]) {
  const previousPhones = usePhonesStore.getState().phones ?? phones;
  usePhonesStore.setState({ phones });
  if (formatStatuses(phones) !== formatStatuses(previousPhones)) retryAvatarImages();

  for (const { pairingId, name } of listAbsentPhones(phones, previousPhones)) {
    showToast(`Paired with ${name}`);
    if (useRoute.getState().page !== 'pair') continue;
    selectPhone(pairingId);
    navigate('', {}, { shouldReplace: true });
  }

  for (const { pairingId, name } of listAbsentPhones(previousPhones, phones)) {
    showToast(`${name} is no longer paired`, { tone: 'info' });
    queryClient.removeQueries({ predicate: (query) => query.queryHash.includes(pairingId) });
  }

  // Settings also exists without a phone, so it would otherwise stay open.
  const isLastPhoneRemoved = phones.length === 0 && previousPhones.length > 0;
  if (isLastPhoneRemoved && useRoute.getState().page === 'settings') navigate('');
}

/** Keeps the stores of phones and settings current. Returns true once both have loaded. */
export function useCompanionState(): boolean {
  useSubscription(trpc.phones.observe.subscriptionOptions(undefined, { onData: receivePhones }));
  useSubscription(
    trpc.settings.observe.subscriptionOptions(undefined, {
      onData(settings) {
        applyTheme(settings.theme);
        useSettings.setState(settings, true);
      },
    }),
  );
  const hasPhones = usePhonesStore((state) => state.phones !== null);
  const hasSettings = useSettings((settings) => settings !== null);
  return hasPhones && hasSettings;
}
