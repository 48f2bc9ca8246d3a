import { useRouter } from 'expo-router';
import { usePeers } from './use-computers';

/** Returns to the previous screen, or to the first one when a deep link opened this screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  const firstRoute = usePeers().length > 0 ? '/' : '/welcome';
  return () => (router.canGoBack() ? router.back() : router.replace(firstRoute));
}
