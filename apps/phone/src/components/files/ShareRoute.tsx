import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { usePeers } from '../../hooks/use-computers';
import { useServices } from '../../hooks/use-runtime';
import { setPendingShare } from '../../stores/pending-share';

/** Android's share sheet opens this route. It hands the items to `ShareSheet` and leaves. */
export function ShareRoute() {
  const { shareIntake } = useServices();
  const router = useRouter();
  const firstRoute = usePeers().length > 0 ? '/' : '/welcome';

  useFocusEffect(
    useCallback(() => {
      const items = shareIntake.takeItems();
      if (items.length > 0) setPendingShare(items);
      router.dismissTo(firstRoute);
    }, [shareIntake, router, firstRoute]),
  );
  return null;
}
