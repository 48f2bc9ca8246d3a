import type { ComponentType } from 'react';
import type { PermissionStatus } from './permissions';

export interface ScannerViewProps {
  /** Called for each camera frame that shows a QR code. */
  onScan(text: string): void;
  /** The camera could not start. */
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
