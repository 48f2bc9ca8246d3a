import { useEffect } from 'react';
import { useQuery } from '../../api';
import { useRoute, type PhoneProps } from '../../app';
import { getViewer } from '../screen/viewer';
import { ViewerWindow } from '../screen/ViewerWindow';
import { SHOW_APP_MESSAGE } from './open-app-window';
import { getAppListOptions } from './queries';

export function AppWindow({ pairingId }: PhoneProps) {
  const packageName = useRoute((route) => route.params.package ?? '');
  const { data } = useQuery(getAppListOptions(pairingId));
  const label = data?.apps.find((app) => app.packageName === packageName)?.label;

  useEffect(() => {
    if (label) document.title = label;
  }, [label]);

  useEffect(() => {
    const viewer = getViewer(pairingId, packageName);
    function handleMessage({ origin, data: message }: MessageEvent) {
      if (origin !== location.origin || message !== SHOW_APP_MESSAGE) return;
      if (viewer.store.getState().status === 'active') viewer.launchApp();
      else viewer.start();
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [pairingId, packageName]);

  return <ViewerWindow pairingId={pairingId} packageName={packageName} />;
}
