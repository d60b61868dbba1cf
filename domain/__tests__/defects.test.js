// Tests defect transitions, and what a defect blocks.
import { expect, test } from 'vitest';
import { canChangeDefectStatus, DEFECT_STATUSES, isBlockingAdvance, isBlockingHandover } from '../defects.js';

test.each([
  ['Open', ['Resolved', 'Closed']],
  ['Resolved', ['Open', 'Closed']],
  ['Closed', ['Open']],
])('%s can change to %j', (status, expectedStatuses) => {
  expect(DEFECT_STATUSES.filter((nextStatus) => canChangeDefectStatus({ status }, nextStatus))).toEqual(
    expectedStatuses,
  );
});

test.each([
  [{ isBlocking: true, status: 'Open' }, true, true],
  [{ isBlocking: true, status: 'Resolved' }, false, true],
  [{ isBlocking: true, status: 'Closed' }, false, false],
  [{ isBlocking: false, status: 'Open' }, false, false],
])('%j blocks the advance: %s, and the handover: %s', (defect, isAdvanceBlocked, isHandoverBlocked) => {
  expect([isBlockingAdvance(defect), isBlockingHandover(defect)]).toEqual([isAdvanceBlocked, isHandoverBlocked]);
});
