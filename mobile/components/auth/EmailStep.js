// The first step of signing in: the e-mail address.
import { codeRequestSchema } from '@cellhaul/domain';
import { FormProvider } from 'react-hook-form';
import { useAppContext } from '../../contexts/AppContext.js';
import { useSchemaForm, useSubmit } from '../../hooks/forms.js';
import { signInText } from '../../locales/accounts.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { TextField } from '../forms/TextField.js';
import { EMAIL_INPUT_PROPS } from '../ui/TextInput.js';

export function EmailStep({ initialEmail, onCodeSent }) {
  const { sessionService } = useAppContext();
  const form = useSchemaForm(codeRequestSchema, { email: initialEmail });
  const submitForm = useSubmit(form, async ({ email }) => {
    await sessionService.requestCode(email);
    onCodeSent(email);
  });

  return (
    <FormProvider {...form}>
      <TextField
        name="email"
        label={signInText.email}
        hint={signInText.emailHint}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton form={form} label={signInText.sendCode} onPress={submitForm} />
    </FormProvider>
  );
}
