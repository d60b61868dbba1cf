// Input schemas for checklist entries, photos and template items.
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits.js';
import {
  clientIdSchema,
  createBooleanSchema,
  createIdSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  optionalNoteSchema,
  stageSchema,
  timeSchema,
  workTimeSchema,
} from './fields.js';

const MAX_READING = 1e12;
const MAX_ITEM_TEXT_LENGTH = 500;
const MAX_UNIT_SYMBOL_LENGTH = 20;

const entryKeyFields = {
  unitId: createIdSchema('unit'),
  itemId: createIdSchema('checklist item'),
  // The `updatedAt` of the item as the user saw it.
  itemUpdatedAt: timeSchema.optional(),
};
const unitSymbolSchema = createTextSchema('unit of measurement', MAX_UNIT_SYMBOL_LENGTH);

export const readingSchema = createNumberSchema('reading', -MAX_READING, MAX_READING);

export const entryUpdateSchema = z.object({
  ...entryKeyFields,
  done: createBooleanSchema('done').optional(),
  note: optionalNoteSchema,
  notApplicableReason: createOptionalTextSchema('reason', MAX_NOTE_LENGTH),
  measuredValue: readingSchema.nullish(),
  unitSymbol: unitSymbolSchema.nullish(),
  readingId: clientIdSchema,
  at: workTimeSchema,
});

export const checklistPhotoSchema = z.object({ id: clientIdSchema, ...entryKeyFields, at: workTimeSchema });

export const measurementSchema = z
  .object(
    {
      unitSymbol: unitSymbolSchema,
      minimum: createNumberSchema('minimum', -MAX_READING, MAX_READING).nullish(),
      maximum: createNumberSchema('maximum', -MAX_READING, MAX_READING).nullish(),
    },
    'measurement must be an object',
  )
  .refine(({ minimum, maximum }) => (minimum ?? -Infinity) <= (maximum ?? Infinity), {
    path: ['maximum'],
    error: "The maximum can't be below the minimum",
  });

export const templateItemSchema = z.object({
  stage: stageSchema,
  text: createTextSchema('item text', MAX_ITEM_TEXT_LENGTH),
  photoRequired: createBooleanSchema('photoRequired').optional(),
  allowsNotApplicable: createBooleanSchema('allowsNotApplicable').optional(),
  measurement: measurementSchema.nullish(),
});

export const templateItemChangesSchema = templateItemSchema.omit({ stage: true }).partial();

export const templateOrderSchema = z.object({
  stage: stageSchema,
  itemIds: z.array(createIdSchema('checklist item'), 'itemIds must be a list'),
});
