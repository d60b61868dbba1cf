// Routes for moving a unit between stages.
import { advanceSchema, revertSchema } from '@cellhaul/domain';
import { advanceUnit, revertUnit } from './service.js';

export const stageRoutes = [
  {
    method: 'post',
    path: '/units/:unitId/advance',
    summary: 'Advance a unit to its next stage',
    body: advanceSchema,
    handler: advanceUnit,
  },
  {
    method: 'post',
    path: '/units/:unitId/revert',
    summary: 'Step a unit back one stage',
    permission: 'revertUnits',
    body: revertSchema,
    handler: revertUnit,
  },
];
