import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { Camera, ScannerViewProps } from '../camera';
import { createRuntimeGate, requireHardware } from './permission-gates';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export function createCamera(): Camera {
  const gate = requireHardware('camera', createRuntimeGate(['CAMERA']));
  return {
    getPermission: () => gate.getStatus(),
    async requestPermission() {
      await gate.request();
      return gate.getStatus();
    },
    ScannerView,
  };
}
