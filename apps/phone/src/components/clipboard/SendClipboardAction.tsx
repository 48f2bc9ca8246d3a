import { useAction } from '../../hooks/use-action';
import { useComputerName, useRefusal } from '../../hooks/use-computers';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import type { QuickActionProps } from '../extensions';
import { QuickAction, showToast } from '../ui';

export function SendClipboardAction({ peer }: QuickActionProps) {
  const { features } = useRuntime();
  const { haptics } = useServices();
  const name = useComputerName(peer);
  const refusal = useRefusal(peer, 'clipboard');
  const send = useAction(async () => {
    await features.clipboard.sendClipboard(peer.pairingId);
    haptics.play('confirmation');
    showToast(`Copied to ${name}`, 'success');
  });
  if (refusal === 'model_unsupported') return null;

  return (
    <QuickAction
      icon="clipboard-outline"
      label="Send clipboard"
      refusal={refusal}
      isLoading={send.isPending}
      onPress={send.run}
    />
  );
}
