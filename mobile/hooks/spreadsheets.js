// Imports and exports spreadsheets.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { toCalendarDate } from '../utils/formatting.js';
import { FILE_QUERY_OPTIONS } from './queries.js';

// The server sends nothing while it imports the rows.
const IMPORT_IDLE_TIMEOUT_MS = 120_000;
const MIME_TYPES_BY_FORMAT = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `previewQuery` is a dry run of `file` with `options`. `uploadProgress` is null while no request is under way. */
export function useImport({ kind, file, options }) {
  const { api } = useServices();
  const [uploadProgress, setUploadProgress] = useState(null);

  async function sendFile(dryRun) {
    const { columnMapping, defaultValues } = options;
    const data = {
      ...options,
      dryRun,
      columnMapping: JSON.stringify(columnMapping),
      defaultValues: JSON.stringify(defaultValues),
    };
    setUploadProgress(0);
    try {
      const request = { url: `/imports/${kind}`, data, file, idleTimeoutMs: IMPORT_IDLE_TIMEOUT_MS };
      // A progress event can arrive after the response.
      return await api.uploadFile({
        ...request,
        onProgress: (fraction) => setUploadProgress((current) => (current === null ? null : fraction)),
      });
    } finally {
      setUploadProgress(null);
    }
  }

  const { data, error, refetch, isFetching } = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['file', 'import', file.uri, options],
    queryFn: () => sendFile(true),
    placeholderData: keepPreviousData,
  });
  return {
    previewQuery: { data, error, isFetching, reload: refetch },
    uploadProgress,
    importRows: () => sendFile(false),
  };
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
