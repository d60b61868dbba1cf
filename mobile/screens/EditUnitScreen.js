// Edits a unit's specifications, label and site.
import { getCodeKey } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { UnitForm } from '../components/units/UnitForm.js';
import { useUnit, useUnitMutations } from '../hooks/units.js';
import { unitText } from '../locales/units.js';

/** Returns `qrCode`, or null when it is only the serial, so that the stored code follows a corrected serial. */
function getDistinctLabelCode({ qrCode, serial }) {
  return getCodeKey(qrCode) === getCodeKey(serial) ? null : qrCode;
}

export function EditUnitScreen() {
  const query = useUnit(useLocalSearchParams().unitId);
  const { updateUnit } = useUnitMutations();
  return (
    <QueryScreen title={unitText.edit} query={query}>
      {({ unit }) => (
        <UnitForm
          title={unitText.edit}
          unit={{ ...unit, qrCode: getDistinctLabelCode(unit) }}
          onSubmit={(_values, changes) => updateUnit(unit, changes)}
        />
      )}
    </QueryScreen>
  );
}
