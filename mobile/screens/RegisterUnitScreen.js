// Registers a unit by hand, or from the scanned `code` in the route.
import { useLocalSearchParams } from 'expo-router';
import { UnitForm } from '../components/units/UnitForm.js';
import { useUnitMutations } from '../hooks/units.js';
import { unitText } from '../locales/units.js';
import { getLabelFields } from '../utils/labelFields.js';
import { decodeRouteText } from '../utils/navigation.js';

export function RegisterUnitScreen() {
  const { code } = useLocalSearchParams();
  const { registerUnit } = useUnitMutations();

  return (
    <UnitForm
      title={unitText.newUnit}
      unit={code ? getLabelFields(decodeRouteText(code)) : {}}
      submitLabel={unitText.register}
      onSubmit={registerUnit}
      getSavedMessage={({ serial }) => unitText.registered(serial)}
      getNextPath={({ id }) => `/units/${id}`}
    />
  );
}
