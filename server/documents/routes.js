// Routes for documents.
import { documentUploadSchema, reasonSchema } from '@cellhaul/domain';
import { createPageSchema, sequenceSortKeySchema } from '../database/pagination.js';
import { inspectDocument } from '../files/inspection.js';
import { sendStoredFile } from '../files/response.js';
import { getDocument, listDocuments, rejectDocument, uploadDocument, verifyDocument } from './service.js';

export const documentRoutes = [
  {
    method: 'get',
    path: '/units/:unitId/documents',
    summary: "List a unit's documents, newest first",
    query: createPageSchema(sequenceSortKeySchema),
    handler: listDocuments,
  },
  {
    method: 'post',
    path: '/units/:unitId/documents',
    summary: 'Upload a PDF, JPEG or PNG document, or a replacement for a rejected one',
    body: documentUploadSchema,
    inspectFile: inspectDocument,
    status: 201,
    handler: uploadDocument,
  },
  {
    method: 'get',
    path: '/documents/:documentId/file',
    summary: "Download a document's file",
    handler: getDocument,
    sendResult: sendStoredFile,
  },
  {
    method: 'post',
    path: '/documents/:documentId/verify',
    summary: 'Verify a pending document',
    permission: 'reviewDocuments',
    handler: verifyDocument,
  },
  {
    method: 'post',
    path: '/documents/:documentId/reject',
    summary: 'Reject a pending or verified document',
    permission: 'reviewDocuments',
    body: reasonSchema,
    handler: rejectDocument,
  },
];
