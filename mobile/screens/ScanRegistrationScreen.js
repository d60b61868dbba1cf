// Scans the labels of new units, then registers them all with the details that they share.
import { getCodeKey, serialSchema } from '@cellhaul/domain';
import { router } from 'expo-router';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useBulkResult } from '../components/bulk/useBulkResult.js';
import { FormSheet } from '../components/forms/FormSheet.js';
import { getUnitFormValues, SharedUnitFields, unitFormSchema } from '../components/units/UnitForm.js';
import { useServices } from '../contexts/UserContext.js';
import { useSelectionOpener } from '../hooks/bulkActions.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { useSheet } from '../hooks/sheets.js';
import { useUnitMutations } from '../hooks/units.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { requestForEachUnit } from '../services/sequentialRequests.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { getCodeLabel, getLabelFields } from '../utils/labelFields.js';

const sharedFieldsSchema = unitFormSchema.omit({ serial: true, qrCode: true, sitePosition: true });

/** Returns the fields that have the same value on all of `labels`. */
function getCommonFields(labels) {
  return Object.fromEntries(
    Object.entries(labels[0]).filter(([name, value]) => labels.every((label) => label[name] === value)),
  );
}

/** Calls `onSubmit(getUnitFields)`. A field on which the labels differ keeps each label's own value. */
function SharedFieldsSheet({ labels, onSubmit, onClose }) {
  const commonFields = getCommonFields(labels);
  const form = useSchemaForm(sharedFieldsSchema, getUnitFormValues(commonFields));

  function submitFields(sharedFields) {
    const isOwnField = ([name]) => !(name in commonFields && name in sharedFields);
    return onSubmit((label) => ({ ...sharedFields, ...Object.fromEntries(Object.entries(label).filter(isOwnField)) }));
  }

  return (
    <FormSheet
      title={scanSessionText.sharedFields}
      message={scanSessionText.sharedFieldsHint}
      form={form}
      submitLabel={scanSessionText.registerUnits(labels.length)}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <SharedUnitFields />
    </FormSheet>
  );
}

export function ScanRegistrationScreen() {
  const services = useServices();
  const session = useScanSession('register');
  const { registerUnit } = useUnitMutations();
  const openSelection = useSelectionOpener();
  const { sheet, openSheet } = useSheet();
  const { resultSheet, showResult } = useBulkResult();

  async function resolveScan(code) {
    const fields = getLabelFields(code);
    const { unit } = await lookUpUnit(services, code);
    if (unit) return { label: unit.serial, refusal: scanSessionText.alreadyRegistered };
    if (!serialSchema.safeParse(fields.serial).success)
      return { label: getCodeLabel(code), refusal: scanSessionText.noSerial };
    return { id: getCodeKey(fields.serial), label: fields.serial, fields };
  }

  /** Each scan is removed once its unit is registered, so that an interrupted run continues where it stopped. */
  async function registerScannedUnits(getUnitFields) {
    const scans = await session.loadScans();
    const registeredUnits = [];
    const result = await requestForEachUnit(
      scans.map(({ fields }) => getUnitFields(fields)),
      async (unitFields, index) => {
        registeredUnits.push(await registerUnit(unitFields));
        await session.removeScans([scans[index]]);
        return registeredUnits.at(-1);
      },
    );
    if (showResult(result)) openSelection(registeredUnits, router.replace);
  }

  const enterSharedFields = () =>
    openSheet(SharedFieldsSheet, { labels: session.scans.map(({ fields }) => fields), onSubmit: registerScannedUnits });
  return (
    <>
      <ContinuousScanner
        title={scanSessionText.modes.register}
        session={session}
        resolveScan={resolveScan}
        isPaused={sheet !== null || resultSheet !== null}
        finishButton={{ onPress: enterSharedFields }}
      />
      {sheet}
      {resultSheet}
    </>
  );
}
