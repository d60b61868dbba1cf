// The `camera` adapter, with a permission status and scan results that a test sets.
import { act } from '@testing-library/react-native';
import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';

export function createFakeCamera() {
  const permissionStore = createStore(() => ({ status: 'granted' }));
  const activeScanners = new Set();

  const getCameraPermission = () => permissionStore.getState().status;

  /** Simulates a user who accepts the system prompt. A denied permission shows no prompt. */
  async function requestPermission() {
    if (getCameraPermission() === 'undetermined') permissionStore.setState({ status: 'granted' });
  }

  function usePermission() {
    const status = useSyncExternalStore(permissionStore.subscribe, getCameraPermission);
    return { status, requestPermission };
  }

  function ScannerView({ isActive, isTorchOn, onScan, style }) {
    useEffect(() => {
      if (!isActive) return undefined;
      const scanner = { isTorchOn, onScan };
      activeScanners.add(scanner);
      return () => activeScanners.delete(scanner);
    }, [isActive, isTorchOn, onScan]);
    return <View testID="scanner" style={style} />;
  }

  const controls = {
    getCameraPermission,
    setCameraPermission(status) {
      act(() => permissionStore.setState({ status }));
    },
    /** Reports `payload` to each active scanner. An inactive scanner has released the camera and receives nothing. */
    scanCode(payload) {
      act(() => [...activeScanners].forEach((scanner) => scanner.onScan(payload)));
    },
    isScannerActive: () => activeScanners.size > 0,
    isTorchOn: () => [...activeScanners].some((scanner) => scanner.isTorchOn),
  };

  return { camera: { usePermission, ScannerView }, controls };
}
