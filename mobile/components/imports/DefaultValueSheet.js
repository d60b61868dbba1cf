// Sets the value that an import uses where the file has none for a field. An empty value removes the default.
import { createTypedNumberSchema, IMPORT_KINDS } from '@cellhaul/domain';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/forms.js';
import { commonText } from '../../locales/common.js';
import { importText } from '../../locales/spreadsheets.js';
import { DateField } from '../forms/DateField.js';
import { FormSheet } from '../forms/FormSheet.js';
import { NumberField, TextField } from '../forms/TextField.js';

const FIELD_COMPONENTS_BY_TYPE = { text: TextField, number: NumberField, date: DateField };

function createValueSchema(type, fieldSchema) {
  if (type === 'number') return createTypedNumberSchema(fieldSchema.nullable());
  return z.preprocess((text) => text?.trim() || null, fieldSchema.nullable());
}

export function DefaultValueSheet({ kind, fieldName, value, onSubmit, onClose }) {
  const { fields, rowSchema } = IMPORT_KINDS[kind];
  const { type, displayName } = fields[fieldName];
  const form = useSchemaForm(z.object({ value: createValueSchema(type, rowSchema.shape[fieldName]) }), {
    value: String(value ?? ''),
  });
  const ValueField = FIELD_COMPONENTS_BY_TYPE[type];

  return (
    <FormSheet
      title={importText.setDefault}
      form={form}
      submitLabel={commonText.save}
      onSubmit={(values) => onSubmit(values.value ?? undefined)}
      onClose={onClose}
    >
      <ValueField name="value" label={displayName} hint={importText.setDefaultHint} isOptional />
    </FormSheet>
  );
}
