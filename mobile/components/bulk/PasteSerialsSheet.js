// Selects the units whose serials the user pastes, and names the serials that match none.
import { codeListSchema, createFieldError } from '@cellhaul/domain';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useCodeResolver } from '../../hooks/bulkActions.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { selectionText } from '../../locales/bulkActions.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';
import { Button } from '../ui/Button.js';
import { SERIAL_INPUT_PROPS } from '../ui/TextInput.js';

const formSchema = z.object({
  codes: z
    .string()
    .transform((text) => text.split(/[\s,;"]+/).filter(Boolean))
    .pipe(codeListSchema.shape.codes),
});

export function PasteSerialsSheet({ onSelect, onClose }) {
  const form = useSchemaForm(formSchema, { codes: '' });
  const resolveCodes = useCodeResolver();
  const [foundUnits, setFoundUnits] = useState([]);

  // The found units belong to the text that was submitted.
  useEffect(() => form.watch(() => setFoundUnits([])).unsubscribe, [form]);

  async function findUnits({ codes }) {
    const { units, notFoundCodes, notAssignedCodes } = await resolveCodes(codes);
    const unresolvedCodes = [...notFoundCodes, ...notAssignedCodes];
    if (unresolvedCodes.length === 0) return onSelect(units);

    setFoundUnits(units);
    throw createFieldError({ codes: selectionText.unresolvedCodes(unresolvedCodes) });
  }

  function selectFoundUnits() {
    onClose();
    onSelect(foundUnits);
  }

  return (
    <FormSheet
      title={selectionText.paste}
      form={form}
      submitLabel={selectionText.findUnits}
      onSubmit={findUnits}
      onClose={onClose}
    >
      <TextField
        name="codes"
        label={selectionText.pasteField}
        hint={selectionText.pasteHint}
        {...SERIAL_INPUT_PROPS}
        multiline
        autoFocus
      />
      {foundUnits.length > 0 && (
        <Button label={selectionText.proceed(foundUnits.length)} tone="accent" onPress={selectFoundUnits} />
      )}
    </FormSheet>
  );
}
