import { getErrorText } from '@nearside/protocol';
import { IoStop, IoVolumeHighOutline } from 'react-icons/io5';
import { trpc, useMutation, useSubscription } from '../../api';
import { type PhoneProps, showErrorToast, useRefusal } from '../../app';
import { formatShortcut, PhoneAction } from '../../components';
import { RING_SHORTCUT, toggleRing } from './toggle-ring';

export function RingAction({ pairingId }: PhoneProps) {
  const refusal = useRefusal(pairingId, 'ring');
  const { data } = useSubscription(trpc.ring.observe.subscriptionOptions({ pairingId }));
  const toggle = useMutation({ mutationFn: toggleRing, onError: showErrorToast });
  const isRinging = data?.isRinging ?? false;
  const name = isRinging ? 'Stop ringing' : 'Ring phone';

  return (
    <PhoneAction
      icon={isRinging ? IoStop : IoVolumeHighOutline}
      label={isRinging ? 'Stop' : 'Ring'}
      aria-label={name}
      aria-pressed={isRinging}
      aria-busy={toggle.isPending}
      title={refusal ? getErrorText(refusal) : `${name} (${formatShortcut(RING_SHORTCUT)})`}
      // The card shows these two causes. For any other, a click shows it in a toast.
      disabled={refusal === 'offline' || refusal === 'paused'}
      onClick={() => toggle.mutate({ pairingId })}
    />
  );
}
