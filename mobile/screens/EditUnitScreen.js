// Edits a unit's specifications, label and site.
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { UnitForm } from '../components/units/UnitForm.js';
import { useUnit, useUnitMutations } from '../hooks/units.js';
import { unitText } from '../locales/units.js';
import { getDistinctLabelCode } from '../utils/labelFields.js';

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
