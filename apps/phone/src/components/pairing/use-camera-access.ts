import type { Scheduler } from '@nearside/link';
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

/** A preview that mounts while Android's prompt is closing stays blank. */
const PROMPT_CLOSE_DELAY_MS = 500;

async function acquirePermission(camera: Camera, scheduler: Scheduler): Promise<PermissionStatus> {
  const status = await camera.getPermission();
  if (status !== 'denied') return status;
  const answer = await camera.requestPermission();
  await new Promise<void>((resolve) => scheduler.schedule(PROMPT_CLOSE_DELAY_MS, resolve));
  return answer;
}

/** Asks for the camera on mount, and checks again when the user returns from Android's settings. */
export function useCameraAccess(): CameraAccess {
  const { camera, lifecycle, scheduler } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    acquirePermission(camera, scheduler).then(setStatus, () => setStatus('failed'));
  }, [camera, scheduler]);

  useEffect(() => {
    // The prompt also pauses the activity, and its answer arrives through `acquirePermission`.
    if (status === 'checking') return;
    return lifecycle.onForegroundChange((isInForeground) => {
      if (isInForeground) camera.getPermission().then(setStatus, () => setStatus('failed'));
    });
  }, [camera, lifecycle, status]);

  const reportFailure = () => setStatus('failed');

  function request() {
    setStatus('checking');
    acquirePermission(camera, scheduler).then(setStatus, reportFailure);
  }

  return { status, request, reportFailure };
}
