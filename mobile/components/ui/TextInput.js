// A borderless text input in the theme's colours, for use inside a field's frame.
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { FONTS, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export const EMAIL_INPUT_PROPS = { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false };
export const SERIAL_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  isCode: true,
};

export function TextInput({ isCode, style, ...props }) {
  const { colors, tones } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={tones.accent.text}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isCode && Boolean(props.value) && styles.code,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: SPACING.medium,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  code: { fontFamily: FONTS.monospace },
});
