// The label, frame, hint and error message that every form field has.
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { commonText } from '../../locales/common.js';
import { IconButton } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function Field({ label, hint, error, isOptional, isFocused, children }) {
  const { colors, tones } = useTheme();
  const idleColor = isFocused ? tones.accent.text : colors.outline;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" isSecondary style={styles.text}>
        {isOptional ? commonText.optionalLabel(label) : label}
      </Text>
      <View
        style={[styles.frame, { backgroundColor: colors.surface, borderColor: error ? tones.danger.text : idleColor }]}
      >
        {children}
      </View>
      {error && (
        <Text role="alert" variant="label" tone="danger" style={styles.text}>
          {error.message}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="detail" isSecondary style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A field whose value is chosen elsewhere, in a sheet or a picker. With `onClear`, the value can be removed. */
export function ChoiceField({
  text,
  textVariant,
  placeholder = commonText.choose,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}) {
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={label}
        aria-valuetext={text || placeholder}
        onPress={() => onPress()}
        style={styles.choice}
      >
        <Text variant={text ? textVariant : 'body'} isSecondary={!text} numberOfLines={3} style={styles.choiceText}>
          {text || placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {Boolean(text) && onClear && <IconButton label={commonText.clearField(label)} icon="close" onPress={onClear} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { marginHorizontal: SPACING.tight },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.small,
    padding: SPACING.medium,
  },
  choiceText: { flex: 1 },
});
