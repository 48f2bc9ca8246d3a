import { getErrorText } from '@nearside/protocol';
import type { AutoSyncState } from '@nearside/protocol/features/clipboard';
import { IoClipboardOutline } from 'react-icons/io5';
import { trpc, useQuery, useSubscription } from '../../api';
import { useRefusal, type PhoneProps, type Refusal } from '../../app';
import { Pill, SettingsGroup, SettingsRow, type Tone } from '../../components';

interface Status {
  label: string;
  tone: Tone;
  description: string;
}

const UNAVAILABLE_STATUS: Status = {
  label: 'Unavailable',
  tone: 'warning',
  description:
    'Nearside cannot use this computer’s clipboard. It works on macOS, and on Windows and Linux with an Intel or AMD processor. Linux also needs X11 or XWayland.',
};

function describeAutoSync(refusal: Refusal | null, state: AutoSyncState | undefined): Status {
  if (refusal) return { label: 'Not syncing', tone: 'neutral', description: getErrorText(refusal) };
  if (!state?.isEnabled) {
    const description =
      'Only what you send is copied. Turn it on in Nearside’s settings on the phone.';
    return { label: 'Off', tone: 'neutral', description };
  }
  if (!state.isActive) {
    const description = 'Your latest copy syncs when you open Nearside on the phone.';
    return { label: 'Waiting', tone: 'info', description };
  }
  const description =
    'Copy on one device and paste on the other. Copies marked as private stay here.';
  return { label: 'On', tone: 'success', description };
}

export function ClipboardSettings({ pairingId }: PhoneProps) {
  const refusal = useRefusal(pairingId, 'clipboard');
  const isAvailable = useQuery(trpc.clipboard.isAvailable.queryOptions()).data;
  const state = useSubscription(
    trpc.clipboard.observeAutoSync.subscriptionOptions({ pairingId }),
  ).data;
  const { label, tone, description } =
    isAvailable === false ? UNAVAILABLE_STATUS : describeAutoSync(refusal, state);

  return (
    <SettingsGroup title="Clipboard">
      <SettingsRow icon={IoClipboardOutline} title="Auto-sync" description={description}>
        <Pill tone={tone}>{label}</Pill>
      </SettingsRow>
    </SettingsGroup>
  );
}
