// Confirms an advance, with an optional note.
import { advanceSchema, getNextStage } from '@cellhaul/domain';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { useUnitMutations } from '../../hooks/units.js';
import { commonText } from '../../locales/common.js';
import { stageText } from '../../locales/units.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';

const formSchema = advanceSchema.pick({ note: true });

export function AdvanceFormSheet({ onSubmit, ...sheetProps }) {
  const form = useSchemaForm(formSchema, { note: '' });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ note }) => onSubmit(note)}>
      <TextField name="note" label={commonText.note} isOptional />
    </FormSheet>
  );
}

/** `unit` is the unit as it was when the sheet opened, so a move by someone else meanwhile becomes a conflict. */
export function AdvanceSheet({ unit, onAdvanced, onClose }) {
  const { advanceUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  async function submitAdvance(note) {
    await advanceUnit(unit, note);
    showSuccess(stageText.moved(unit.serial, getNextStage(unit.stage)));
    onAdvanced?.();
  }

  return (
    <AdvanceFormSheet
      title={stageText.advance(unit.stage)}
      message={stageText.advanceExplanation(unit)}
      submitLabel={stageText.confirmAdvance}
      onSubmit={submitAdvance}
      onClose={onClose}
    />
  );
}
