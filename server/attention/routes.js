// Routes for "Needs attention" and for the day limits of the stages.
import { ATTENTION_KINDS, createDateSchema, stageDayLimitsSchema, timeSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema } from '../database/pagination.js';
import { getStageDayLimits } from './queries.js';
import { listAttentionCounts, listAttentionItems, setStageDayLimits } from './service.js';

const sinceSortKeySchema = z.tuple([z.iso.datetime({ precision: 6 }).pipe(timeSchema), z.guid()]);
const todaySchema = createDateSchema('date').optional();

export const attentionRoutes = [
  {
    method: 'get',
    path: '/attention',
    summary: "Count, up to 100, each kind of work that the user can act on; today is the user's calendar date",
    query: z.object({ today: todaySchema }),
    handler: listAttentionCounts,
  },
  {
    method: 'get',
    path: '/attention/items',
    summary: 'List the work of one kind, longest waiting first',
    query: createPageSchema(sinceSortKeySchema).extend({
      kind: z.enum(ATTENTION_KINDS, `kind must be one of ${ATTENTION_KINDS.join(', ')}`),
      today: todaySchema,
    }),
    handler: listAttentionItems,
  },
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
