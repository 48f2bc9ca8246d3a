import { formatClockTime } from '@nearside/design';
import { messageAttachment } from '@nearside/protocol/features/messages';
import { memo } from 'react';
import { getContentUrl } from '../../api';
import { CopyButton } from '../../components';
import { PersonAvatar } from '../contacts';
import { Attachment } from './Attachment';
import styles from './Message.module.css';
import { Bubble, StatusLabel } from './MessageParts';
import type { MessageView } from './types';

interface StoredMessageProps {
  pairingId: string;
  message: MessageView;
  isInGroup: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

export const StoredMessage = memo(function StoredMessage({
  pairingId,
  message,
  isInGroup,
  startsRun,
  endsRun,
}: StoredMessageProps) {
  const { status, sender, body, attachments, oneTimeCode, createdAt } = message;
  const isIncoming = status === 'received';
  const senderName = isIncoming ? (sender?.displayName ?? 'Unknown sender') : 'You';

  return (
    <div
      className={styles.message}
      data-direction={isIncoming ? 'incoming' : 'outgoing'}
      data-status={status}
      data-starts-run={startsRun || undefined}
    >
      {isInGroup && isIncoming && (
        <span className={styles.avatar}>
          {startsRun && sender && <PersonAvatar pairingId={pairingId} person={sender} size={28} />}
        </span>
      )}
      <div className={styles.content}>
        {startsRun && (
          <bdi className={isInGroup && isIncoming ? styles.sender : 'visually-hidden'}>
            {senderName}
          </bdi>
        )}
        {attachments.map(({ id, mime }) => (
          <Attachment
            key={id}
            mime={mime}
            url={getContentUrl(pairingId, messageAttachment, { attachmentId: id })}
          />
        ))}
        <Bubble body={body} />
        {oneTimeCode && (
          <CopyButton
            size="small"
            className={styles.code}
            text={oneTimeCode}
            label={`Copy ${oneTimeCode}`}
          />
        )}
        {endsRun && (
          <div className={styles.footer}>
            <time dateTime={new Date(createdAt).toISOString()}>{formatClockTime(createdAt)}</time>
            {!isIncoming && <StatusLabel status={status} />}
          </div>
        )}
      </div>
    </div>
  );
});
