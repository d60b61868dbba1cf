// Reports a defect on a unit, or on the checklist item in the route's `itemId`.
import { defectSchema, hasFailedReading } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { CheckboxField } from '../components/forms/CheckboxField.js';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Row } from '../components/ui/Row.js';
import { Section } from '../components/ui/Section.js';
import { useDefectMutations } from '../hooks/defects.js';
import { useSchemaForm } from '../hooks/forms.js';
import { useUnit } from '../hooks/units.js';
import { readingText } from '../locales/checklists.js';
import { defectText } from '../locales/defects.js';

const formSchema = defectSchema.pick({ description: true, isBlocking: true });

function DefectForm({ unit, item }) {
  const { reportDefect } = useDefectMutations(unit);
  const entry = unit.checklistEntries.find(({ itemId }) => itemId === item?.id);
  const isFailedReading = hasFailedReading(entry);
  const form = useSchemaForm(formSchema, {
    description: isFailedReading ? readingText.defectDescription(entry.item, entry.measuredValue) : '',
    isBlocking: isFailedReading,
  });

  return (
    <FormScreen
      isQueued
      title={defectText.newDefect}
      form={form}
      submitLabel={defectText.report}
      onSubmit={(fields) => reportDefect({ ...fields, itemId: item?.id })}
      getSavedMessage={() => defectText.reported}
      getNextPath={({ id }) => `/units/${unit.id}/defects/${id}`}
    >
      <Section>
        <Row icon="battery-half" title={unit.serial} titleVariant="code" detail={item?.text ?? unit.model} />
      </Section>
      <TextField name="description" label={defectText.description} hint={defectText.photosHint} multiline />
      <CheckboxField name="isBlocking" label={defectText.isBlocking} hint={defectText.isBlockingHint} />
    </FormScreen>
  );
}

export function ReportDefectScreen() {
  const { unitId, itemId } = useLocalSearchParams();
  return (
    <QueryScreen title={defectText.newDefect} query={useUnit(unitId)}>
      {({ unit, templateItems }) => <DefectForm unit={unit} item={templateItems.find(({ id }) => id === itemId)} />}
    </QueryScreen>
  );
}
