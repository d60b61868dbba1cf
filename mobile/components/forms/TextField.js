// Text and number fields, bound to the enclosing form by `name`.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { Text } from '../ui/Text.js';
import { TextInput } from '../ui/TextInput.js';
import { Field } from './Field.js';

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function TextField({ name, label, hint, isOptional, suffix, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error} isFocused={isFocused}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {suffix && (
        <Text isSecondary style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </Field>
  );
}

/** The form value is the typed text; `createTypedNumberSchema` parses it. */
export function NumberField({ isSigned, ...props }) {
  return <TextField keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'} autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  suffix: { paddingRight: SPACING.medium },
});
