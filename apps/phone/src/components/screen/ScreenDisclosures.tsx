import { useComputerName } from '../../hooks/use-computers';
import type { DisclosureProps } from '../extensions';
import { BulletList, Sheet, type IconName } from '../ui';

const SHARED_ITEMS = [
  {
    icon: 'shield-checkmark-outline',
    text: 'You confirm on this phone each time, before anything is shown.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'The picture stays on your local network, encrypted, and is never stored.',
  },
  {
    icon: 'hand-left-outline',
    text: 'To tap and type from the computer, also grant Accessibility under Permissions in Settings.',
  },
] as const;

interface StreamDisclosureProps extends DisclosureProps {
  icon: IconName;
  title: string;
  /** Follows the computer's name. */
  capability: string;
}

function StreamDisclosure({
  peer,
  icon,
  title,
  capability,
  onAccept,
  onClose,
}: StreamDisclosureProps) {
  const computerName = useComputerName(peer);
  return (
    <Sheet
      icon={icon}
      title={title}
      message={`${computerName} ${capability}`}
      onClose={onClose}
      actions={[
        { label: 'Not now', variant: 'secondary', onPress: onClose },
        { label: 'Turn on', onPress: onAccept },
      ]}
    >
      <BulletList items={SHARED_ITEMS} />
    </Sheet>
  );
}

export function ScreenDisclosure(props: DisclosureProps) {
  return (
    <StreamDisclosure
      {...props}
      icon="phone-portrait-outline"
      title="Turn on Screen?"
      capability="can then ask to show this phone’s screen."
    />
  );
}

export function AppsDisclosure(props: DisclosureProps) {
  return (
    <StreamDisclosure
      {...props}
      icon="apps-outline"
      title="Turn on Apps?"
      capability="can then list your apps, and ask to open them by sharing this phone’s screen."
    />
  );
}
