// Input schemas for a site acceptance, and the format of its signatures.
import { z } from 'zod';
import { clientIdSchema, createIdSchema, createTextSchema, createUnitListSchema } from './fields.js';

export const MAX_SIGNATURE_POINT_COUNT = 5000;

const MAX_PAD_EDGE = 10_000;
// As a share of the pad's width. A tap is not a signature.
const MIN_SIGNATURE_LENGTH_RATIO = 0.05;
const MISSING_MESSAGE = 'Sign in the box';
const MALFORMED_MESSAGE = "The signature couldn't be read. Clear it and sign again.";
const CHECKSUM_MESSAGE = "Each unit needs its handover's SHA-256 checksum";

function getStrokeLength(points) {
  return points
    .slice(1)
    .reduce((sum, [x, y], index) => sum + Math.hypot(x - points[index][0], y - points[index][1]), 0);
}

function hasMinimumLength({ width, strokes }) {
  return strokes.reduce((sum, points) => sum + getStrokeLength(points), 0) >= width * MIN_SIGNATURE_LENGTH_RATIO;
}

function isInsidePad({ width, height, strokes }) {
  return strokes.flat().every(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height);
}

const numberSchema = z.number(MALFORMED_MESSAGE);
const padEdgeSchema = numberSchema.min(1, MALFORMED_MESSAGE).max(MAX_PAD_EDGE, MALFORMED_MESSAGE);
const pointSchema = z.tuple([numberSchema, numberSchema], MALFORMED_MESSAGE);
const strokesSchema = z.array(z.array(pointSchema, MALFORMED_MESSAGE).min(1, MALFORMED_MESSAGE), MALFORMED_MESSAGE);

/** Each stroke is a list of `[x, y]` points, measured from the top left corner of a `width` by `height` pad. */
export const signatureSchema = z
  .object({ width: padEdgeSchema, height: padEdgeSchema, strokes: strokesSchema }, MISSING_MESSAGE)
  .refine(isInsidePad, MALFORMED_MESSAGE)
  .refine(hasMinimumLength, MISSING_MESSAGE)
  .refine(
    ({ strokes }) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
    'The signature is too long. Clear it and sign again.',
  );

/** Returns the `d` attribute of an SVG path. With round line caps, a stroke of one point draws a dot. */
export function getSignaturePath({ strokes }) {
  return strokes.map((points) => `M${points[0]} L${points.join(' ')}`).join(' ');
}

const acceptedHandoverSchema = z.object(
  { unitId: createIdSchema('unit'), sha256: z.string(CHECKSUM_MESSAGE).regex(/^[0-9a-f]{64}$/, CHECKSUM_MESSAGE) },
  CHECKSUM_MESSAGE,
);

export const acceptanceSchema = z.object({
  id: clientIdSchema,
  managerName: createTextSchema("manager's name"),
  managerSignature: signatureSchema,
  clientName: createTextSchema("client representative's name"),
  clientOrganisation: createTextSchema("client's organisation"),
  clientSignature: signatureSchema,
  handovers: createUnitListSchema(acceptedHandoverSchema)
    .min(1, 'Choose at least one unit')
    .refine((items) => new Set(items.map(({ unitId }) => unitId)).size === items.length, 'List each unit only once'),
});
