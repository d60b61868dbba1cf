// Tests the camera adapter against expo-camera's JavaScript, with its native module mocked.
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import CameraManager from 'expo-camera/build/ExpoCameraManager';
import { AppState } from 'react-native';
import { camera } from '../../adapters/camera.js';

jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { ScannerView, usePermission } = camera;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const DENIED_PERMANENTLY = { status: 'denied', granted: false, canAskAgain: false };

async function renderPermissionHook(permission) {
  CameraManager.getCameraPermissionsAsync.mockResolvedValue(permission);
  const { result } = renderHook(usePermission);
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return result;
}

describe('usePermission', () => {
  test.each([
    [GRANTED, 'granted'],
    [UNDETERMINED, 'undetermined'],
    [DENIED_ONCE, 'undetermined'],
    [DENIED_PERMANENTLY, 'denied'],
  ])('maps %j to %s', async (permission, expectedStatus) => {
    const result = await renderPermissionHook(permission);

    expect(result.current.status).toBe(expectedStatus);
  });

  test.each([
    [GRANTED, 'granted'],
    [DENIED_ONCE, 'denied'],
  ])('maps the request result %j to %s', async (permission, expectedStatus) => {
    const result = await renderPermissionHook(UNDETERMINED);
    CameraManager.requestCameraPermissionsAsync.mockResolvedValue(permission);

    await act(() => result.current.requestPermission());

    expect(result.current.status).toBe(expectedStatus);
  });

  test('reads the permission again when the app becomes active', async () => {
    const result = await renderPermissionHook(DENIED_PERMANENTLY);
    CameraManager.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
    const [, appStateListener] = AppState.addEventListener.mock.lastCall;

    await act(async () => appStateListener('active'));

    expect(result.current.status).toBe('granted');
  });
});

describe('ScannerView', () => {
  test('passes the barcode types and the torch state to CameraView', () => {
    render(<ScannerView isActive isTorchOn onScan={jest.fn()} />);

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ['qr', 'datamatrix', 'code128'] },
    });
  });

  test.each([
    [{ raw: 'URLTO:BX-0001', data: 'BX-0001' }, [['URLTO:BX-0001']]],
    [{ data: 'BX-0001' }, [['BX-0001']]],
    [{ raw: null, data: null }, []],
  ])('converts the barcode %j to the onScan calls %j', (barcode, expectedCalls) => {
    const onScan = jest.fn();
    render(<ScannerView isActive onScan={onScan} />);

    screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(barcode);

    expect(onScan.mock.calls).toEqual(expectedCalls);
  });

  test('does not mount CameraView when isActive is false', () => {
    render(<ScannerView isActive={false} onScan={jest.fn()} />);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });
});
