// Adds or edits a checklist item's note.
import { createTextSchema, MAX_NOTE_LENGTH, optionalNoteSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/forms.js';
import { checklistText } from '../../locales/checklists.js';
import { commonText } from '../../locales/common.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';

const removableNoteSchema = z.object({ note: optionalNoteSchema });
const requiredNoteSchema = z.object({ note: createTextSchema('note', MAX_NOTE_LENGTH) });

export function NoteSheet({ item, note, canRemove, onSave, onClose }) {
  const form = useSchemaForm(canRemove ? removableNoteSchema : requiredNoteSchema, { note: note ?? '' });
  return (
    <FormSheet
      title={note ? checklistText.editNote : checklistText.addNote}
      message={item.text}
      form={form}
      submitLabel={commonText.save}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField name="note" label={commonText.note} multiline autoFocus />
    </FormSheet>
  );
}
