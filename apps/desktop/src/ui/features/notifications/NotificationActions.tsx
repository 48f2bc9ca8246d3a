import type { NotificationAction } from '@nearside/protocol/features/notifications';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { flushSync } from 'react-dom';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { trpc } from '../../api';
import { showErrorToast } from '../../app';
import { Button, CopyButton } from '../../components';
import styles from './NotificationActions.module.css';
import { useReplyDraft } from './reply-drafts';
import { ReplyForm } from './ReplyForm';
import type { NotificationProps } from './types';

export function NotificationActions(props: NotificationProps) {
  const { pairingId, notification, isLive } = props;
  const { key, actions, oneTimeCode } = notification;
  const [draft, setDraft] = useReplyDraft(pairingId, key);
  const containerRef = useRef<HTMLDivElement>(null);
  const runAction = useMutation(
    trpc.notifications.runAction.mutationOptions({ onError: showErrorToast }),
  );
  const isReplying = draft !== null && actions.some(({ id }) => id === draft.actionId);
  const focusCard = () => containerRef.current?.closest('article')?.focus();

  function selectAction({ id: actionId, allowsReply }: NotificationAction) {
    if (allowsReply) {
      flushSync(() => setDraft({ actionId, text: '' }));
      containerRef.current?.querySelector('textarea')?.focus();
    } else {
      runAction.mutate({ pairingId, key, actionId, replyText: null });
    }
  }

  function closeReply() {
    if (containerRef.current?.contains(document.activeElement)) focusCard();
    setDraft(null);
  }

  if (!oneTimeCode && actions.length === 0) return null;
  return (
    <div ref={containerRef} className={styles.actions}>
      {oneTimeCode && (
        <CopyButton
          text={oneTimeCode}
          label={`Copy ${oneTimeCode}`}
          variant="primary"
          size="small"
        />
      )}
      {isReplying ? (
        <ReplyForm {...props} draft={draft} onChange={setDraft} onClose={closeReply} />
      ) : (
        actions.map((action) => (
          <Button
            key={action.id}
            size="small"
            icon={action.allowsReply ? IoArrowUndoOutline : undefined}
            title={action.label}
            className={styles.action}
            disabled={!isLive}
            isLoading={runAction.isPending && runAction.variables.actionId === action.id}
            onClick={() => selectAction(action)}
          >
            <bdi className="truncate">{action.label}</bdi>
          </Button>
        ))
      )}
    </div>
  );
}
