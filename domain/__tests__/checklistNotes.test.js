// Tests how updates from several people change the notes of a checklist entry.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyEntryUpdate, findEntryUpdateRefusal } from '../checklistEntries.js';
import { getEntryNotes } from '../checklistNotes.js';
import { buildEntry, buildTemplateItem, buildUnit, buildUser } from './support/builders.js';

const SEED = 20260301;

const engineer = buildUser('engineer');
const manager = buildUser('manager');
const templateItem = buildTemplateItem();

const getTime = (hour) => new Date(Date.UTC(2026, 2, 1, hour)).toISOString();

/** Each of `updates` is `[user, hour, fields]`, in order of arrival. */
function applyUpdates(updates, initialEntry) {
  return updates.reduce(
    (entry, [user, hour, fields]) =>
      applyEntryUpdate({ user, templateItem, entry, update: { ...fields, at: getTime(hour) } }),
    initialEntry,
  );
}

const sharedEntry = applyUpdates([
  [engineer, 8, { note: 'Tag 41' }],
  [manager, 9, { note: 'Tag 41\nSeal broken' }],
]);

test('an older note of the person who ticked the item keeps the newer note, and each has its author', () => {
  const entry = applyUpdates([
    [engineer, 8, { done: true }],
    [manager, 10, { note: 'Seal broken' }],
    [engineer, 9, { note: 'Tag 41' }],
  ]);

  expect(entry.note).toBe('Seal broken\nTag 41');
  expect(entry.notes).toEqual([
    { text: 'Tag 41', isReplaced: false, byUserId: engineer.id, byUserName: engineer.name, at: getTime(9) },
    { text: 'Seal broken', isReplaced: false, byUserId: manager.id, byUserName: manager.name, at: getTime(10) },
  ]);
});

test("each person's latest note is kept, in any order of arrival", () => {
  const arbitraryUpdates = fc.uniqueArray(fc.tuple(fc.constantFrom(engineer, manager), fc.nat(23)), {
    selector: ([, hour]) => hour,
    minLength: 1,
  });
  const property = fc.property(arbitraryUpdates, (updates) => {
    const { notes } = applyUpdates(updates.map(([user, hour]) => [user, hour, { note: `Note ${hour}` }]));

    for (const [user, latestHour] of new Map(updates.toSorted(([, first], [, second]) => first - second))) {
      expect(notes.findLast(({ byUserId }) => byUserId === user.id).text).toBe(`Note ${latestHour}`);
    }
  });

  fc.assert(property, { seed: SEED });
});

test('words that an edit sends back keep their author', () => {
  expect(sharedEntry.notes).toMatchObject([
    { text: 'Tag 41', isReplaced: false, byUserId: engineer.id },
    { text: 'Seal broken', isReplaced: false, byUserId: manager.id },
  ]);
});

test('each line of an exchange keeps its own author and time', () => {
  const updates = [
    [engineer, 10, { note: 'Tag 41\nSeal broken\nReplaced' }],
    [manager, 11, { note: 'Tag 41\nSeal broken\nReplaced\nChecked' }],
  ];

  expect(applyUpdates(updates, sharedEntry).notes).toMatchObject([
    { text: 'Tag 41', byUserId: engineer.id, at: getTime(8) },
    { text: 'Seal broken', byUserId: manager.id, at: getTime(9) },
    { text: 'Replaced', byUserId: engineer.id, at: getTime(10) },
    { text: 'Checked', byUserId: manager.id, at: getTime(11) },
  ]);
});

test("a reply between the lines of another person's note leaves that note current", () => {
  const { notes } = applyUpdates([
    [engineer, 8, { note: 'Rack 1 loose\nRack 2 fine' }],
    [manager, 9, { note: 'Rack 1 loose\nTightened\nRack 2 fine' }],
  ]);

  expect(notes).toMatchObject([
    { text: 'Rack 1 loose\nRack 2 fine', isReplaced: false, byUserId: engineer.id },
    { text: 'Tightened', byUserId: manager.id },
  ]);
});

test.each([
  ['Seal broken twice', [{ text: 'Seal broken twice', isReplaced: false }]],
  [null, []],
])("the newer note %j replaces the text, and keeps another person's words as replaced", (note, expectedNotes) => {
  const entry = applyUpdates([[engineer, 10, { note }]], sharedEntry);

  expect(entry).toMatchObject({ note, notes: [{ text: 'Seal broken', isReplaced: true }, ...expectedNotes] });
});

test.each([
  ['Tag 40', 'Tag 41\nSeal broken\nTag 40'],
  [null, 'Tag 41\nSeal broken'],
])("the older note %j does not replace its author's own newer note", (note, expectedNote) => {
  expect(applyUpdates([[manager, 7, { note }]], sharedEntry).note).toBe(expectedNote);
});

test('an older removal has no refusal once the unit has left the stage, because it removes nothing', () => {
  const unit = buildUnit({ stage: 'AcInstallation' });
  const update = { note: null, at: getTime(7) };

  expect(findEntryUpdateRefusal({ user: manager, unit, templateItem, entry: sharedEntry, update })).toBeNull();
});

test('repeating the last of any updates changes nothing', () => {
  const arbitraryFields = fc.record(
    { done: fc.boolean(), note: fc.constantFrom(null, 'A', 'B', 'A\nB', 'B\nC') },
    { requiredKeys: [] },
  );
  const arbitraryUpdate = fc.tuple(fc.constantFrom(engineer, manager), fc.nat(4), arbitraryFields);
  const property = fc.property(fc.array(arbitraryUpdate, { minLength: 1 }), (updates) => {
    expect(applyUpdates([...updates, updates.at(-1)])).toEqual(applyUpdates(updates));
  });

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

describe('a cached entry without `notes`', () => {
  const cachedEntry = buildEntry(templateItem, { note: 'Tag 41', byUserId: manager.id, at: getTime(8) });

  test('keeps its note, with no author, after a tick', () => {
    const entry = applyUpdates([[engineer, 9, { done: true }]], cachedEntry);

    expect(entry.note).toBe('Tag 41');
    expect(getEntryNotes(entry)).toEqual([{ text: 'Tag 41', isReplaced: false }]);
  });

  test('takes an edit of its whole note', () => {
    expect(applyUpdates([[engineer, 9, { note: 'Tag 42' }]], cachedEntry).note).toBe('Tag 42');
  });
});
