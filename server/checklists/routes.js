// Routes for checklist entries.
import { entryUpdateSchema, stageSchema } from '@cellhaul/domain';
import { createPageSchema, stageSortKeySchema } from '../database/pagination.js';
import { listEntries, updateEntry } from './service.js';

export const checklistRoutes = [
  {
    method: 'get',
    path: '/units/:unitId/checklist-entries',
    summary: "List a unit's checklist entries, in stage and item order",
    query: createPageSchema(stageSortKeySchema).extend({ stage: stageSchema.optional() }),
    handler: listEntries,
  },
  {
    method: 'put',
    path: '/checklist-entries',
    summary: 'Change the fields that are sent of one checklist entry; a measuredValue adds a reading',
    body: entryUpdateSchema,
    handler: updateEntry,
  },
];
