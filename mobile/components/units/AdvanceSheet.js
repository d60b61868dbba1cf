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

/** `unit` is the unit as it was when the sheet opened, so a move by someone else meanwhile becomes a conflict. */
export function AdvanceSheet({ unit, onAdvanced, onClose }) {
  const form = useSchemaForm(formSchema, { note: '' });
  const { advanceUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  async function submitAdvance({ note }) {
    await advanceUnit(unit, note);
    showSuccess(stageText.moved(unit.serial, getNextStage(unit.stage)));
    onAdvanced?.();
  }

  return (
    <FormSheet
      title={stageText.advance(unit.stage)}
      message={stageText.advanceExplanation(unit)}
      form={form}
      submitLabel={stageText.confirmAdvance}
      onSubmit={submitAdvance}
      onClose={onClose}
    >
      <TextField name="note" label={commonText.note} isOptional />
    </FormSheet>
  );
}
