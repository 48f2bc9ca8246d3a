import type { CSSProperties } from 'react';
import { Avatar } from '../../components';
import { type Person, PersonAvatar } from '../contacts';
import styles from './ConversationAvatar.module.css';

const GROUP_MEMBER_SCALE = 0.66;

interface ConversationAvatarProps {
  pairingId: string;
  participants: Person[];
  size: number;
}

/** A group shows its first two members. */
export function ConversationAvatar({
  pairingId,
  participants: [first, second],
  size,
}: ConversationAvatarProps) {
  if (!first) return <Avatar name="" size={size} />;
  if (!second) return <PersonAvatar pairingId={pairingId} person={first} size={size} />;
  const memberSize = Math.round(size * GROUP_MEMBER_SCALE);
  return (
    <span className={styles.group} style={{ '--group-size': `${size}px` } as CSSProperties}>
      <PersonAvatar pairingId={pairingId} person={second} size={memberSize} />
      <PersonAvatar pairingId={pairingId} person={first} size={memberSize} />
    </span>
  );
}
