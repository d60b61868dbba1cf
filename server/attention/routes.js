// Routes for "Needs attention".
import { ATTENTION_KINDS, createDateSchema, timeSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema } from '../database/pagination.js';
import { listAttentionCounts, listAttentionItems } from './service.js';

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
];
