import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { NearsidePermissions } from '../../modules/nearside-permissions';
import { createCamera } from '../../src/platform/android/camera';

jest.mock('expo-camera', () => ({ CameraView: () => null }));
jest.mock('../../modules/nearside-permissions', () => ({
  NearsidePermissions: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

function renderScanner() {
  const props = { onScan: jest.fn(), onError: jest.fn() };
  const { ScannerView } = createCamera();
  render(<ScannerView {...props} />);
  return { ...props, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test('requesting the permission returns the status after the prompt', async () => {
  jest.mocked(NearsidePermissions.hasSystemFeature).mockReturnValue(true);
  jest
    .mocked(NearsidePermissions.getRuntimeStatuses)
    .mockResolvedValueOnce(['denied'])
    .mockResolvedValue(['granted']);

  expect(await createCamera().requestPermission()).toBe('granted');
});

test('a scanned code is reported as its text', () => {
  const { cameraView, onScan } = renderScanner();

  fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data: '{"v":1}' });

  expect(onScan).toHaveBeenCalledWith('{"v":1}');
});

test('a camera that fails to start is reported', () => {
  const { cameraView, onError } = renderScanner();

  fireEvent(cameraView, 'mountError', { message: 'camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
