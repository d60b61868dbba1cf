// Routes for actions on many units.
import { BULK_ACTIONS, codeListSchema } from '@cellhaul/domain';
import { inspectDocument } from '../files/inspection.js';
import { createJsonFieldSchema } from '../imports/jsonField.js';
import { resolveCodes } from './selection.js';
import {
  addToShipmentInBulk,
  advanceInBulk,
  archiveInBulk,
  assignEngineerInBulk,
  attachDocumentInBulk,
  deliverDirectInBulk,
  revertInBulk,
  setSiteInBulk,
  tickItemsInBulk,
} from './service.js';

const documentSchema = BULK_ACTIONS['attach-document'].schema;

function defineRoute(actionName, handler, summary) {
  const { permission, schema } = BULK_ACTIONS[actionName];
  return { method: 'post', path: `/bulk-actions/${actionName}`, summary, permission, body: schema, handler };
}

export const bulkActionRoutes = [
  {
    method: 'post',
    path: '/bulk-actions/resolve-codes',
    summary: 'Find the units that a list of serials or scanned payloads names',
    body: codeListSchema,
    handler: resolveCodes,
  },
  defineRoute('add-to-shipment', addToShipmentInBulk, 'Add many units to a planned shipment'),
  defineRoute('set-site', setSiteInBulk, 'Set or clear the site of many units'),
  defineRoute('assign-engineer', assignEngineerInBulk, 'Assign an engineer to many units, or remove the assignment'),
  defineRoute('tick-items', tickItemsInBulk, 'Tick checklist items that need no photo or reading, for many units'),
  defineRoute('advance', advanceInBulk, 'Advance many units, each to its next stage'),
  defineRoute(
    'deliver-direct',
    deliverDirectInBulk,
    'Advance many units to Dispatched, marking the items of the skipped logistics stages as not applicable',
  ),
  defineRoute('revert', revertInBulk, 'Step many units back one stage'),
  defineRoute('archive', archiveInBulk, 'Archive many units'),
  {
    ...defineRoute('attach-document', attachDocumentInBulk, 'Upload one document for many units; unitIds is JSON text'),
    body: documentSchema.extend({ unitIds: createJsonFieldSchema('unitIds', documentSchema.shape.unitIds) }),
    inspectFile: inspectDocument,
  },
];
