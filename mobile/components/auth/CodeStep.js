// The second step of signing in: the six-digit code, typed, pasted or filled in by the phone.
import { codeRequestSchema, codeVerificationSchema, SIGN_IN_CODE_LENGTH } from '@cellhaul/domain';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/design.js';
import { useAppContext } from '../../contexts/AppContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { useSchemaForm, useSubmit } from '../../hooks/forms.js';
import { signInText } from '../../locales/accounts.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { TextField } from '../forms/TextField.js';
import { ButtonRow } from '../ui/ButtonRow.js';

/** Input into a field that holds a whole `currentCode` starts a new code, so that a wrong one need not be deleted. */
function extractCode(text, currentCode) {
  const digits = text.replace(/\D/g, '');
  const isNewCode = currentCode.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  return (isNewCode ? digits.replace(currentCode, '') : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

export function CodeStep({ email, onChangeEmail }) {
  const { sessionService } = useAppContext();
  const { showSuccess, showError } = useFeedback();
  const form = useSchemaForm(codeVerificationSchema, { email, code: '' });
  const submitForm = useSubmit(form, ({ code }) => sessionService.verifyCode(email, code));
  const resendForm = useSchemaForm(codeRequestSchema, { email });
  const resendCode = useSubmit(resendForm, () => {
    form.reset();
    return sessionService.requestCode(email).then(() => showSuccess(signInText.resent), showError);
  });
  useBackButton(onChangeEmail);

  /** The field has no maxLength, which would cut a pasted "123 456" before its space is removed. */
  function changeCode(text) {
    const code = extractCode(text, form.getValues('code'));
    const isChanged = code !== form.getValues('code');
    form.setValue('code', code);
    if (isChanged && code.length === SIGN_IN_CODE_LENGTH) submitForm();
  }

  return (
    <FormProvider {...form}>
      <TextField
        name="code"
        label={signInText.code}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        style={styles.code}
      />
      <SubmitButton form={form} label={signInText.signIn} onPress={submitForm} />
      <ButtonRow
        buttons={[
          {
            label: signInText.resend,
            tone: 'neutral',
            isLoading: resendForm.formState.isSubmitting,
            onPress: resendCode,
          },
          { label: signInText.changeEmail, tone: 'neutral', onPress: onChangeEmail },
        ]}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.monospace, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
