// Routes for handovers.
import { clientIdSchema, createTextSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { inspectPdf } from '../files/inspection.js';
import { getHandover, storeHandover } from './service.js';

export const handoverRoutes = [
  {
    method: 'get',
    path: '/units/:unitId/handover',
    summary: "Get the HTML of a unit's handover, and the revision of the record that it prints",
    permission: 'generateHandovers',
    handler: getHandover,
  },
  {
    method: 'post',
    path: '/units/:unitId/handover',
    summary: "Store the PDF of a unit's handover, unless the record has changed since that revision",
    permission: 'generateHandovers',
    body: z.object({ id: clientIdSchema, revision: createTextSchema('revision') }),
    inspectFile: inspectPdf,
    status: 201,
    handler: storeHandover,
  },
];
