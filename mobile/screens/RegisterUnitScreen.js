// Registers a unit by hand, or from the scanned `code` in the route.
import { useRoute } from 'expo-router';
import { UnitForm } from '../components/units/UnitForm.js';
import { useUnitMutations } from '../hooks/units.js';
import { unitText } from '../locales/units.js';
import { getLabelFields } from '../utils/labelFields.js';

export function RegisterUnitScreen() {
  // useLocalSearchParams percent-decodes each parameter a second time, which would alter a scanned URL.
  const code = useRoute().params?.code;
  const { registerUnit } = useUnitMutations();

  return (
    <UnitForm
      title={unitText.newUnit}
      unit={typeof code === 'string' ? getLabelFields(code) : {}}
      submitLabel={unitText.register}
      onSubmit={registerUnit}
      getSavedMessage={({ serial }) => unitText.registered(serial)}
      getNextPath={({ id }) => `/units/${id}`}
    />
  );
}
