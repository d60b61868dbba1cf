// The browser's own PDF viewer, in place of the app's WebView.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const VIEWER_PARAMETERS = '#toolbar=0&view=FitH';

export function PdfViewer({ base64, backgroundColor, style }) {
  const frameRef = useRef(null);

  useEffect(() => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const url = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    frameRef.current.src = url + VIEWER_PARAMETERS;
    return () => URL.revokeObjectURL(url);
  }, [base64]);

  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <iframe ref={frameRef} title="PDF" style={{ flex: 1, border: 0 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
