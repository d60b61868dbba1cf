// A pressable area that shows a ripple on Android and dims elsewhere.
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';

export function Touchable({ role = 'button', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [styles.clipped, style, pressed && Platform.OS !== 'android' && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
