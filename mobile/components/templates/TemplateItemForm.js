// The form for adding or editing a checklist template item.
import { createTypedNumberSchema, measurementSchema, templateItemSchema } from '@cellhaul/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/forms.js';
import { templateText } from '../../locales/checklists.js';
import { CheckboxField } from '../forms/CheckboxField.js';
import { FormScreen } from '../forms/FormScreen.js';
import { NumberField, TextField } from '../forms/TextField.js';

const typedLimitSchema = createTypedNumberSchema(z.number().nullable());
const typedMeasurementSchema = z
  .object({ unitSymbol: z.string(), minimum: typedLimitSchema, maximum: typedLimitSchema })
  .pipe(measurementSchema);
const itemFieldsSchema = templateItemSchema.omit({ stage: true, measurement: true });

const formSchema = z
  .discriminatedUnion('hasMeasurement', [
    itemFieldsSchema.extend({ hasMeasurement: z.literal(false) }),
    itemFieldsSchema.extend({ hasMeasurement: z.literal(true), measurement: typedMeasurementSchema }),
  ])
  .transform(({ hasMeasurement, measurement = null, ...fields }) => ({ ...fields, measurement }));

export function TemplateItemForm({ item, onSubmit, children, ...screenProps }) {
  const form = useSchemaForm(formSchema, {
    text: item?.text ?? '',
    photoRequired: item?.photoRequired ?? false,
    allowsNotApplicable: item?.allowsNotApplicable ?? false,
    hasMeasurement: Boolean(item?.measurement),
    measurement: {
      unitSymbol: item?.measurement?.unitSymbol ?? '',
      minimum: String(item?.measurement?.minimum ?? ''),
      maximum: String(item?.measurement?.maximum ?? ''),
    },
  });
  const [photoRequired, hasMeasurement] = useWatch({
    control: form.control,
    name: ['photoRequired', 'hasMeasurement'],
  });

  /** Switching the reading on or off changes `measurement` without editing it. */
  function submitItem(fields, changes) {
    const isSwitched = form.getFieldState('hasMeasurement').isDirty;
    return onSubmit(fields, isSwitched ? { ...changes, measurement: fields.measurement } : changes);
  }

  return (
    <FormScreen form={form} onSubmit={submitItem} {...screenProps}>
      <TextField name="text" label={templateText.text} multiline />
      <CheckboxField name="photoRequired" label={templateText.photoRequired} />
      {!photoRequired && (
        <CheckboxField
          name="allowsNotApplicable"
          label={templateText.allowsNotApplicable}
          hint={templateText.allowsNotApplicableHint}
        />
      )}
      <CheckboxField name="hasMeasurement" label={templateText.hasMeasurement} />
      {hasMeasurement && (
        <>
          <TextField
            name="measurement.unitSymbol"
            label={templateText.unitSymbol}
            hint={templateText.unitSymbolHint}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <NumberField name="measurement.minimum" label={templateText.minimum} isOptional isSigned />
          <NumberField name="measurement.maximum" label={templateText.maximum} isOptional isSigned />
        </>
      )}
      {children}
    </FormScreen>
  );
}
