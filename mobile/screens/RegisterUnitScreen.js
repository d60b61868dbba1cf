// Registers a unit by hand, or from the scanned `code` in the route.
import { router, useLocalSearchParams } from 'expo-router';
import { UnitForm } from '../components/units/UnitForm.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useUnitMutations } from '../hooks/units.js';
import { unitText } from '../locales/units.js';
import { getLabelFields } from '../utils/labelFields.js';
import { decodeRouteText } from '../utils/navigation.js';

export function RegisterUnitScreen() {
  const { code } = useLocalSearchParams();
  const { registerUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  function openRegisteredUnit(unit) {
    showSuccess(unitText.registered(unit.serial));
    router.replace(`/units/${unit.id}`);
  }

  return (
    <UnitForm
      title={unitText.newUnit}
      unit={code ? getLabelFields(decodeRouteText(code)) : {}}
      submitLabel={unitText.register}
      onSubmit={registerUnit}
      onSaved={openRegisteredUnit}
    />
  );
}
