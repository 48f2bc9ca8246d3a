import { formatClockTime, formatDate, formatDayLabel } from '@nearside/design';
import { CountBadge, type Tone } from '../../components';
import type { ConversationRow } from './conversation-rows';
import { ConversationAvatar } from './ConversationAvatar';
import styles from './ConversationSummary.module.css';
import { useDraft } from './drafts';
import { SEND_STATUS_STYLES } from './send-status';

interface ConversationSummaryProps {
  pairingId: string;
  row: ConversationRow;
  now: number;
  isSelected: boolean;
}

function formatListTime(time: number, now: number): string {
  const dayLabel = formatDayLabel(time, now);
  if (dayLabel === 'Today') return formatClockTime(time);
  return dayLabel === 'Yesterday' ? dayLabel : formatDate(time, now);
}

function getPreview(
  { unsentItem, snippet, unreadCount }: ConversationRow,
  draftBody: string,
): { label?: string; tone?: Tone; text: string } {
  if (unreadCount === 0 && draftBody.trim() !== '')
    return { label: 'Draft', tone: 'info', text: draftBody };
  if (unreadCount === 0 && unsentItem)
    return { ...SEND_STATUS_STYLES[unsentItem.status], text: unsentItem.body || 'Picture' };
  return { text: snippet || 'Attachment' };
}

export function ConversationSummary({ pairingId, row, now, isSelected }: ConversationSummaryProps) {
  const draft = useDraft(pairingId, row.id);
  const { label, tone, text } = getPreview(row, isSelected ? '' : draft.body);

  return (
    <>
      <ConversationAvatar pairingId={pairingId} participants={row.participants} size={40} />
      <div className={styles.summary} data-unread={row.unreadCount > 0 || undefined}>
        <div className={styles.line}>
          <span className={styles.title}>
            <bdi className="truncate">{row.title}</bdi>
          </span>
          <span className={styles.time}>{formatListTime(row.lastAt, now)}</span>
        </div>
        <div className={styles.line}>
          <span className={styles.preview}>
            {label && <b data-tone={tone}>{label}:</b>}
            <bdi className="truncate">{text}</bdi>
          </span>
          <CountBadge count={row.unreadCount} label="unread" />
        </div>
      </div>
    </>
  );
}
