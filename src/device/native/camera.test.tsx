import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { TAG } from '../../../test/support/records';
import { nativeCamera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeCamera.requestPermission()).toBe(expected);
});

it('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<nativeCamera.QrScanner onScan={onScan} />);

  CameraView.mock.lastCall[0].onBarcodeScanned({ data: TAG.url });

  expect(onScan).toHaveBeenCalledWith(TAG.url);
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  render(<nativeCamera.QrScanner onError={onError} />);

  CameraView.mock.lastCall[0].onMountError({ message: 'camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
