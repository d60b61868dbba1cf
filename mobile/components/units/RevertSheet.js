// Steps a unit back one stage, with a reason.
import { getPreviousStage, revertSchema } from '@cellhaul/domain';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { useUnitMutations } from '../../hooks/units.js';
import { commonText } from '../../locales/common.js';
import { stageText } from '../../locales/units.js';
import { CheckboxField } from '../forms/CheckboxField.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';

export function RevertSheet({ unit, onClose }) {
  const form = useSchemaForm(revertSchema, { fromStage: unit.stage, note: '', resetChecklist: false });
  const { revertUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  async function submitRevert(fields) {
    await revertUnit(unit, fields);
    showSuccess(stageText.moved(unit.serial, getPreviousStage(unit.stage)));
  }

  return (
    <FormSheet
      title={stageText.revert(unit.stage)}
      form={form}
      submitLabel={stageText.confirmRevert}
      onSubmit={submitRevert}
      onClose={onClose}
    >
      <TextField name="note" label={commonText.reason} multiline />
      <CheckboxField
        name="resetChecklist"
        label={stageText.resetChecklist(unit.stage)}
        hint={stageText.resetChecklistHint}
      />
    </FormSheet>
  );
}
