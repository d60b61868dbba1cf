// Imports and exports spreadsheets.
import { useState } from 'react';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { toCalendarDate } from '../utils/formatting.js';

// The server sends nothing while it imports the rows.
const IMPORT_IDLE_TIMEOUT_MS = 120_000;
const MIME_TYPES_BY_FORMAT = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A draft is `{ id, file, options, preview }`, where `preview` is the result of a dry run. */
export function useImport(kind) {
  const { api } = useServices();
  const { crypto } = useAdapters();
  const [uploadProgress, setUploadProgress] = useState(0);

  function sendFile(file, options, idempotencyKey) {
    const { columnMapping, defaultValues } = options;
    setUploadProgress(0);
    return api.uploadFile({
      url: `/imports/${kind}`,
      data: { ...options, columnMapping: JSON.stringify(columnMapping), defaultValues: JSON.stringify(defaultValues) },
      file,
      headers: { 'Idempotency-Key': idempotencyKey },
      idleTimeoutMs: IMPORT_IDLE_TIMEOUT_MS,
      onProgress: setUploadProgress,
    });
  }

  async function createDraft(file, options) {
    // With an empty key the server does not store the response, which can list 50,000 errors.
    const preview = await sendFile(file, { ...options, dryRun: true }, '');
    return { id: crypto.createUuid(), file, options, preview };
  }

  return { uploadProgress, createDraft, importDraft: ({ id, file, options }) => sendFile(file, options, id) };
}

/** Returns `exportUnits(filters, format)`, which ends in the share sheet. */
export function useUnitExporter() {
  const { api } = useServices();
  const { sharing } = useAdapters();
  return async function exportUnits(filters, format) {
    const name = `Cellhaul units ${toCalendarDate()}.${format}`;
    const request = { url: '/exports/units', params: { ...filters, format } };
    await sharing.shareFile(await api.downloadFile({ ...request, name, mimeType: MIME_TYPES_BY_FORMAT[format] }));
  };
}
