// Routes for sites.
import { searchSchema, siteChangesSchema, siteSchema } from '@cellhaul/domain';
import { createPageSchema, nameSortKeySchema } from '../database/pagination.js';
import { listSites } from './queries.js';
import { createSite, getSite, updateSite } from './service.js';

export const siteRoutes = [
  {
    method: 'get',
    path: '/sites',
    summary: 'List sites by name, with their unit counts',
    query: createPageSchema(nameSortKeySchema).extend({ search: searchSchema }),
    handler: listSites,
  },
  {
    method: 'post',
    path: '/sites',
    summary: 'Create a site',
    permission: 'manageSites',
    body: siteSchema,
    status: 201,
    handler: createSite,
  },
  {
    method: 'get',
    path: '/sites/:siteId',
    summary: 'Get a site with its unit counts',
    handler: getSite,
  },
  {
    method: 'patch',
    path: '/sites/:siteId',
    summary: 'Edit a site',
    permission: 'manageSites',
    body: siteChangesSchema,
    handler: updateSite,
  },
];
