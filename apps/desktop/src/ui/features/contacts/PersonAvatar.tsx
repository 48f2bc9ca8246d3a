import { Avatar } from '../../components';
import { getAvatarUrl, type Person } from './people';

interface PersonAvatarProps {
  pairingId: string;
  person: Person;
  size?: number;
}

export function PersonAvatar({ pairingId, person, size }: PersonAvatarProps) {
  return (
    <Avatar name={person.displayName} imageUrl={getAvatarUrl(pairingId, person)} size={size} />
  );
}
