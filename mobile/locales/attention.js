// Text for "Needs attention".
import { MAX_ATTENTION_COUNT, STAGE_NAMES } from '@cellhaul/domain';
import { formatCount } from './common.js';

export const attentionText = {
  title: 'Needs attention',
  kinds: {
    blockingDefects: 'Blocking defects',
    rejectedDocuments: 'My rejected documents',
    pendingDocuments: 'Documents to verify',
    overdueShipments: 'Overdue shipments',
    openChecklists: 'Items left open by a shipment',
    unassignedUnits: 'Dispatched with no engineer',
    overdueUnits: 'Too long in a stage',
  },
  count: (count) => (count < MAX_ATTENTION_COUNT ? String(count) : `${MAX_ATTENTION_COUNT - 1}+`),
  empty: { title: 'All dealt with', message: 'Nothing of this kind needs your attention.' },
  sharedWith: (serial, unitCount) => (unitCount > 1 ? `${serial} and ${unitCount - 1} more` : serial),
  openItems: ({ stage, itemIds }) => `${STAGE_NAMES[stage]}: ${formatCount(itemIds.length, 'open item')}`,
  overdue: ({ dayCount, dayLimit }) => `${formatCount(dayCount, 'day')}, limit ${dayLimit}`,
};

export const dayLimitText = {
  title: 'Stage time limits',
  hint: 'When a unit has waited too long',
  explanation:
    'A unit that stays in a stage for longer appears under Needs attention. Stored batteries must be recharged in time to keep their warranty. Leave a stage empty for no limit.',
  days: 'days',
};
