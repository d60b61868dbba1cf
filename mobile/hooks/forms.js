// Validates a form with a zod schema, and shows the server's refusal beside the field that caused it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { commonText } from '../locales/common.js';
import { announceMessage } from '../utils/accessibility.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import { joinDetails } from '../utils/formatting.js';

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Returns a function that validates `form` and calls `onSubmit(values)`. A failure leaves the form filled in. */
export function useSubmit(form, onSubmit) {
  const { haptics } = useAdapters();
  // A second tap can arrive before the button re-renders as disabled.
  const isSubmitting = useRef(false);

  function showFailure(error) {
    const message = getErrorMessage(error);
    haptics.signalError();
    announceMessage(message);
    const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(([name]) => name in form.getValues());
    for (const [name, text] of fieldErrors) form.setError(name, { message: text }, { shouldFocus: true });
    if (fieldErrors.length === 0) form.setError('root', { message });
  }

  function signalInvalidFields(errors) {
    haptics.signalWarning();
    announceMessage(joinDetails(...Object.values(errors).map(({ message }) => message)));
  }

  return async function submitForm() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const validateAndSubmit = form.handleSubmit((values) => onSubmit(values), signalInvalidFields);
    await validateAndSubmit().catch(showFailure);
    isSubmitting.current = false;
  };
}

/** Returns a function that resolves true if the user agrees to discard what they have typed. */
export function useDiscardConfirmation() {
  const { askConfirmation } = useFeedback();
  return () => askConfirmation(commonText.discardChanges);
}
