// Shows a document's PDF or image.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { documentText } from '../../locales/documents.js';
import { QueryFallback } from '../layout/QueryFallback.js';
import { ScrollContent } from '../layout/ScrollContent.js';
import { ZoomableImage } from '../photos/ZoomableImage.js';
import { EmptyState } from '../ui/EmptyState.js';

/** `fileQuery` is the result of `useDocumentFile`. */
export function DocumentPreview({ fileQuery }) {
  const { PdfViewer } = useAdapters();
  const backgroundColor = useTheme().tones.neutral.background;
  const [hasFailed, setHasFailed] = useState(false);

  if (!fileQuery.data || hasFailed) {
    return (
      <ScrollContent>
        {hasFailed ? (
          <EmptyState icon="document" {...documentText.previewFailed} />
        ) : (
          <QueryFallback query={fileQuery} />
        )}
      </ScrollContent>
    );
  }

  const { file, base64 } = fileQuery.data;
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {base64 === null ? (
        <ZoomableImage source={file.uri} label={file.name} />
      ) : (
        <PdfViewer
          base64={base64}
          backgroundColor={backgroundColor}
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
