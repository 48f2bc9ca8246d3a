import { useAction } from '../../hooks/use-action';
import { useRefusal } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import type { QuickActionProps } from '../extensions';
import { QuickAction, showToast } from '../ui';
import { sendFiles } from './send-files';

export function SendFilesAction({ peer }: QuickActionProps) {
  const runtime = useRuntime();
  const refusal = useRefusal(peer, 'files');
  const pickAndSend = useAction(async () => {
    const uris = await runtime.services.files.pickFiles();
    if (uris.length > 0) showToast(await sendFiles(runtime, peer, uris), 'info');
  });

  return (
    <QuickAction
      icon="document-attach-outline"
      label="Send files"
      refusal={refusal}
      isLoading={pickAndSend.isPending}
      onPress={pickAndSend.run}
    />
  );
}
