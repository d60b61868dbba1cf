// Queries for "Needs attention", and the day limits that decide which units are overdue.
import { toCalendarDate } from '../utils/formatting.js';
import { useListQuery, useScreenQuery, useWrite } from './queries.js';

export function useAttentionCounts() {
  return useScreenQuery({ queryKey: ['attention'], url: '/attention', params: { today: toCalendarDate() } });
}

export function useAttentionItems(kind) {
  return useListQuery({ url: '/attention/items', filters: { kind, today: toCalendarDate() } });
}

export function useStageDayLimits() {
  return useScreenQuery({ queryKey: ['stageDayLimits'], url: '/stage-day-limits' });
}

export function useStageDayLimitMutations() {
  const sendWrite = useWrite();
  return { updateDayLimits: (changes) => sendWrite('put', '/stage-day-limits', changes) };
}
