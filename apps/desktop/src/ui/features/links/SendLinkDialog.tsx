import { getErrorText } from '@nearside/protocol';
import { useId, useState } from 'react';
import { getApiErrorText, trpc, useMutation } from '../../api';
import { useRefusal, type PhoneProps } from '../../app';
import { Banner, Button, Dialog, showToast, TextField } from '../../components';
import { closeSendLinkDialog, useSendLinkDialog } from './dialog-state';
import styles from './Links.module.css';

export function SendLinkOverlay({ pairingId }: PhoneProps) {
  const isOpen = useSendLinkDialog((state) => state.isOpen);
  return isOpen && <SendLinkDialog pairingId={pairingId} />;
}

function SendLinkDialog({ pairingId }: PhoneProps) {
  const formId = useId();
  const [address, setAddress] = useState('');
  const refusal = useRefusal(pairingId, 'links');
  const send = useMutation(
    trpc.links.send.mutationOptions({
      onSuccess() {
        closeSendLinkDialog();
        showToast('Link sent. Tap it on your phone to open it');
      },
    }),
  );

  return (
    <Dialog
      title="Send a link to your phone"
      width={480}
      closedby={address ? 'closerequest' : 'any'}
      onClose={closeSendLinkDialog}
      actions={
        <>
          <Button onClick={closeSendLinkDialog}>Cancel</Button>
          <Button
            type="submit"
            form={formId}
            variant="primary"
            disabled={refusal !== null || address.trim() === ''}
            isLoading={send.isPending}
          >
            Send
          </Button>
        </>
      }
    >
      <form
        id={formId}
        className={styles.form}
        onSubmit={(event) => {
          event.preventDefault();
          if (!send.isPending) send.mutate({ pairingId, address });
        }}
      >
        {refusal && <Banner tone="warning" title={getErrorText(refusal)} />}
        <TextField
          data-autofocus
          label="Web address"
          hint="One tap on your phone opens it"
          placeholder="example.com/page"
          inputMode="url"
          autoComplete="off"
          spellCheck={false}
          error={send.error && getApiErrorText(send.error)}
          value={address}
          onChange={(event) => {
            setAddress(event.target.value);
            if (send.isError) send.reset();
          }}
        />
      </form>
    </Dialog>
  );
}
