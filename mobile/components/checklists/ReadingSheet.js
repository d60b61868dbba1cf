// Records a reading. One within the limits also ticks the item.
import { createTypedNumberSchema, isWithinLimits, readingSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { useAdapters } from '../../contexts/AppContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { readingText } from '../../locales/checklists.js';
import { FormSheet } from '../forms/FormSheet.js';
import { NumberField } from '../forms/TextField.js';

const formSchema = z.object({ measuredValue: createTypedNumberSchema(readingSchema) });

export function ReadingSheet({ item: { text, measurement }, onSave, onClose }) {
  const form = useSchemaForm(formSchema, { measuredValue: '' });
  const { haptics } = useAdapters();
  const { showWarning } = useFeedback();
  const canBeNegative = (measurement.minimum ?? -Infinity) < 0;

  async function saveReading({ measuredValue }) {
    const isPassed = isWithinLimits(measuredValue, measurement);
    await onSave(isPassed ? { measuredValue, done: true } : { measuredValue });
    if (isPassed) haptics.signalSuccess();
    else showWarning(readingText.outsideLimits);
  }

  return (
    <FormSheet
      title={readingText.add}
      message={text}
      form={form}
      submitLabel={readingText.save}
      onSubmit={saveReading}
      onClose={onClose}
    >
      <NumberField
        name="measuredValue"
        label={readingText.field}
        hint={readingText.limits(measurement)}
        suffix={measurement.unitSymbol}
        isSigned={canBeNegative}
        autoFocus
      />
    </FormSheet>
  );
}
