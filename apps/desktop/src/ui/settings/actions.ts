import { api, type PhoneSummary, type Settings } from '../api';
import { showErrorToast } from '../app';
import { requestConfirmation } from '../components';

export function updateSettings(change: Partial<Settings>) {
  api.settings.update.mutate(change).catch(showErrorToast);
}

export async function confirmUnpair({ pairingId, name }: PhoneSummary) {
  const isConfirmed = await requestConfirmation({
    title: `Unpair ${name}?`,
    description:
      'This computer forgets the phone, its drafts and any texts that are waiting to be sent. Files that you saved stay. You can pair it again at any time.',
    confirmLabel: 'Unpair',
    isDanger: true,
  });
  if (isConfirmed) await api.phones.unpair.mutate({ pairingId }).catch(showErrorToast);
}

export async function confirmQuit() {
  const isConfirmed = await requestConfirmation({
    title: 'Quit Nearside?',
    description:
      'Texts, calls and notifications stop reaching this computer until you start it again. To stay connected, close the window instead.',
    confirmLabel: 'Quit',
    isDanger: true,
  });
  if (isConfirmed) await api.app.quit.mutate().catch(showErrorToast);
}
