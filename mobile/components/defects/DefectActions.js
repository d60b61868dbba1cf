// The buttons that resolve, close and reopen a defect.
import { canChangeDefectStatus, defectResolutionSchema } from '@cellhaul/domain';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { usePermission } from '../../contexts/UserContext.js';
import { useDefectMutations } from '../../hooks/defects.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { useTask } from '../../hooks/queries.js';
import { useSheet } from '../../hooks/sheets.js';
import { defectText } from '../../locales/defects.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';
import { ButtonRow } from '../ui/ButtonRow.js';

const formSchema = defectResolutionSchema.pick({ note: true });

function ResolutionSheet({ unit, defect, onClose }) {
  const form = useSchemaForm(formSchema, { note: '' });
  const { resolveDefect } = useDefectMutations(unit);
  const { showSuccess } = useFeedback();

  async function submitResolution({ note }) {
    await resolveDefect(defect, note);
    showSuccess(defectText.resolved);
  }

  return (
    <FormSheet
      title={defectText.resolve}
      form={form}
      submitLabel={defectText.confirmResolve}
      onSubmit={submitResolution}
      onClose={onClose}
    >
      <TextField name="note" label={defectText.resolutionNote} multiline autoFocus />
    </FormSheet>
  );
}

export function DefectActions({ unit, defect }) {
  const { sheet, openSheet } = useSheet();
  const { closeDefect, reopenDefect } = useDefectMutations(unit);
  const { showSuccess } = useFeedback();
  const canDecide = usePermission('closeDefects');
  const canResolve = canChangeDefectStatus(defect, 'Resolved');
  const closing = useTask(() => closeDefect(defect).then(() => showSuccess(defectText.closed)));
  const reopening = useTask(() => reopenDefect(defect).then(() => showSuccess(defectText.reopened)));

  const buttons = [
    canDecide &&
      canChangeDefectStatus(defect, 'Open') && {
        label: defectText.reopen,
        tone: 'neutral',
        isLoading: reopening.isRunning,
        onPress: reopening.run,
      },
    canDecide &&
      canChangeDefectStatus(defect, 'Closed') && {
        label: defectText.close,
        tone: canResolve ? 'neutral' : undefined,
        isLoading: closing.isRunning,
        onPress: closing.run,
      },
    canResolve && { label: defectText.resolve, onPress: () => openSheet(ResolutionSheet, { unit, defect }) },
  ];
  return (
    <>
      <ButtonRow buttons={buttons} />
      {sheet}
    </>
  );
}
