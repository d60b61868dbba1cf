// Queries and mutations for documents.
import { ApiError, MAX_FILE_SIZE_BYTES } from '@cellhaul/domain';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { createUnitAction } from '../services/queue/actions.js';
import { useFileQuery, useWrite } from './queries.js';

export const PDF_TYPE = 'application/pdf';

/** The query's data is the local file, with `base64` for a PDF. A queued upload is read from the phone. */
export function useDocumentFile({ id, fileUrl, fileName: name, contentType: mimeType }) {
  const { api, queue } = useServices();
  const { files } = useAdapters();

  async function getLocalFile() {
    const upload = queue.getActions().find((action) => action.id === id);
    if (!upload) return api.downloadFile({ url: fileUrl, name, mimeType });
    // The queue deletes its copy when the upload completes.
    return { uri: await files.copyToCache(files.getDocumentUri(upload.file.path), name), name, mimeType };
  }

  async function loadFile() {
    const file = await getLocalFile();
    return { file, base64: mimeType === PDF_TYPE ? await files.readBase64(file.uri) : null };
  }

  return useFileQuery({ key: ['document', id, mimeType], loadFile });
}

export function useDocumentMutations() {
  const sendWrite = useWrite();
  const { queue, photoCapture } = useServices();
  const { documentPicker } = useAdapters();

  /** `source` is 'file' or 'camera'. Resolves false when the user cancels. */
  async function uploadDocument(unit, { source, type, replacesDocumentId }) {
    const action = createUnitAction('uploadDocument', unit, { type, replacesDocumentId });
    if (source === 'camera') return (await photoCapture.capturePhotos(source, action)) > 0;

    const file = await documentPicker.pickFile({ kind: 'document' });
    if (!file) return false;
    assertFileSize(file);
    await queue.enqueueAction({ ...action, file });
    return true;
  }

  return {
    uploadDocument,
    verifyDocument: ({ id }) => sendWrite('post', `/documents/${id}/verify`),
    rejectDocument: ({ id }, reason) => sendWrite('post', `/documents/${id}/reject`, { reason }),
  };
}

/** Refuses on the phone what the server would refuse only after the whole upload. */
export function assertFileSize({ sizeBytes }) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new ApiError('FILE_TOO_LARGE');
}
