// A field for a typed serial, which also takes the input of a handheld scanner.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { scannerText } from '../../locales/scanner.js';
import { IconButton } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { SERIAL_INPUT_PROPS, TextInput } from '../ui/TextInput.js';

export function ManualCodeField({ isBusy, onSubmit }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');

  function submitCode(code) {
    setText('');
    if (code.trim() !== '') onSubmit(code.trim());
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon name="keypad-outline" />
      <TextInput
        {...SERIAL_INPUT_PROPS}
        aria-label={scannerText.manualField}
        placeholder={isLargeText ? scannerText.shortManualField : scannerText.manualField}
        value={text}
        onChangeText={setText}
        returnKeyType="go"
        // The field keeps the focus for a handheld scanner's next code. Its Enter can arrive before `text` is updated.
        submitBehavior="submit"
        onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      />
      <IconButton
        label={scannerText.submitCode}
        icon="arrow-forward"
        color={colors.onAccent}
        isLoading={isBusy}
        onPress={() => submitCode(text)}
        style={!isBusy && { backgroundColor: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tight,
    paddingLeft: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
