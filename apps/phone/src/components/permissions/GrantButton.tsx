import { PERMISSION_NAMES } from '@nearside/design';
import type { PermissionId } from '@nearside/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { BulletList, Button, Sheet } from '../ui';

const ACCESSIBILITY_DISCLOSURE = [
  {
    icon: 'hand-left-outline',
    text: 'Nearside uses Android’s accessibility service to tap, scroll and type for your paired computer.',
  },
  {
    icon: 'volume-high-outline',
    text: 'With Screen reader on, it sends the focused item’s text to that computer to be spoken.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'That text stays on your local network, encrypted. It is never stored, logged or collected.',
  },
] as const;

/** Opens the prompt or settings page that grants `permission`. */
export function GrantButton({ permission }: { permission: PermissionId }) {
  const { permissions, services } = useRuntime();
  const isBlocked = useStore(permissions.store, (statuses) => statuses[permission] === 'blocked');
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const grant = useAction(() =>
    isBlocked ? services.permissions.openAppSettings() : permissions.request(permission),
  );
  const label = isBlocked ? 'Unblock' : 'Grant';
  const closeDisclosure = () => setIsDisclosureOpen(false);

  function acceptDisclosure() {
    closeDisclosure();
    grant.run();
  }

  return (
    <>
      <Button
        variant="tonal"
        isCompact
        label={label}
        accessibleName={`${label} ${PERMISSION_NAMES[permission]}`}
        isLoading={grant.isPending}
        onPress={permission === 'accessibility' ? () => setIsDisclosureOpen(true) : grant.run}
      />
      {isDisclosureOpen && (
        <Sheet
          icon="accessibility-outline"
          title="Turn on the accessibility service?"
          onClose={closeDisclosure}
          actions={[
            { label: 'Not now', variant: 'secondary', onPress: closeDisclosure },
            { label: 'Agree', onPress: acceptDisclosure },
          ]}
        >
          <BulletList items={ACCESSIBILITY_DISCLOSURE} />
        </Sheet>
      )}
    </>
  );
}
