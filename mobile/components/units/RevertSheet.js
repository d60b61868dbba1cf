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

const formSchema = revertSchema.omit({ fromStage: true });

export function RevertFormSheet(sheetProps) {
  const form = useSchemaForm(formSchema, { note: '', resetChecklist: false });
  return (
    <FormSheet {...sheetProps} form={form} submitLabel={stageText.confirmRevert}>
      <TextField name="note" label={commonText.reason} multiline />
      <CheckboxField name="resetChecklist" label={stageText.resetChecklist} hint={stageText.resetChecklistHint} />
    </FormSheet>
  );
}

export function RevertSheet({ unit, onClose }) {
  const { revertUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  async function submitRevert(fields) {
    await revertUnit(unit, { ...fields, fromStage: unit.stage });
    showSuccess(stageText.moved(unit.serial, getPreviousStage(unit.stage)));
  }

  return <RevertFormSheet title={stageText.revert(unit.stage)} onSubmit={submitRevert} onClose={onClose} />;
}
