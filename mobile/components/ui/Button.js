// Buttons with a label, and with an icon alone.
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Without a `tone` it is the screen's primary button. `onPress` is called with no argument. */
export function Button({ label, icon, tone, isLoading, isDisabled, onPress, style }) {
  const { colors, tones } = useTheme();
  const { text, background } = tones[tone] ?? { text: colors.onAccent, background: colors.accent };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }, isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator size={18} color={text} />}
      {icon && !isLoading && <Icon name={icon} color={text} />}
      <Text variant="button" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, color, isLoading, isDisabled, onPress, style }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isDisabled && styles.disabled, style]}
    >
      {isLoading ? <ActivityIndicator size={20} /> : <Icon name={icon} size={24} color={color ?? colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.4 },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
  },
});
