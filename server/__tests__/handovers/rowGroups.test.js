// Tests how a table's rows are split into groups that fit on a page.
import { expect, test } from 'vitest';
import { groupRows } from '../../handovers/rowGroups.js';

test.each([
  ['no rows', [], []],
  ['20 plain rows', Array(20).fill({}), [8, 8, 4]],
  ['a timeline of 12 stages', Array(12).fill({ toStage: 'Packed' }), [12]],
  ['rows with a note and photos', Array(2).fill({ notes: [{}], photoRows: [[]] }), [1, 1]],
  ['a row that is taller than a page', [{}, { readings: Array(30).fill({}) }, {}], [1, 1, 1]],
])('groups %s', (_description, rows, expectedRowCounts) => {
  expect(groupRows(rows).map((group) => group.length)).toEqual(expectedRowCounts);
});
