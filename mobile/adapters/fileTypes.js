// The MIME types that the document picker offers for each kind of file.

export const MIME_TYPES_BY_KIND = {
  document: ['application/pdf', 'image/jpeg', 'image/png'],
  spreadsheet: [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'text/csv',
    'text/plain',
    'text/tab-separated-values',
    // Android's own type for .csv, then the types that downloads and mail attachments keep from their sender.
    'text/comma-separated-values',
    'application/csv',
    'application/octet-stream',
    'application/vnd.ms-excel',
    'text/tsv',
    'text/x-csv',
  ],
};
