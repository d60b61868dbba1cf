// Field schemas from which the request and form schemas are built. Their messages are shown to users.
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_UNITS_PER_REQUEST } from '../limits.js';
import { STAGES } from '../stages.js';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const EARLIEST_DATE = '1970-01-01';
const TYPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function createStringSchema(noun, maxLength) {
  return z
    .string({ error: ({ input }) => (input == null ? `Enter the ${noun}` : `The ${noun} must be text`) })
    .trim()
    .max(maxLength, { error: `The ${noun} can have at most ${maxLength} characters`, abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `The ${noun} contains a character that can't be stored`);
}

/** `noun` names the field in messages, as in "Enter the model". */
export function createTextSchema(noun, maxLength = MAX_NAME_LENGTH) {
  return createStringSchema(noun, maxLength).min(1, `Enter the ${noun}`);
}

/** Blank text parses to null, which clears the field; an absent field stays undefined. */
export function createOptionalTextSchema(noun, maxLength = MAX_NAME_LENGTH) {
  return createStringSchema(noun, maxLength)
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}

export function createNumberSchema(noun, minimum, maximum) {
  const rangeMessage = `The ${noun} must be between ${minimum.toLocaleString('en')} and ${maximum.toLocaleString('en')}`;
  return z
    .number({ error: ({ input }) => (input == null ? `Enter the ${noun}` : `The ${noun} must be a number`) })
    .min(minimum, rangeMessage)
    .max(maximum, rangeMessage);
}

/** Wraps `numberSchema` for a text field. A decimal comma is accepted, and blank text is null. */
export function createTypedNumberSchema(numberSchema) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || TYPED_NUMBER.test(text), 'Enter a number, such as 12 or 0.8')
    .refine((text) => !AMBIGUOUS_COMMA.test(text), {
      error: ({ input }) => `Type ${input.replace(',', '')} for a whole number, or ${input}0 for a decimal`,
    })
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(numberSchema);
}

export function createIdSchema(noun) {
  return z
    .guid({ error: ({ input }) => (input == null ? `Choose the ${noun}` : `The ${noun} id must be a UUID`) })
    .toLowerCase();
}

export function createDateSchema(noun) {
  return z.iso
    .date({
      error: ({ input }) => (input ? `The ${noun} must be a real date, as YYYY-MM-DD` : `Choose the ${noun}`),
      abort: true,
    })
    .refine((date) => date >= EARLIEST_DATE, `The ${noun} can't be before 1970`);
}

/** Parses to UTC with milliseconds, so that two times compare as strings. A future time becomes the current time. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: 'The time must be in ISO 8601, such as 2026-03-01T08:30:00Z', abort: true })
  .refine((time) => Date.parse(time) >= Date.parse(EARLIEST_DATE), "The time can't be before 1970")
  .transform((time) => new Date(Math.min(Date.parse(time), Date.now())).toISOString());

/** When the person did the work. Defaults to the current time. */
export const workTimeSchema = timeSchema.nullish().transform((time) => time ?? new Date().toISOString());

export const stageSchema = z.enum(STAGES, `The stage must be one of ${STAGES.join(', ')}`);
export const optionalNoteSchema = createOptionalTextSchema('note', MAX_NOTE_LENGTH);
export const reasonSchema = z.object({ reason: createTextSchema('reason', MAX_NOTE_LENGTH) });
export const searchSchema = createOptionalTextSchema('search text');
export const latitudeSchema = createNumberSchema('latitude', -90, 90);
export const longitudeSchema = createNumberSchema('longitude', -180, 180);

/** The id that the app gives to a record that it queues, so that it recognises the stored record. */
export const clientIdSchema = createIdSchema('record').optional();

export function createBooleanSchema(fieldName) {
  return z.boolean(`${fieldName} must be true or false`);
}

export function createUnitListSchema(itemSchema) {
  return z
    .array(itemSchema, 'Choose the units')
    .max(MAX_UNITS_PER_REQUEST, `Choose at most ${MAX_UNITS_PER_REQUEST} units at a time`);
}

export const unitIdsSchema = createUnitListSchema(createIdSchema('unit')).overwrite((ids) => [...new Set(ids)]);

export const optionalCoordinateFields = { latitude: latitudeSchema.nullish(), longitude: longitudeSchema.nullish() };

/** Adds to `objectSchema` the rule that latitude and longitude are set, cleared or omitted together. */
export function requireCoordinatePair(objectSchema) {
  return objectSchema.refine(({ latitude, longitude }) => typeof latitude === typeof longitude, {
    path: ['longitude'],
    error: 'Enter both the latitude and the longitude, or neither',
  });
}
