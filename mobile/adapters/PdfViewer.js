// Shows a PDF with PDF.js in a WebView, because Android's WebView has no PDF support of its own.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PdfPages from './pdf/PdfPages.js';

const CHUNK_LENGTH = 1024 * 1024;
// The page scrolls its own container, so the WebView must neither scroll nor add insets.
const WEB_VIEW_PROPS = { scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' };

/** `onError` receives an Error when `base64` is not a readable PDF. */
export function PdfViewer({ base64, backgroundColor, onError, style }) {
  // The version is the key that remounts PdfPages when `base64` changes.
  const [source, setSource] = useState({ base64, version: 0 });
  if (source.base64 !== base64) setSource({ base64, version: source.version + 1 });

  // Data props are serialized into the WebView on every render, so it reads the file through a function instead.
  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <PdfPages
        key={source.version}
        chunkCount={Math.ceil(base64.length / CHUNK_LENGTH)}
        readChunk={async (index) => base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)}
        onError={async (message) => {
          onError?.(new Error(message));
        }}
        dom={WEB_VIEW_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
