import { useStore } from 'zustand';
import type { Stream } from '../../features/screen/stream';
import { useAction } from '../../hooks/use-action';
import { useComputerName } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { BulletList, Sheet } from '../ui';

const VISIBILITY_ITEM = {
  icon: 'eye-outline',
  text: 'Your computer sees the whole screen, including notifications and anything you type.',
} as const;
const CONTROL_ITEM = {
  icon: 'hand-left-outline',
  text: 'It can tap, scroll and type here.',
} as const;
const STOP_ITEM = {
  icon: 'stop-circle-outline',
  text: 'To stop, lock your phone or tap Stop in the notification.',
} as const;

function ConsentSheet({ stream }: { stream: Stream }) {
  const { permissions } = useRuntime();
  const canControl = useStore(
    permissions.store,
    (statuses) => statuses.accessibility === 'granted',
  );
  const computerName = useComputerName(stream.peer);
  const accept = useAction(stream.accept);
  const decline = () => stream.stop('declined');

  return (
    <Sheet
      icon={stream.feature === 'apps' ? 'apps-outline' : 'phone-portrait-outline'}
      title={
        stream.feature === 'apps'
          ? `Show your apps on ${computerName}?`
          : `Share your screen with ${computerName}?`
      }
      message="Android asks you to confirm next."
      onClose={decline}
      actions={[
        { label: 'Decline', variant: 'secondary', onPress: decline },
        { label: 'Continue', onPress: accept.run },
      ]}
    >
      <BulletList
        items={
          canControl ? [VISIBILITY_ITEM, CONTROL_ITEM, STOP_ITEM] : [VISIBILITY_ITEM, STOP_ITEM]
        }
      />
    </Sheet>
  );
}

/** Explains a computer's request for the screen, before Android's own dialog. */
export function ScreenConsentSheet() {
  const { stream, status } = useStore(useRuntime().features.screen.store);
  return status === 'explaining' ? <ConsentSheet stream={stream} /> : null;
}
