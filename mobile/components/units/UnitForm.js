// The form for registering or editing a unit.
import { CHEMISTRIES, createTypedNumberSchema, unitSchema } from '@cellhaul/domain';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/forms.js';
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { DateField } from '../forms/DateField.js';
import { FormScreen } from '../forms/FormScreen.js';
import { PickerField } from '../forms/PickerField.js';
import { NumberField, TextField } from '../forms/TextField.js';
import { SiteField } from '../sites/SiteField.js';
import { SERIAL_INPUT_PROPS } from '../ui/TextInput.js';
import { LabelCodeField } from './LabelCodeField.js';

const { fields: labels } = unitText;

export const unitFormSchema = unitSchema.extend({
  capacityKwh: createTypedNumberSchema(unitSchema.shape.capacityKwh),
  powerKw: createTypedNumberSchema(unitSchema.shape.powerKw),
});

export function getUnitFormValues(unit) {
  return {
    serial: unit.serial ?? '',
    qrCode: unit.qrCode ?? null,
    model: unit.model ?? '',
    capacityKwh: String(unit.capacityKwh ?? ''),
    powerKw: String(unit.powerKw ?? ''),
    chemistry: unit.chemistry ?? CHEMISTRIES[0],
    manufactureDate: unit.manufactureDate ?? null,
    siteId: unit.siteId ?? null,
    sitePosition: unit.sitePosition ?? '',
  };
}

/** The fields that units of one delivery share. */
export function SharedUnitFields({ initialSiteName, omittedNames = [] }) {
  // An imported or scanned chemistry can be any text.
  const chemistries = [...new Set([...CHEMISTRIES, useWatch({ name: 'chemistry' })])];
  const isShown = (name) => !omittedNames.includes(name);
  return (
    <>
      {isShown('model') && <TextField name="model" label={labels.model} autoCorrect={false} />}
      {isShown('capacityKwh') && <NumberField name="capacityKwh" label={labels.capacityKwh} suffix="kWh" />}
      {isShown('powerKw') && <NumberField name="powerKw" label={labels.powerKw} suffix="kW" />}
      {isShown('chemistry') && (
        <PickerField
          name="chemistry"
          label={labels.chemistry}
          options={chemistries.map((value) => ({ value, label: value }))}
        />
      )}
      {isShown('manufactureDate') && <DateField name="manufactureDate" label={labels.manufactureDate} isPastOnly />}
      <SiteField name="siteId" label={labels.siteName} initialSiteName={initialSiteName} />
    </>
  );
}

/** `unit` holds the initial values, any of which can be absent. */
export function UnitForm({ unit, ...screenProps }) {
  const form = useSchemaForm(unitFormSchema, getUnitFormValues(unit));
  return (
    <FormScreen form={form} {...screenProps}>
      <TextField name="serial" label={labels.serial} {...SERIAL_INPUT_PROPS} />
      <LabelCodeField unit={unit} />
      <SharedUnitFields initialSiteName={joinDetails(unit.siteName, unit.siteRegion)} />
      <TextField
        name="sitePosition"
        label={labels.sitePosition}
        hint={unitText.sitePositionHint}
        isOptional
        autoCorrect={false}
      />
    </FormScreen>
  );
}
