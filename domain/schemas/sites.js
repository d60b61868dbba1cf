// Input schemas for sites.
import { z } from 'zod';
import { createTextSchema, optionalCoordinateFields, requireCoordinatePair } from './fields.js';

export const siteFieldsSchema = z.object({
  name: createTextSchema('site name'),
  region: createTextSchema('region'),
  ...optionalCoordinateFields,
});

export const siteSchema = requireCoordinatePair(siteFieldsSchema);
export const siteChangesSchema = requireCoordinatePair(siteFieldsSchema.partial());
