// Tests when a handover can be generated, when it is a draft, and when its unit is ready.
import { describe, expect, test } from 'vitest';
import { findDraftReasons, findHandoverRefusal, findReadinessProblem } from '../handovers.js';
import { buildEntry, buildTemplateItem, buildUnit, INSULATION_MEASUREMENT } from './support/builders.js';

const CERTIFICATE = { type: 'Certificate', status: 'Verified' };
const HANDOVER = { type: 'Handover', status: 'Verified', isDraft: false, isOutdated: false };

test.each([
  ['AcInstallation', 'Certificate', 'Verified', 'HANDOVER_STAGE_NOT_REACHED'],
  ['Commissioning', 'Certificate', 'Pending', 'HANDOVER_CERTIFICATE_MISSING'],
  ['Commissioning', 'Certificate', 'Rejected', 'HANDOVER_CERTIFICATE_MISSING'],
  ['Commissioning', 'Compliance', 'Verified', 'HANDOVER_CERTIFICATE_MISSING'],
  ['Commissioning', 'Certificate', 'Verified', undefined],
  ['ActiveOperation', 'Certificate', 'Verified', undefined],
])('findHandoverRefusal at %s with a %s that is %s has the code %s', (stage, type, status, expectedCode) => {
  expect(findHandoverRefusal({ stage, documents: [{ type, status }] })?.code).toBe(expectedCode);
});

describe('findDraftReasons', () => {
  const insulationItem = buildTemplateItem({ measurement: INSULATION_MEASUREMENT });

  function isDraft(fields, templateItems = [insulationItem]) {
    return findDraftReasons(buildUnit({ stage: 'Commissioning', ...fields }), templateItems).isDraft;
  }

  test.each([
    ['Commissioning', true],
    ['Packed', false],
  ])('an open %s item gives isDraft %s', (stage, expected) => {
    expect(isDraft({}, [buildTemplateItem({ stage })])).toBe(expected);
  });

  test.each([
    [0.8, true],
    [1, false],
  ])('a reading of %s MΩ in an earlier stage gives isDraft %s', (measuredValue, expected) => {
    expect(isDraft({ checklistEntries: [buildEntry(insulationItem, { measuredValue })] })).toBe(expected);
  });

  test.each([
    [true, 'Open', true],
    [true, 'Resolved', true],
    [true, 'Closed', false],
    [false, 'Open', false],
  ])('a defect with isBlocking %s that is %s gives isDraft %s', (isBlocking, status, expected) => {
    expect(isDraft({ defects: [{ isBlocking, status }] })).toBe(expected);
  });
});

test.each([
  ['stageNotReached', 'AcInstallation', [HANDOVER, CERTIFICATE]],
  ['certificateMissing', 'Commissioning', [HANDOVER]],
  ['handoverMissing', 'Commissioning', [CERTIFICATE]],
  ['handoverRejected', 'Commissioning', [{ ...HANDOVER, status: 'Rejected' }, HANDOVER, CERTIFICATE]],
  ['handoverOutdated', 'Commissioning', [{ ...HANDOVER, isOutdated: true, isDraft: true }, CERTIFICATE]],
  ['handoverDraft', 'Commissioning', [{ ...HANDOVER, isDraft: true }, CERTIFICATE]],
  [null, 'ActiveOperation', [HANDOVER, { ...HANDOVER, isOutdated: true }, CERTIFICATE]],
])('findReadinessProblem returns %s', (expectedProblem, stage, documents) => {
  expect(findReadinessProblem({ stage, documents })).toBe(expectedProblem);
});
