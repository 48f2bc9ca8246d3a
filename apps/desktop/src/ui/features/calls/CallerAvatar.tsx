import type { ComponentProps } from 'react';
import { IoPerson } from 'react-icons/io5';
import { Avatar } from '../../components';
import { PersonAvatar } from '../contacts';

/** A caller without a number has a label for a name, whose initials would look like a person's. */
export function CallerAvatar(props: ComponentProps<typeof PersonAvatar>) {
  const { person, size } = props;
  if (person.address !== '') return <PersonAvatar {...props} />;
  return <Avatar name={person.displayName} icon={IoPerson} size={size} />;
}
