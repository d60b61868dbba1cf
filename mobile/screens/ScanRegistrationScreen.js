// Scans the labels of new units, then registers them all with the details that they share.
import { getCodeKey, unitSchema } from '@cellhaul/domain';
import { router, useNavigation } from 'expo-router';
import { useBulkResult } from '../components/bulk/useBulkResult.js';
import { SharedFieldsSheet } from '../components/bulk/SharedFieldsSheet.js';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useServices } from '../contexts/UserContext.js';
import { useSelectionOpener } from '../hooks/bulkActions.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { useSheet } from '../hooks/sheets.js';
import { useUnitMutations } from '../hooks/units.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { requestForEachUnit } from '../services/sequentialRequests.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { getCodeLabel, getLabelFields } from '../utils/labelFields.js';

/** A value outside a unit's limits is omitted, so that the shared value replaces it. */
function getValidLabelFields(code) {
  const isValid = ([name, value]) => unitSchema.shape[name].safeParse(value).success;
  return Object.fromEntries(Object.entries(getLabelFields(code)).filter(isValid));
}

async function resolveLabelScan(services, code) {
  const { unit, failure } = await lookUpUnit(services, code);
  if (unit) return { label: unit.serial, refusal: scanSessionText.alreadyRegistered };

  const fields = getValidLabelFields(code);
  if (!fields.serial) return { label: getCodeLabel(code), refusal: scanSessionText.noSerial };
  return { id: getCodeKey(fields.serial), label: fields.serial, fields, isUnchecked: failure === 'notCached' };
}

export function ScanRegistrationScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const session = useScanSession('register');
  const { registerUnit } = useUnitMutations();
  const openSelection = useSelectionOpener();
  const { sheet, openSheet } = useSheet();
  const { resultSheet, showResult } = useBulkResult();

  /** A scan is removed once its unit is registered, so that an interrupted run continues where it stopped. */
  async function registerScannedUnit(unitFields) {
    const removeScan = () => session.removeScans([{ id: getCodeKey(unitFields.serial) }]);
    try {
      const unit = await registerUnit(unitFields);
      await removeScan();
      return unit;
    } catch (error) {
      if (error.code === 'UNIT_ALREADY_REGISTERED') await removeScan();
      throw error;
    }
  }

  function enterSharedFields() {
    const unitsBySerial = new Map();

    async function registerUnits(units, setRemainingCount) {
      const remainingUnits = units.filter(({ serial }) => !unitsBySerial.has(serial));
      const { refusals } = await requestForEachUnit(remainingUnits, async (unitFields, index) => {
        setRemainingCount(remainingUnits.length - index);
        unitsBySerial.set(unitFields.serial, await registerScannedUnit(unitFields));
      });

      const registeredUnits = [...unitsBySerial.values()];
      const result = { succeededUnitIds: registeredUnits.map(({ id }) => id), refusals };
      if (showResult(result) && navigation.isFocused()) openSelection(registeredUnits, router.replace);
    }
    openSheet(SharedFieldsSheet, { labels: session.scans.map(({ fields }) => fields), onSubmit: registerUnits });
  }

  return (
    <>
      <ContinuousScanner
        title={scanSessionText.modes.register}
        session={session}
        resolveScan={(code) => resolveLabelScan(services, code)}
        isPaused={sheet !== null || resultSheet !== null}
        finishButton={{ onPress: enterSharedFields }}
      />
      {sheet}
      {resultSheet}
    </>
  );
}
