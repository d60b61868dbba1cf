// Routes for checklist templates.
import { stageSchema, templateItemChangesSchema, templateItemSchema, templateOrderSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { createPageSchema, stageSortKeySchema } from '../database/pagination.js';
import { listTemplateItems } from './queries.js';
import { addTemplateItem, reorderTemplateItems, retireTemplateItem, updateTemplateItem } from './service.js';

export const templateRoutes = [
  {
    method: 'get',
    path: '/checklist-template-items',
    summary: 'List checklist template items, in stage and item order',
    query: createPageSchema(stageSortKeySchema).extend({
      stage: stageSchema.optional(),
      includeRetired: z.stringbool('includeRetired must be true or false').optional(),
    }),
    handler: listTemplateItems,
  },
  {
    method: 'post',
    path: '/checklist-template-items',
    summary: "Add an item to the end of a stage's checklist",
    permission: 'editTemplates',
    body: templateItemSchema,
    status: 201,
    handler: addTemplateItem,
  },
  {
    method: 'put',
    path: '/checklist-template-items/order',
    summary: "Reorder a stage's checklist",
    permission: 'editTemplates',
    body: templateOrderSchema,
    status: 204,
    handler: reorderTemplateItems,
  },
  {
    method: 'patch',
    path: '/checklist-template-items/:itemId',
    summary: 'Edit a checklist template item; completed entries keep its earlier text and limits',
    permission: 'editTemplates',
    body: templateItemChangesSchema,
    handler: updateTemplateItem,
  },
  {
    method: 'post',
    path: '/checklist-template-items/:itemId/retire',
    summary: 'Retire a checklist template item; its entries are kept',
    permission: 'editTemplates',
    handler: retireTemplateItem,
  },
];
