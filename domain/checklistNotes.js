// An entry's `note` is one text that several people edit. Its `notes` record who wrote which words, and when.

/**
 * Returns each `{ text, isReplaced, byUserId, byUserName, at }`, oldest first.
 * An entry that version 1.0.0 cached has no `notes`, and gives one with no author or time.
 */
export function getEntryNotes(entry) {
  return entry.notes ?? (entry.note ? [{ text: entry.note, isReplaced: false }] : []);
}

/** Whether one of the notes of `entry` was written after `writtenAt`. */
export function isStaleNote(entry, writtenAt) {
  return getEntryNotes(entry).some(({ at }) => Date.parse(at) > Date.parse(writtenAt));
}

/** Returns `text` without the lines of `note`, wherever they are, or null when it lacks one of them. */
function removeNoteLines(text, note) {
  const lines = text.split('\n');
  for (const line of note.text.split('\n').filter((noteLine) => noteLine.trim())) {
    const index = lines.findIndex((candidate) => candidate.trim() === line.trim());
    if (index === -1) return null;
    lines.splice(index, 1);
  }
  return lines.join('\n').trim();
}

/** Marks the notes that `editedText` lacks as replaced. An author's own note is dropped when the edit changes it. */
function getNotesKeptByEdit(notes, editedText, authorId) {
  return notes.flatMap((note) => {
    const isReplaced = removeNoteLines(editedText, note) === null;
    const isKept = note.byUserId !== authorId || note.isReplaced === isReplaced;
    return isKept ? [{ ...note, isReplaced }] : [];
  });
}

/**
 * Returns the `{ note, notes }` of `entry` after `note`, a text or null, is sent with `attribution`.
 * A stale note is appended, and replaces nothing.
 */
export function applyNoteUpdate(entry, note, attribution) {
  const oldNotes = getEntryNotes(entry);
  const sentText = note ?? '';
  const isStale = isStaleNote(entry, attribution.at);
  const keptNotes = isStale ? oldNotes : getNotesKeptByEdit(oldNotes, sentText, attribution.byUserId);

  // The app sends the whole text, including the words that already have an author.
  const text = keptNotes.reduce((remainder, keptNote) => removeNoteLines(remainder, keptNote) ?? remainder, sentText);
  if (!text) return { note: isStale ? entry.note : note, notes: keptNotes };

  const notes = [...keptNotes, { text, isReplaced: false, ...attribution }];
  return {
    note: isStale ? [entry.note, text].filter(Boolean).join('\n') : note,
    notes: notes.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)),
  };
}
