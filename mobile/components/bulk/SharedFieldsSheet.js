// Asks for the details that scanned units share, and combines them with the values on each unit's label.
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/forms.js';
import { scanSessionText } from '../../locales/bulkActions.js';
import { FormSheet } from '../forms/FormSheet.js';
import { getUnitFormValues, SharedUnitFields, unitFormSchema } from '../units/UnitForm.js';

const UNSHARED_FIELD_NAMES = ['serial', 'qrCode', 'sitePosition'];

/**
 * A field that is the same on all `labels` is in `commonNames`, and can be corrected in the form. One that every
 * label has, with different values, is in `omittedNames`, because the form's value would never be used.
 */
function compareLabels(labels) {
  const isOnEveryLabel = (name) => labels.every((label) => name in label);
  const isCommon = (name) => labels.every((label) => label[name] === labels[0][name]);
  const names = Object.keys(labels[0]).filter((name) => !UNSHARED_FIELD_NAMES.includes(name) && isOnEveryLabel(name));
  return { commonNames: names.filter(isCommon), omittedNames: names.filter((name) => !isCommon(name)) };
}

function pickFields(record, names) {
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}

/** Calls `onSubmit(units, setRemainingCount)` with the fields of one unit for each of `labels`. */
export function SharedFieldsSheet({ labels, onSubmit, onClose }) {
  const { commonNames, omittedNames } = compareLabels(labels);
  const omittedFields = Object.fromEntries([...UNSHARED_FIELD_NAMES, ...omittedNames].map((name) => [name, true]));
  const form = useSchemaForm(unitFormSchema.omit(omittedFields), getUnitFormValues(pickFields(labels[0], commonNames)));
  const [remainingCount, setRemainingCount] = useState(labels.length);

  function submitFields(sharedFields) {
    const units = labels.map((label) => ({ ...sharedFields, ...label, ...pickFields(sharedFields, commonNames) }));
    return onSubmit(units, setRemainingCount);
  }

  return (
    <FormSheet
      title={scanSessionText.sharedFields}
      message={scanSessionText.sharedFieldsHint}
      form={form}
      submitLabel={scanSessionText.registerUnits(remainingCount)}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <SharedUnitFields omittedNames={omittedNames} />
    </FormSheet>
  );
}
