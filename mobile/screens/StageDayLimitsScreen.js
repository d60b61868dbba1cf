// Sets how many days a unit may stay in each stage.
import { createTypedNumberSchema, DAY_LIMIT_STAGES, dayLimitSchema, STAGE_NAMES } from '@cellhaul/domain';
import { z } from 'zod';
import { FormScreen } from '../components/forms/FormScreen.js';
import { TextField } from '../components/forms/TextField.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Notice } from '../components/ui/Notice.js';
import { useStageDayLimitMutations, useStageDayLimits } from '../hooks/attention.js';
import { useSchemaForm } from '../hooks/forms.js';
import { dayLimitText } from '../locales/attention.js';

const formSchema = z.record(z.enum(DAY_LIMIT_STAGES), createTypedNumberSchema(dayLimitSchema));

function DayLimitForm({ limits }) {
  const form = useSchemaForm(
    formSchema,
    Object.fromEntries(DAY_LIMIT_STAGES.map((stage) => [stage, String(limits[stage] ?? '')])),
  );
  const { updateDayLimits } = useStageDayLimitMutations();
  return (
    <FormScreen title={dayLimitText.title} form={form} onSubmit={(_values, changes) => updateDayLimits(changes)}>
      <Notice icon="information-circle" message={dayLimitText.explanation} />
      {DAY_LIMIT_STAGES.map((stage) => (
        <TextField
          key={stage}
          name={stage}
          label={STAGE_NAMES[stage]}
          suffix={dayLimitText.days}
          keyboardType="number-pad"
        />
      ))}
    </FormScreen>
  );
}

export function StageDayLimitsScreen() {
  return (
    <QueryScreen title={dayLimitText.title} query={useStageDayLimits()}>
      {(limits) => <DayLimitForm limits={limits} />}
    </QueryScreen>
  );
}
