// The `camera` adapter: a dark viewfinder with a text field that simulates a scan.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** Set the localStorage key `preview:camera` to `denied` to preview the screens for a denied permission. */
export function getCameraPermission() {
  return localStorage.getItem('preview:camera') === 'denied' ? 'denied' : 'granted';
}

async function requestPermission() {}

function usePermission() {
  return { status: getCameraPermission(), requestPermission };
}

function ScannerView({ isActive, isTorchOn, onScan, style }) {
  const [payload, setPayload] = useState('');

  function submitPayload() {
    if (payload) onScan(payload);
    setPayload('');
  }

  return (
    <View style={[styles.viewfinder, isTorchOn && styles.viewfinderWithTorch, style]}>
      {isActive && (
        <TextInput
          aria-label="Simulate a scan"
          placeholder="Simulate a scan"
          placeholderTextColor="#B4C0C1"
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          value={payload}
          onChangeText={setPayload}
          onSubmitEditing={submitPayload}
          style={styles.input}
        />
      )}
    </View>
  );
}

export const camera = { usePermission, ScannerView };

const styles = StyleSheet.create({
  viewfinder: { backgroundImage: 'radial-gradient(circle at 50% 42%, #2E3A3C, #07090A 80%)' },
  viewfinderWithTorch: { backgroundImage: 'radial-gradient(circle at 50% 42%, #66716E, #101415 80%)' },
  input: {
    position: 'absolute',
    top: '52%',
    alignSelf: 'center',
    width: 168,
    height: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
    color: '#FFFFFF',
    fontSize: 13,
    textAlign: 'center',
  },
});
