// Routes for defects. A unit's detail lists them.
import { defectResolutionSchema, defectSchema } from '@cellhaul/domain';
import { closeDefect, reopenDefect, reportDefect, resolveDefect } from './service.js';

export const defectRoutes = [
  {
    method: 'post',
    path: '/units/:unitId/defects',
    summary: 'Report a defect',
    body: defectSchema,
    status: 201,
    handler: reportDefect,
  },
  {
    method: 'post',
    path: '/defects/:defectId/resolve',
    summary: 'Resolve an open defect with a note',
    body: defectResolutionSchema,
    handler: resolveDefect,
  },
  {
    method: 'post',
    path: '/defects/:defectId/close',
    summary: 'Close a defect',
    permission: 'closeDefects',
    handler: closeDefect,
  },
  {
    method: 'post',
    path: '/defects/:defectId/reopen',
    summary: 'Reopen a resolved or closed defect',
    permission: 'closeDefects',
    handler: reopenDefect,
  },
];
