import type { ScannerViewProps } from '@nearside/phone/src/platform/camera';
import { useEffect, type ComponentType } from 'react';
import { IoQrCode } from 'react-icons/io5';
import { useStore } from 'zustand';
import type { CameraStandIn } from '../stand-ins/phone/camera';

const FRAME_INTERVAL_MS = 100;

/** Like a real scanner, the view reports the code in front of it in every frame. */
export function createScannerView(camera: CameraStandIn): ComponentType<ScannerViewProps> {
  return function ScannerView({ onScan, onError }) {
    const { qrCode, isBroken } = useStore(camera.store);

    useEffect(() => {
      if (isBroken) onError();
    }, [isBroken, onError]);

    useEffect(() => {
      if (qrCode === null || isBroken) return;
      const timer = setInterval(() => onScan(qrCode), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [qrCode, isBroken, onScan]);

    return <div className="camera-picture">{qrCode !== null && <IoQrCode aria-hidden />}</div>;
  };
}
