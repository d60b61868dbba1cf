// Routes for site acceptances.
import { acceptanceSchema } from '@cellhaul/domain';
import { createPageSchema, sequenceSortKeySchema } from '../database/pagination.js';
import { listAcceptances, signAcceptance } from './service.js';

export const acceptanceRoutes = [
  {
    method: 'get',
    path: '/sites/:siteId/acceptances',
    summary: "List a site's acceptances, newest first",
    permission: 'generateHandovers',
    query: createPageSchema(sequenceSortKeySchema),
    handler: listAcceptances,
  },
  {
    method: 'post',
    path: '/sites/:siteId/acceptances',
    summary: "Record the manager's and the client's signatures for current, final handovers of a site",
    permission: 'generateHandovers',
    body: acceptanceSchema,
    status: 201,
    handler: signAcceptance,
  },
];
