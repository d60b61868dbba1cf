// The camera permission and the barcode scanner.
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr', 'datamatrix', 'code128'] };

function getPermissionStatus(permission, hasRequested) {
  if (!permission) return 'loading';
  if (permission.granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, although it would show the prompt again.
  return permission.canAskAgain && !hasRequested ? 'undetermined' : 'denied';
}

function usePermission() {
  const [permission, requestCameraPermission, refreshPermission] = useCameraPermissions();
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    // The user may have changed the permission in Settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  const requestPermission = useCallback(async () => {
    await requestCameraPermission();
    setHasRequested(true);
  }, [requestCameraPermission]);

  return { status: getPermissionStatus(permission, hasRequested), requestPermission };
}

/** Calls `onScan` for every frame that contains a code. Unmounting CameraView releases the camera on both platforms. */
function ScannerView({ isActive, isTorchOn, onScan, style }) {
  function handleBarcode({ raw, data }) {
    // On Android `data` is a display value and `raw` is the payload. iOS sets only `data`.
    const payload = raw ?? data;
    if (payload) onScan(payload);
  }

  return (
    <View style={[styles.container, style]}>
      {isActive && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
        />
      )}
    </View>
  );
}

export const camera = { usePermission, ScannerView };

const styles = StyleSheet.create({
  container: { backgroundColor: 'black' },
});
