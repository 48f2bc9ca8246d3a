import type { Camera } from '@nearside/phone/src/platform/camera';
import { createStore } from 'zustand/vanilla';
import type { PermissionsStandIn } from './permissions';

export type CameraStandIn = ReturnType<typeof createCameraStandIn>;

/** The camera without its view, which the preview draws from `store`. */
export function createCameraStandIn(permissions: PermissionsStandIn) {
  const store = createStore(() => ({ qrCode: null as string | null, isBroken: false }));
  const getPermission = async () => permissions.store.getState().camera;

  const camera: Omit<Camera, 'ScannerView'> = {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'denied') await permissions.request('camera');
      return getPermission();
    },
  };

  return {
    ...camera,
    store,
    /** Holds a QR code with the text `qrCode` in front of the camera; null takes it away. */
    pointAt: (qrCode: string | null) => store.setState({ qrCode }),
    setBroken: (isBroken: boolean) => store.setState({ isBroken }),
  };
}
