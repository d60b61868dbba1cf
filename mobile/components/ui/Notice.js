// An inline message that explains a state and, when pressed, leads to its fix.
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `action` is the `{ label, icon, onPress }` of a button beside the message. */
export function Notice({ message, tone = 'neutral', icon = 'alert-circle', onPress, action }) {
  const { text, background } = useTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <Container onPress={onPress && (() => onPress())} style={[styles.content, onPress && styles.pressable]}>
        <Icon name={icon} size={18} color={text} />
        <Text variant="label" tone={tone} style={styles.message}>
          {message}
        </Text>
        {onPress && !action && <Icon name="chevron-forward" size={16} color={text} />}
      </Container>
      {action && <IconButton {...action} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden', borderRadius: RADII.input },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
  },
  pressable: { minHeight: SIZES.touchTarget },
  message: { flex: 1 },
});
