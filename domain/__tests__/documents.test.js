// Tests document transitions.
import { expect, test } from 'vitest';
import { canChangeDocumentStatus, DOCUMENT_STATUSES } from '../documents.js';

test.each([
  ['Pending', ['Verified', 'Rejected']],
  ['Verified', ['Rejected']],
  ['Rejected', []],
])('%s can change to %j', (status, expectedStatuses) => {
  expect(DOCUMENT_STATUSES.filter((nextStatus) => canChangeDocumentStatus({ status }, nextStatus))).toEqual(
    expectedStatuses,
  );
});
