// A chip that selects or opens a filter, and a scrolling row of them.
import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, isSelected = false, hasMenu, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? colors.surface : colors.text;
  const backgroundColor = isSelected ? colors.text : colors.surface;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor, borderColor: colors.border }]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** One chip for each of `values`, labelled from `names`. With `noneLabel`, the first chip selects undefined. */
export function ChoiceChips({ values, names, noneLabel, selectedValue, onSelect }) {
  return (
    <ChipRow>
      {noneLabel && <Chip label={noneLabel} isSelected={!selectedValue} onPress={() => onSelect(undefined)} />}
      {values.map((value) => (
        <Chip key={value} label={names[value]} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 260,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
