import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/use-runtime';
import type { Camera } from '../../platform/camera';
import type { PermissionStatus } from '../../platform/permissions';

export type CameraStatus = PermissionStatus | 'checking' | 'failed';

export interface CameraAccess {
  status: CameraStatus;
  /** Shows Android's prompt if there is one, and clears `failed`. */
  request(): void;
  reportFailure(): void;
}

async function acquirePermission(camera: Camera): Promise<PermissionStatus> {
  const status = await camera.getPermission();
  return status === 'denied' ? camera.requestPermission() : status;
}

/** Asks for the camera on mount, and checks again when the user returns from Android's settings. */
export function useCameraAccess(): CameraAccess {
  const { camera, lifecycle } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    const setFailed = () => setStatus('failed');
    acquirePermission(camera).then(setStatus, setFailed);
    return lifecycle.onForegroundChange((isInForeground) => {
      if (isInForeground) camera.getPermission().then(setStatus, setFailed);
    });
  }, [camera, lifecycle]);

  const reportFailure = () => setStatus('failed');
  return {
    status,
    request: () => void acquirePermission(camera).then(setStatus, reportFailure),
    reportFailure,
  };
}
