// The rows of a section or a list.
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { Icon, IconTile } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const SELECTION_ICONS = { checkbox: ['square-outline', 'checkbox'], radio: ['ellipse-outline', 'checkmark-circle'] };

function SelectionIcon({ role, isChecked }) {
  const { colors, tones } = useTheme();
  const [uncheckedIcon, checkedIcon] = SELECTION_ICONS[role];
  if (isChecked) return <Icon name={checkedIcon} size={26} color={tones.accent.text} />;
  return <Icon name={uncheckedIcon} size={26} color={colors.outline} />;
}

/**
 * `role` 'checkbox' or 'radio' makes the row a choice that shows `isChecked`. `children` appear below the text.
 * `badge` ends the title's line, in place of the chevron. `control` is a button of its own, beside the pressable area.
 */
export function Row({
  title,
  titleVariant,
  badge,
  detail,
  icon,
  tone,
  value,
  role,
  isChecked,
  control,
  onPress,
  children,
}) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.wrapper}>
      <Container role={role} aria-checked={isChecked} onPress={onPress && (() => onPress())} style={styles.row}>
        {icon && !isLargeText && <IconTile name={icon} tone={tone} />}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant={titleVariant} style={styles.wrappingText}>
              {title}
            </Text>
            {badge}
          </View>
          {Boolean(detail) && (
            <Text variant="detail" isSecondary>
              {detail}
            </Text>
          )}
          {children}
        </View>
        {value !== undefined && <Text variant="button">{value}</Text>}
        {role && <SelectionIcon role={role} isChecked={isChecked} />}
        {onPress && !role && !control && !badge && <Icon name="chevron-forward" size={16} />}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

export function ValueRow({ label, value, valueVariant }) {
  return (
    <View accessible style={styles.valueRow}>
      <Text isSecondary>{label}</Text>
      <Text selectable variant={valueVariant} style={styles.wrappingText}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1, gap: 3 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
  },
  control: { flexDirection: 'row', paddingRight: SPACING.small },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gutter,
    padding: SPACING.gutter,
  },
  wrappingText: { maxWidth: '100%' },
});
