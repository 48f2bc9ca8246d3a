import { countCodePoints } from '@nearside/protocol';
import { MAX_REPLY_LENGTH } from '@nearside/protocol/features/notifications';
import { useMutation } from '@tanstack/react-query';
import type { KeyboardEvent } from 'react';
import { IoArrowUp, IoClose } from 'react-icons/io5';
import { getApiErrorText, trpc } from '../../api';
import { IconButton, showToast, TextArea } from '../../components';
import styles from './NotificationActions.module.css';
import type { ReplyDraft } from './reply-drafts';
import type { NotificationProps } from './types';

const TOO_LONG_TEXT = `Too long. A reply can have up to ${MAX_REPLY_LENGTH.toLocaleString('en')} characters`;

interface ReplyFormProps extends NotificationProps {
  draft: ReplyDraft;
  onChange(draft: ReplyDraft): void;
  onClose(): void;
}

export function ReplyForm({
  pairingId,
  notification,
  isLive,
  draft,
  onChange,
  onClose,
}: ReplyFormProps) {
  const reply = useMutation(
    trpc.notifications.runAction.mutationOptions({
      onSuccess() {
        showToast('Reply sent');
        onClose();
      },
    }),
  );
  const replyText = draft.text.trim();
  const isTooLong = countCodePoints(replyText) > MAX_REPLY_LENGTH;
  const canSend = isLive && replyText !== '' && !isTooLong;

  function sendReply() {
    if (!canSend || reply.isPending) return;
    reply.mutate({ pairingId, key: notification.key, actionId: draft.actionId, replyText });
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.nativeEvent.isComposing) return;
    // Escape does not discard typed text; the Cancel button does.
    if (event.key === 'Escape' && replyText === '') onClose();
    if (event.key !== 'Enter' || event.shiftKey) return;
    event.preventDefault();
    sendReply();
  }

  return (
    <div className={styles.reply}>
      <TextArea
        label={`Reply to ${notification.title || notification.appLabel}`}
        isLabelHidden
        placeholder="Reply"
        className={styles.field}
        value={draft.text}
        readOnly={reply.isPending}
        error={isTooLong ? TOO_LONG_TEXT : reply.error && getApiErrorText(reply.error)}
        onChange={(event) => onChange({ ...draft, text: event.target.value })}
        onKeyDown={handleKeyDown}
      />
      <IconButton
        icon={IoArrowUp}
        label="Send reply"
        variant="primary"
        size="small"
        disabled={!canSend}
        isLoading={reply.isPending}
        onClick={sendReply}
      />
      <IconButton icon={IoClose} label="Cancel reply" size="small" onClick={onClose} />
    </div>
  );
}
