// A field that picks one of a few options with the platform's picker, bound to the enclosing form by `name`.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FONTS, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { ChoiceField, Field } from './Field.js';

/** `options` are `{ value, label }`, with string values. */
export function PickerField({ name, options, ...fieldProps }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ name });
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      testID={`${name}-picker`}
      accessibilityLabel={isWheel ? undefined : fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [styles.dropdown, { color: colors.text, backgroundColor: colors.surface }]}
    >
      {options.map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps} error={fieldState.error}>
        {picker}
      </Field>
    );
  }

  // The iOS picker is a tall wheel, so it appears below the field only while it is in use.
  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }
  const selectedOption = options.find(({ value }) => value === field.value);
  return (
    <View>
      <ChoiceField {...fieldProps} text={selectedOption?.label} error={fieldState.error} onPress={toggleWheel} />
      {isWheelOpen && picker}
    </View>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    marginHorizontal: Platform.select({ android: 0, default: SPACING.small }),
    borderWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
});
