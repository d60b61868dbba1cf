// Routes for the day limits of the stages.
import { stageDayLimitsSchema } from '@cellhaul/domain';
import { getStageDayLimits } from './queries.js';
import { setStageDayLimits } from './service.js';

export const stageDayLimitRoutes = [
  {
    method: 'get',
    path: '/stage-day-limits',
    summary: 'Get the number of days after which a unit in each stage is overdue',
    handler: getStageDayLimits,
  },
  {
    method: 'put',
    path: '/stage-day-limits',
    summary: 'Set the day limits of the stages that are sent; null removes a limit',
    permission: 'editTemplates',
    body: stageDayLimitsSchema,
    handler: setStageDayLimits,
  },
];
