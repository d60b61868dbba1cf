// Input schemas for document uploads.
import { z } from 'zod';
import { UPLOADABLE_DOCUMENT_TYPES } from '../documents.js';
import { clientIdSchema, createIdSchema, workTimeSchema } from './fields.js';

export const documentUploadSchema = z.object({
  id: clientIdSchema,
  type: z.enum(UPLOADABLE_DOCUMENT_TYPES, `The document type must be one of ${UPLOADABLE_DOCUMENT_TYPES.join(', ')}`),
  replacesDocumentId: createIdSchema('document').optional(),
  at: workTimeSchema,
});
