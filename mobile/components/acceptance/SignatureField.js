// A signature, bound to the enclosing form by `name`. Its pad is in a sheet, so scrolling the form cannot draw on it.
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/sheets.js';
import { acceptanceText } from '../../locales/acceptances.js';
import { ChoiceField, Field } from '../forms/Field.js';
import { Touchable } from '../ui/Touchable.js';
import { Signature } from './Signature.js';
import { SignatureSheet } from './SignatureSheet.js';

/** The form value is null until it is signed. */
export function SignatureField({ name, label }) {
  const { field, fieldState } = useController({ name });
  const { sheet, openSheet } = useSheet();
  const fieldProps = { label, error: fieldState.error };
  const openPad = () => openSheet(SignatureSheet, { title: label, onSign: field.onChange });

  return (
    <>
      {field.value ? (
        <Field {...fieldProps} hint={acceptanceText.signAgain}>
          <Touchable aria-label={label} onPress={openPad} style={styles.signature}>
            <Signature aria-hidden signature={field.value} />
          </Touchable>
        </Field>
      ) : (
        <ChoiceField {...fieldProps} icon="create-outline" placeholder={acceptanceText.tapToSign} onPress={openPad} />
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  signature: { flex: 1 },
});
