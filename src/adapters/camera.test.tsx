import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderPreview() {
  const handlers = { onCode: jest.fn(), onError: jest.fn() };
  render(<camera.Preview isTorchOn={false} {...handlers} />);
  return { ...handlers, view: screen.UNSAFE_getByType(CameraView) };
}

function mockPermission(isGranted: boolean) {
  const response = { granted: isGranted } as PermissionResponse;
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockReset().mockResolvedValue(response);
}

it('prefers the exact text of a code to its display form', () => {
  const { view, onCode } = renderPreview();
  fireEvent(view, 'barcodeScanned', { data: '0412', raw: 'TEL:0412' });
  expect(onCode).toHaveBeenCalledWith('TEL:0412');
});

it('reports the data of a code that has no raw text', () => {
  const { view, onCode } = renderPreview();
  fireEvent(view, 'barcodeScanned', { data: 'SPK0412' });
  expect(onCode).toHaveBeenCalledWith('SPK0412');
});

it('reports a camera that fails to start', () => {
  const { view, onError } = renderPreview();
  fireEvent(view, 'mountError', { message: 'Camera in use' });
  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

it('does not prompt for a permission that it has', async () => {
  mockPermission(true);
  expect(await camera.requestPermission()).toBe('granted');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused prompt', async () => {
  mockPermission(false);
  expect(await camera.requestPermission()).toBe('denied');
});
