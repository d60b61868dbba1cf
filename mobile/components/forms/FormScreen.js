// A screen that holds one form. Leaving it with unsaved changes asks first.
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useDiscardConfirmation, useSubmit } from '../../hooks/forms.js';
import { commonText } from '../../locales/common.js';
import { navigateBack } from '../../utils/navigation.js';
import { Screen } from '../layout/Screen.js';
import { ScrollContent } from '../layout/ScrollContent.js';
import { Notice } from '../ui/Notice.js';
import { SubmitButton } from './SubmitButton.js';

/**
 * `onSubmit(values, changes)` saves, or resolves false to stay on the form. `changes` has only the edited fields, so
 * that saving them does not overwrite what someone else changed meanwhile. `getSavedMessage(result)` is then shown,
 * and the screen goes to `getNextPath(result)`, or back. `isQueued` marks a form that can be saved offline.
 */
export function FormScreen({
  title,
  form,
  submitLabel = commonText.save,
  onSubmit,
  getSavedMessage,
  getNextPath,
  isQueued,
  children,
}) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, isSubmitting, dirtyFields, errors } = useFormState({ control: form.control });
  const isSaved = useRef(false);

  async function saveValues(values) {
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    const result = await onSubmit(values, changes);
    if (result === false || !navigation.isFocused()) return;

    isSaved.current = true;
    showSuccess(getSavedMessage?.(result) ?? commonText.saved);
    if (getNextPath) router.replace(getNextPath(result));
    else navigateBack();
  }
  const submitForm = useSubmit(form, saveValues);

  usePreventRemove(isDirty, async ({ data }) => {
    // A save in progress cannot be discarded, and its failure needs the form.
    if (isSaved.current || (!isSubmitting && (await confirmDiscard()))) navigation.dispatch(data.action);
  });

  // The invalid field can be scrolled out of view.
  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');
  const footer = (
    <>
      {hasFieldError && <Notice tone="danger" message={commonText.checkFields} />}
      <SubmitButton form={form} label={submitLabel} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={title}
      offlineMessage={isQueued ? commonText.offlineQueued : commonText.offlineUnavailable}
      footer={footer}
    >
      <ScrollContent>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollContent>
    </Screen>
  );
}
