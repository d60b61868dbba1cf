// Routes for reading the audit trail.
import { createPageSchema, sequenceSortKeySchema } from '../database/pagination.js';
import { getUnitAuditTrail, getUserAuditTrail } from './service.js';

export const auditRoutes = [
  {
    method: 'get',
    path: '/units/:unitId/audit-records',
    summary: "List the changes to a unit's record, newest first",
    permission: 'readAuditTrail',
    query: createPageSchema(sequenceSortKeySchema),
    handler: getUnitAuditTrail,
  },
  {
    method: 'get',
    path: '/users/:userId/audit-records',
    summary: "List the changes to a user's account, newest first",
    permission: 'readAuditTrail',
    query: createPageSchema(sequenceSortKeySchema),
    handler: getUserAuditTrail,
  },
];
