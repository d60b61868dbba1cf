// Input schemas for shipments, checkpoints, positions and receipts.
import { z } from 'zod';
import { MAX_SCAN_PAYLOAD_LENGTH } from '../limits.js';
import { SHIPMENT_STATUSES } from '../shipments.js';
import {
  clientIdSchema,
  createDateSchema,
  createIdSchema,
  createTextSchema,
  createUnitListSchema,
  latitudeSchema,
  longitudeSchema,
  optionalCoordinateFields,
  optionalNoteSchema,
  requireCoordinatePair,
  timeSchema,
  unitIdsSchema,
  workTimeSchema,
} from './fields.js';

const MAX_REFERENCE_LENGTH = 80;

export const shipmentStatusSchema = z.enum(
  SHIPMENT_STATUSES,
  `The status must be one of ${SHIPMENT_STATUSES.join(', ')}`,
);

export const shipmentFieldsSchema = z.object({
  reference: createTextSchema('reference', MAX_REFERENCE_LENGTH),
  origin: createTextSchema('origin'),
  destination: createTextSchema('destination'),
  destinationSiteId: createIdSchema('site').nullish(),
  eta: createDateSchema('expected arrival').nullish(),
});

export const shipmentSchema = shipmentFieldsSchema.extend({ unitIds: unitIdsSchema.default([]) });
export const shipmentChangesSchema = shipmentFieldsSchema.extend({ unitIds: unitIdsSchema }).partial();
export const shipmentUnitsSchema = z.object({ unitIds: unitIdsSchema.min(1, 'Choose at least one unit') });
export const statusChangeSchema = z.object({ status: shipmentStatusSchema });

export const checkpointSchema = requireCoordinatePair(
  z.object({
    id: clientIdSchema,
    location: createTextSchema('location'),
    at: timeSchema,
    ...optionalCoordinateFields,
    note: optionalNoteSchema,
    status: shipmentStatusSchema.nullish(),
  }),
);

export const positionSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  capturedAt: timeSchema,
});

export const receiptSchema = z.object({
  id: clientIdSchema,
  receivedUnitIds: unitIdsSchema,
  unexpectedCodes: createUnitListSchema(createTextSchema('scanned code', MAX_SCAN_PAYLOAD_LENGTH)).default([]),
  at: workTimeSchema,
});
