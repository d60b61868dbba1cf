// A bottom sheet that holds a short form, and closes once it is saved. Closing it with unsaved changes asks first.
import { FormProvider, useFormState } from 'react-hook-form';
import { useDiscardConfirmation, useSubmit } from '../../hooks/forms.js';
import { Sheet } from '../feedback/Sheet.js';
import { Text } from '../ui/Text.js';
import { SubmitButton } from './SubmitButton.js';

export function FormSheet({ title, message, form, submitLabel, submitTone, onSubmit, onClose, children }) {
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = useSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  async function handleClose() {
    // A save in progress cannot be discarded, and its failure needs the form.
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      footer={<SubmitButton form={form} label={submitLabel} tone={submitTone} onPress={submitForm} />}
      onClose={handleClose}
    >
      {message && <Text isSecondary>{message}</Text>}
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
