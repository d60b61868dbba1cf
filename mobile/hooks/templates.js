// Queries and mutations for checklist templates.
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { fetchAllPages, toScreenQuery, useWrite } from './queries.js';

const TEMPLATE_URL = '/checklist-template-items';
const STALE_TIME_MS = 5 * 60_000;

/** Every stage's items, retired ones included, because old entries refer to them. */
export function useTemplateItems() {
  const { api } = useServices();
  const queryFn = () => fetchAllPages(api, TEMPLATE_URL, { includeRetired: true });
  return toScreenQuery(useQuery({ queryKey: queryKeys.templateItems, queryFn, staleTime: STALE_TIME_MS }));
}

export function useTemplateMutations() {
  const sendWrite = useWrite();
  const change = { resources: queryKeys.templateItems };
  return {
    addItem: (fields) => sendWrite('post', TEMPLATE_URL, fields, change),
    updateItem: (itemId, changes) => sendWrite('patch', `${TEMPLATE_URL}/${itemId}`, changes, change),
    retireItem: (itemId) => sendWrite('post', `${TEMPLATE_URL}/${itemId}/retire`, {}, change),
    reorderItems: (stage, itemIds) => sendWrite('put', `${TEMPLATE_URL}/order`, { stage, itemIds }, change),
  };
}
