// Input schemas for units and their stage changes.
import { z } from 'zod';
import { isUnitLabel } from '../labels/index.js';
import { MAX_CODE_LENGTH, MAX_NOTE_LENGTH, SERIAL_PATTERN } from '../limits.js';
import {
  createBooleanSchema,
  createDateSchema,
  createIdSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  optionalNoteSchema,
  searchSchema,
  stageSchema,
  workTimeSchema,
} from './fields.js';

export const CHEMISTRIES = ['LFP', 'NMC', 'NCA', 'LTO', 'Sodium-ion', 'Flow', 'Other'];

const MAX_SHORT_TEXT_LENGTH = 60;
const LARGEST_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** A calendar date is in the future only if it has not begun in any time zone. */
function isFutureDate(date) {
  return date > new Date(Date.now() + LARGEST_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

const serialSchema = z
  .string('Enter the serial number')
  .trim()
  .min(1, { error: 'Enter the serial number', abort: true })
  .regex(SERIAL_PATTERN, 'A serial number has 4 to 40 letters, digits and dashes');

export const unitSchema = z.object({
  serial: serialSchema,
  qrCode: createOptionalTextSchema('label code', MAX_CODE_LENGTH).refine(
    (code) => !code || isUnitLabel(code),
    "This label doesn't identify a single unit",
  ),
  model: createTextSchema('model'),
  capacityKwh: createNumberSchema('capacity in kWh', 1, 100_000),
  powerKw: createNumberSchema('power in kW', 1, 50_000),
  chemistry: createTextSchema('chemistry', MAX_SHORT_TEXT_LENGTH),
  manufactureDate: createDateSchema('manufacture date').refine(
    (date) => !isFutureDate(date),
    "The manufacture date can't be in the future",
  ),
  siteId: createIdSchema('site').nullish(),
  sitePosition: createOptionalTextSchema('position on site', MAX_SHORT_TEXT_LENGTH),
});

export const unitChangesSchema = unitSchema.partial();

export const unitFiltersSchema = z.object({
  search: searchSchema,
  stage: stageSchema.optional(),
  siteId: createIdSchema('site').optional(),
  assignedEngineerId: createIdSchema('engineer').optional(),
  archived: z.stringbool('archived must be true or false').optional(),
});

export const advanceSchema = z.object({
  fromStage: stageSchema,
  revertCount: z.int('revertCount must be a whole number').min(0, "revertCount can't be negative").optional(),
  at: workTimeSchema,
  note: optionalNoteSchema,
});

export const revertSchema = z.object({
  fromStage: stageSchema,
  note: createTextSchema('reason', MAX_NOTE_LENGTH),
  resetChecklist: createBooleanSchema('resetChecklist').default(false),
});

export const assignmentSchema = z.object({ engineerId: createIdSchema('engineer').nullable() });
