// Routes for a unit's handover, and for a site's readiness and handover package.
import { clientIdSchema, createTextSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema, nameSortKeySchema } from '../database/pagination.js';
import { inspectPdf } from '../files/inspection.js';
import { sendSitePackage } from '../packages/response.js';
import { getSitePackage } from '../packages/service.js';
import { listSiteReadiness } from './readiness.js';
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
  {
    method: 'get',
    path: '/sites/:siteId/readiness',
    summary: "List a site's units by serial, each ready for acceptance or with the reason that it is not",
    permission: 'generateHandovers',
    query: createPageSchema(nameSortKeySchema),
    handler: listSiteReadiness,
  },
  {
    method: 'get',
    path: '/sites/:siteId/package',
    summary: "Download a site's handovers, verified documents, photos and acceptances as one ZIP file",
    permission: 'generateHandovers',
    handler: getSitePackage,
    sendResult: sendSitePackage,
  },
];
