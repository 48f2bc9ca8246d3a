import { useComputerName } from '../../hooks/use-computers';
import type { DisclosureProps } from '../extensions';
import { BulletList, Sheet } from '../ui';

const ITEMS = [
  {
    icon: 'eye-outline',
    text: 'Nearside uses Android’s accessibility service to read the text and controls of the app on screen, and to tap, scroll and type in it.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'The text goes only to this computer, encrypted, on your local network. It is never stored, and password fields are never read out.',
  },
  {
    icon: 'notifications-outline',
    text: 'The computer can start whenever the phone is unlocked, without asking again. A notification tells you when it does.',
  },
] as const;

export function ReaderDisclosure({ peer, onAccept, onClose }: DisclosureProps) {
  const computerName = useComputerName(peer);
  return (
    <Sheet
      icon="accessibility-outline"
      title="Turn on Screen reader?"
      message={`${computerName} can then read your apps aloud and work them from its keyboard.`}
      onClose={onClose}
      actions={[
        { label: 'Not now', variant: 'secondary', onPress: onClose },
        { label: 'Agree and turn on', onPress: onAccept },
      ]}
    >
      <BulletList items={ITEMS} />
    </Sheet>
  );
}
