// A status: strong text on a soft background of the same hue, with an optional icon.
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.tight,
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: SPACING.small,
    rowGap: SPACING.tight,
  },
});
