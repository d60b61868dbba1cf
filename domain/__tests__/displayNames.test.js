// Tests that every enum value has a display name.
import { expect, test } from 'vitest';
import { DOCUMENT_TYPE_NAMES, ROLE_NAMES, SHIPMENT_STATUS_NAMES, STAGE_NAMES } from '../displayNames.js';
import { DOCUMENT_TYPES } from '../documents.js';
import { ROLES } from '../permissions.js';
import { SHIPMENT_STATUSES } from '../shipments.js';
import { STAGES } from '../stages.js';

test.each([
  ['stage', STAGE_NAMES, STAGES],
  ['role', ROLE_NAMES, ROLES],
  ['document type', DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES],
  ['shipment status', SHIPMENT_STATUS_NAMES, SHIPMENT_STATUSES],
])('names every %s', (_enumName, displayNames, values) => {
  expect(Object.keys(displayNames)).toEqual(values);
});
