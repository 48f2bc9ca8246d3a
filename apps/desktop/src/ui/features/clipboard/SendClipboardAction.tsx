import { getErrorText } from '@nearside/protocol';
import { IoClipboardOutline } from 'react-icons/io5';
import { useMutation } from '../../api';
import { showErrorToast, useRefusal, type PhoneProps } from '../../app';
import { PhoneAction } from '../../components';
import { sendClipboard } from './send-clipboard';

export function SendClipboardAction({ pairingId }: PhoneProps) {
  const refusal = useRefusal(pairingId, 'clipboard');
  const send = useMutation({ mutationFn: () => sendClipboard(pairingId), onError: showErrorToast });
  if (refusal === 'model_unsupported') return null;

  return (
    <PhoneAction
      icon={IoClipboardOutline}
      label={send.isPending ? 'Sending…' : 'Clipboard'}
      aria-label={send.isPending ? undefined : 'Send clipboard'}
      title={refusal ? getErrorText(refusal) : 'Copy this computer’s clipboard to the phone'}
      disabled={refusal !== null}
      // Disabling the button while it sends would drop the keyboard focus.
      onClick={send.isPending ? undefined : () => send.mutate()}
    />
  );
}
