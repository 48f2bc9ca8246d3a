import { getErrorText } from '@nearside/protocol';
import { IoLinkOutline } from 'react-icons/io5';
import { useRefusal, type PhoneProps } from '../../app';
import { PhoneAction } from '../../components';
import { openSendLinkDialog } from './dialog-state';

export function SendLinkAction({ pairingId }: PhoneProps) {
  const refusal = useRefusal(pairingId, 'links');
  return (
    <PhoneAction
      icon={IoLinkOutline}
      label="Link"
      aria-label="Send link"
      title={refusal ? getErrorText(refusal) : 'Open a web page on the phone'}
      disabled={refusal !== null}
      onClick={openSendLinkDialog}
    />
  );
}
