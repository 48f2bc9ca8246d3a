import { useMutation } from '@tanstack/react-query';
import { trpc } from '../../api';
import { showErrorToast } from '../../app';
import type { NotificationView } from './types';

/** Dismisses those of `notifications` that Android allows to be dismissed. */
export function useDismiss(pairingId: string, notifications: NotificationView[]) {
  const { mutate, isPending } = useMutation(
    trpc.notifications.dismiss.mutationOptions({ onError: showErrorToast }),
  );
  const keys = notifications.filter(({ dismissible }) => dismissible).map(({ key }) => key);
  return { canDismiss: keys.length > 0, isPending, dismiss: () => mutate({ pairingId, keys }) };
}
