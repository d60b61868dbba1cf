// Input schemas for defects.
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { clientIdSchema, createBooleanSchema, createIdSchema, createTextSchema, workTimeSchema } from './fields.js';

export const defectSchema = z.object({
  id: clientIdSchema,
  itemId: createIdSchema('checklist item').nullish(),
  description: createTextSchema('description', MAX_NOTE_LENGTH),
  isBlocking: createBooleanSchema('isBlocking'),
  at: workTimeSchema,
});

export const defectPhotoSchema = z.object({ id: clientIdSchema, at: workTimeSchema });

export const defectResolutionSchema = z.object({ note: createTextSchema('note', MAX_NOTE_LENGTH), at: workTimeSchema });
