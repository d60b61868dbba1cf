// Uploads a document from a file or the camera.
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useDocumentMutations } from '../../hooks/documents.js';
import { documentText } from '../../locales/documents.js';
import { DocumentSourceSheet } from './DocumentSourceSheet.js';

/** With `replacedDocument`, the upload is its replacement. */
export function UploadSheet({ unit, replacedDocument, onUploaded, onClose }) {
  const { uploadDocument } = useDocumentMutations();
  const { showSuccess } = useFeedback();

  async function queueUpload({ source, type }) {
    const isQueued = await uploadDocument(unit, { source, type, replacesDocumentId: replacedDocument?.id });
    if (!isQueued) return;
    showSuccess(documentText.queued);
    onClose();
    onUploaded?.();
  }

  const title = replacedDocument ? documentText.replace : documentText.upload;
  return (
    <DocumentSourceSheet title={title} initialType={replacedDocument?.type} onSelect={queueUpload} onClose={onClose} />
  );
}
