// Routes for units.
import {
  assignmentSchema,
  createTextSchema,
  MAX_SCAN_PAYLOAD_LENGTH,
  reasonSchema,
  unitChangesSchema,
  unitFiltersSchema,
  unitSchema,
} from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema, nameSortKeySchema } from '../database/pagination.js';
import { listUnits } from './listQueries.js';
import { archiveUnit, assignUnit, getUnitDetail, lookUpUnit, registerUnit, updateUnit } from './service.js';

export const unitRoutes = [
  {
    method: 'get',
    path: '/units',
    summary: 'List units by serial; search matches a substring of the serial, model, site position or site name',
    query: createPageSchema(nameSortKeySchema).extend(unitFiltersSchema.shape),
    handler: listUnits,
  },
  {
    method: 'post',
    path: '/units',
    summary: 'Register a unit',
    permission: 'registerUnits',
    body: unitSchema,
    status: 201,
    handler: registerUnit,
  },
  {
    method: 'get',
    path: '/units/lookup',
    summary: 'Find the unit that a scanned payload or a serial names',
    query: z.object({ code: createTextSchema('code', MAX_SCAN_PAYLOAD_LENGTH) }),
    handler: lookUpUnit,
  },
  {
    method: 'get',
    path: '/units/:unitId',
    summary: 'Get a unit with its stage events, checklist entries, documents, defects and shipments',
    handler: getUnitDetail,
  },
  {
    method: 'patch',
    path: '/units/:unitId',
    summary: 'Edit a unit; operations coordinators may send only siteId and sitePosition',
    permission: 'setUnitSite',
    body: unitChangesSchema,
    handler: updateUnit,
  },
  {
    method: 'put',
    path: '/units/:unitId/assignment',
    summary: 'Assign an engineer to a unit, or remove the assignment',
    permission: 'assignEngineers',
    body: assignmentSchema,
    handler: assignUnit,
  },
  {
    method: 'post',
    path: '/units/:unitId/archive',
    summary: 'Archive a unit, which frees its serial and keeps its history',
    permission: 'archiveUnits',
    body: reasonSchema,
    handler: archiveUnit,
  },
];
