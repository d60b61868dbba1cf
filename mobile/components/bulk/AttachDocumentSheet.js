// Uploads one document for many units.
import { useState } from 'react';
import { useAdapters } from '../../contexts/AppContext.js';
import { assertFileSize } from '../../hooks/documents.js';
import { bulkActionText } from '../../locales/bulkActions.js';
import { queueText } from '../../locales/queue.js';
import { DocumentSourceSheet } from '../documents/DocumentSourceSheet.js';
import { ProgressBar } from '../ui/ProgressBar.js';

export function AttachDocumentSheet({ onSubmit, onClose }) {
  const { imagePicker, documentPicker } = useAdapters();
  const [progress, setProgress] = useState(null);

  async function uploadFile({ type, source }) {
    const file = await (source === 'camera' ? imagePicker.takePhoto() : documentPicker.pickFile({ kind: 'document' }));
    if (!file) return;
    assertFileSize(file);
    await onSubmit({ type, file, onProgress: setProgress }).finally(() => setProgress(null));
    onClose();
  }

  return (
    <DocumentSourceSheet title={bulkActionText.attachDocument} onSelect={uploadFile} onClose={onClose}>
      {progress !== null && <ProgressBar fraction={progress} label={queueText.uploading(progress)} />}
    </DocumentSourceSheet>
  );
}
