// Tests how an update changes a checklist entry, and which updates are refused.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyEntryUpdate, findEntryUpdateRefusal } from '../checklistEntries.js';
import { findItemProblems } from '../checklists.js';
import { buildEntry, buildTemplateItem, buildUnit, buildUser, INSULATION_MEASUREMENT } from './support/builders.js';

const SEED = 20260301;
const EARLIER_TIME = '2026-03-01T08:00:00.000Z';
const LATER_TIME = '2026-03-01T09:00:00.000Z';

const engineer = buildUser('engineer');
const manager = buildUser('manager');
const item = buildTemplateItem({ measurement: INSULATION_MEASUREMENT, allowsNotApplicable: true });

/** Returns the entry that the engineer's `update` creates at EARLIER_TIME. */
function createEntry(update) {
  return applyEntryUpdate({
    user: engineer,
    templateItem: item,
    update: { readingId: 'first', at: EARLIER_TIME, ...update },
  });
}

/** Returns `entry` after the manager's `update` at LATER_TIME. */
function updateEntry(entry, update, templateItem = item) {
  return applyEntryUpdate({
    user: manager,
    templateItem,
    entry,
    update: { readingId: 'second', at: LATER_TIME, ...update },
  });
}

function findRefusalCode({ stage = item.stage, ...request }) {
  return findEntryUpdateRefusal({ user: engineer, unit: buildUnit({ stage }), templateItem: item, ...request })?.code;
}

describe('fields', () => {
  test('an update changes only the fields that it sends', () => {
    const entry = updateEntry(createEntry({ done: true, measuredValue: 5 }), { note: 'Dry weather' });

    expect(entry).toMatchObject({ done: true, measuredValue: 5, note: 'Dry weather' });
  });

  test('"not applicable" replaces a tick', () => {
    const entry = updateEntry(createEntry({ done: true }), { notApplicableReason: 'No DC cables' });

    expect(entry).toMatchObject({ done: false, notApplicableReason: 'No DC cables' });
  });

  test('a tick replaces "not applicable"', () => {
    const entry = updateEntry(createEntry({ notApplicableReason: 'No DC cables' }), { done: true });

    expect(entry).toMatchObject({ done: true, notApplicableReason: null });
  });

  test('applying any update twice equals applying it once', () => {
    const arbitraryUpdate = fc.record(
      {
        done: fc.boolean(),
        note: fc.constantFrom(null, 'Note'),
        notApplicableReason: fc.constantFrom(null, 'Reason'),
        measuredValue: fc.constantFrom(0.8, 5, 50),
      },
      { requiredKeys: [] },
    );
    const arbitraryItem = fc.constantFrom(item, {
      ...item,
      text: 'Edited text',
      measurement: { unitSymbol: 'MΩ', minimum: 10 },
    });
    const property = fc.property(
      arbitraryUpdate,
      arbitraryUpdate,
      arbitraryItem,
      (firstUpdate, update, templateItem) => {
        const entry = updateEntry(createEntry(firstUpdate), update, templateItem);
        const repeatedEntry = updateEntry(entry, update, templateItem);

        // The snapshot of an entry without a result is not in effect, so the problems are compared in its place.
        expect({ ...repeatedEntry, item: null }).toEqual({ ...entry, item: null });
        expect(findItemProblems(templateItem, repeatedEntry)).toEqual(findItemProblems(templateItem, entry));
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});

describe('readings', () => {
  test('the reading with the latest `at` counts, in any order of arrival', () => {
    const arbitraryMinutes = fc.uniqueArray(fc.integer({ min: 0, max: 59 }), { minLength: 1 });
    const property = fc.property(arbitraryMinutes, (minutes) => {
      let entry;
      for (const minute of minutes) {
        const at = new Date(Date.UTC(2026, 2, 1, 8, minute)).toISOString();
        entry = updateEntry(entry, { measuredValue: minute, readingId: at, at });
      }

      expect(entry.measuredValue).toBe(Math.max(...minutes));
      expect(entry.readings.map(({ value }) => value)).toEqual(minutes.toSorted((first, second) => first - second));
    });

    fc.assert(property, { seed: SEED });
  });

  test('of two readings with the same `at`, the one recorded later counts', () => {
    expect(updateEntry(createEntry({ measuredValue: 5 }), { measuredValue: 2, at: EARLIER_TIME }).measuredValue).toBe(
      2,
    );
  });
});

describe('attribution', () => {
  test.each([
    ['a note', { note: 'Seen' }],
    ['a photo', {}],
    ['a repeated tick', { done: true }],
    ['a reading that is older than the one that counts', { measuredValue: 0.8, at: '2026-03-01T07:00:00.000Z' }],
  ])('%s keeps the name and time of the result', (_description, update) => {
    const entry = updateEntry(createEntry({ done: true, measuredValue: 5 }), update);

    expect(entry).toMatchObject({ byUserId: engineer.id, byUserName: engineer.name, at: EARLIER_TIME });
  });

  test('a note keeps the name and time of a reading that is not ticked', () => {
    expect(updateEntry(createEntry({ measuredValue: 0.8 }), { note: 'Seen' })).toMatchObject({
      byUserId: engineer.id,
      at: EARLIER_TIME,
    });
  });

  test.each([{ done: false }, { measuredValue: 5 }, { notApplicableReason: 'No DC cables' }])(
    '%j sets a new name and time',
    (update) => {
      const entry = updateEntry(createEntry({ done: true, measuredValue: 5 }), update);

      expect(entry).toMatchObject({ byUserId: manager.id, at: LATER_TIME });
    },
  );
});

describe('after a template edit', () => {
  const editedItem = { ...item, text: 'Edited text', measurement: { unitSymbol: 'GΩ', minimum: 0.001 } };

  test('a complete entry keeps its text and limits', () => {
    const entry = createEntry({ done: true, measuredValue: 5 });

    expect(updateEntry(entry, { note: 'Seen', measuredValue: 6 }, editedItem).item).toEqual(entry.item);
  });

  test('an entry without a result takes the new text', () => {
    expect(updateEntry(createEntry({ note: 'Started' }), { done: true }, editedItem).item.text).toBe('Edited text');
  });

  test.each([{}, { note: 'Seen' }, { done: true }])('a failed reading stays failed after %j', (update) => {
    const entry = updateEntry(createEntry({ done: true, measuredValue: 0.8 }), update, editedItem);

    expect(findItemProblems(editedItem, entry)).toEqual(['failedReading']);
  });

  test('the retest of a failed reading is judged by the new limits', () => {
    const entry = updateEntry(createEntry({ done: true, measuredValue: 0.8 }), { measuredValue: 0.5 }, editedItem);

    expect(findItemProblems(editedItem, entry)).toEqual([]);
  });

  test('each reading keeps the unit and limits that it was taken under', () => {
    const { readings } = updateEntry(createEntry({ measuredValue: 0.8 }), { measuredValue: 0.5 }, editedItem);

    expect(readings.map(({ measurement }) => measurement)).toEqual([item.measurement, editedItem.measurement]);
  });

  test('a reading that does not count leaves the limits of the one that does', () => {
    const update = { measuredValue: 0.7, at: '2026-03-01T07:00:00.000Z' };

    const entry = updateEntry(createEntry({ done: true, measuredValue: 0.8 }), update, editedItem);

    expect(findItemProblems(editedItem, entry)).toEqual(['failedReading']);
  });

  test('a failed reading can be retested when the template no longer takes a reading', () => {
    const templateItem = { ...item, measurement: null };
    const entry = createEntry({ done: true, measuredValue: 0.8 });
    const update = { measuredValue: 5, at: LATER_TIME };

    expect(findRefusalCode({ templateItem, entry, update })).toBeUndefined();
    expect(updateEntry(entry, update, templateItem).item.measurement).toEqual(INSULATION_MEASUREMENT);
  });
});

describe('refusals', () => {
  test('refuses a role that moves units neither into nor out of the stage', () => {
    expect(findRefusalCode({ user: buildUser('warehouse'), update: { done: true } })).toBe('CHECKLIST_FORBIDDEN');
  });

  test.each([{ allowsNotApplicable: false }, { photoRequired: true }])(
    'refuses "not applicable" on an item with %j',
    (fields) => {
      const request = { templateItem: { ...item, ...fields }, update: { notApplicableReason: 'Not fitted' } };

      expect(findRefusalCode(request)).toBe('NOT_APPLICABLE_REFUSED');
    },
  );

  test('refuses a reading for an item without a measurement', () => {
    expect(findRefusalCode({ templateItem: buildTemplateItem(), update: { measuredValue: 0 } })).toBe('INVALID_INPUT');
  });

  test('refuses removing a reading', () => {
    expect(findRefusalCode({ entry: createEntry({ measuredValue: 0 }), update: { measuredValue: null } })).toBe(
      'READING_PERMANENT',
    );
  });

  test.each([
    [{ done: true }, { done: false }],
    [{ done: true }, { notApplicableReason: 'Not fitted' }],
    [{ note: 'Scratched' }, { note: null }],
    [{ notApplicableReason: 'Not fitted' }, { notApplicableReason: null }],
  ])('refuses changing %j by %j, only once the unit has left the stage', (fields, update) => {
    const entry = buildEntry(item, fields);

    expect(findRefusalCode({ entry, update })).toBeUndefined();
    expect(findRefusalCode({ entry, update, stage: 'AcInstallation' })).toBe('EVIDENCE_LOCKED');
  });
});

test.each([
  [{}, { done: true, note: 'Late', measuredValue: 5 }],
  [{}, { done: false, note: null, measuredValue: null }],
  [{ notApplicableReason: 'Not fitted' }, { done: true, notApplicableReason: null }],
])('an entry with %j accepts %j after the unit has left the stage', (fields, update) => {
  expect(findRefusalCode({ entry: buildEntry(item, fields), update, stage: 'AcInstallation' })).toBeUndefined();
});

describe("another user's older update", () => {
  const at = '2026-03-01T07:00:00.000Z';

  test.each([
    [{ done: true }, { done: false }],
    [{ done: true }, { notApplicableReason: 'No DC cables' }],
    [{ notApplicableReason: 'No DC cables' }, { notApplicableReason: null }],
    [{ notApplicableReason: 'No DC cables' }, { done: true }],
    [{ note: 'Dry weather' }, { note: null }],
  ])('leaves %j unchanged by %j', (fields, update) => {
    const entry = createEntry(fields);

    expect(updateEntry(entry, { ...update, at })).toEqual(entry);
  });

  test.each([{}, { done: true }, { notApplicableReason: 'No DC cables' }, { measuredValue: 5 }])(
    'appends its note once when it is applied twice with %j',
    (fields) => {
      const update = { ...fields, note: 'sealed', at };

      const entry = updateEntry(createEntry({ note: 'Not sealed' }), update);

      expect(entry).toMatchObject({ ...fields, note: 'Not sealed\nsealed' });
      expect(updateEntry(entry, update)).toEqual(entry);
    },
  );
});

test.each([
  ['MΩ', undefined],
  [undefined, undefined],
  ['GΩ', 'READING_UNIT_CONFLICT'],
])('a reading with the unitSymbol %s has the refusal %s', (unitSymbol, expectedCode) => {
  expect(findRefusalCode({ update: { measuredValue: 0.8, unitSymbol } })).toBe(expectedCode);
});
