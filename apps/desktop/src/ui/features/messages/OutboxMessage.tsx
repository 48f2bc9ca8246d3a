import { getErrorText } from '@nearside/protocol';
import { useMutation } from '@tanstack/react-query';
import { IoRefresh } from 'react-icons/io5';
import { getApiUrl, trpc } from '../../api';
import { showErrorToast } from '../../app';
import { Button, requestConfirmation } from '../../components';
import { Attachment } from './Attachment';
import { updateDraft, useDraft } from './drafts';
import styles from './Message.module.css';
import { Bubble, StatusLabel } from './MessageParts';
import type { OutboxItem } from './types';

interface OutboxMessageProps {
  pairingId: string;
  item: OutboxItem;
  draftId: string;
}

function getReason({ status, error, isCancellable }: OutboxItem): string | null {
  if (error) return getErrorText(error);
  if (isCancellable) return 'Waiting for your phone';
  return status === 'unconfirmed' ? 'Your phone has not said whether it went out' : null;
}

export function OutboxMessage({ pairingId, item, draftId }: OutboxMessageProps) {
  const { id, body, status, error, pictureCount, isCancellable } = item;
  const draft = useDraft(pairingId, draftId);
  const resend = useMutation(trpc.messages.resend.mutationOptions({ onError: showErrorToast }));
  const discard = useMutation(trpc.messages.discard.mutationOptions({ onError: showErrorToast }));
  const hasEnded = status === 'failed' || status === 'unconfirmed';

  async function resendText() {
    const isConfirmed =
      status === 'failed' ||
      (await requestConfirmation({
        title: 'Send it again?',
        description: 'This text may already have gone out, so it could arrive twice.',
        confirmLabel: 'Send again',
      }));
    if (isConfirmed) resend.mutate({ pairingId, id });
  }

  function editText() {
    updateDraft(pairingId, draftId, { body: draft.body === '' ? body : `${draft.body}\n${body}` });
    discard.mutate({ pairingId, id });
  }

  return (
    <div className={styles.message} data-direction="outgoing" data-status={status} data-starts-run>
      <div className={styles.content}>
        <span className="visually-hidden">You</span>
        {Array.from({ length: pictureCount }, (_, index) => (
          <Attachment
            key={index}
            mime="image/jpeg"
            url={getApiUrl('/messages/outgoing-picture', { pairingId, id, index: String(index) })}
          />
        ))}
        <Bubble body={body} />
        <div className={styles.footer}>
          <StatusLabel status={status} reason={getReason(item)} />
        </div>
        {(hasEnded || isCancellable) && (
          <div className={styles.actions}>
            <Button size="small" variant="ghost" onClick={() => discard.mutate({ pairingId, id })}>
              {isCancellable ? 'Cancel' : 'Discard'}
            </Button>
            {status === 'failed' && pictureCount === 0 && (
              <Button size="small" variant="ghost" onClick={editText}>
                Edit
              </Button>
            )}
            {hasEnded && error !== 'text_too_long' && (
              <Button
                size="small"
                icon={IoRefresh}
                isLoading={resend.isPending}
                onClick={resendText}
              >
                Resend
              </Button>
            )}
          </div>
        )}
      </div>
    </div>
  );
}
