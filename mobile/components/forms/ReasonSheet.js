// A bottom sheet that asks for the reason for an action.
import { reasonSchema } from '@cellhaul/domain';
import { useSchemaForm } from '../../hooks/forms.js';
import { commonText } from '../../locales/common.js';
import { FormSheet } from './FormSheet.js';
import { TextField } from './TextField.js';

export function ReasonSheet({ onSubmit, ...sheetProps }) {
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <TextField name="reason" label={commonText.reason} multiline autoFocus />
    </FormSheet>
  );
}
