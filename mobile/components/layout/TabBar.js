// The bottom tab bar. Each tab is as wide as its label needs, so that all six fit a narrow phone.
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { CONTENT_COLUMN, FONTS, RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useQueueCounts } from '../../hooks/queue.js';
import { tabText } from '../../locales/common.js';
import { queueText } from '../../locales/queue.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const ICONS_BY_ROUTE = {
  index: 'home',
  units: 'battery-half',
  scan: 'scan',
  shipments: 'boat',
  sites: 'location',
  profile: 'person-circle',
};

export const TAB_ROUTES = Object.keys(ICONS_BY_ROUTE);

function Tab({ routeName, isSelected, unsentCount = 0, failedCount, onPress }) {
  const { colors, tones } = useTheme();
  const label = tabText[routeName];
  const icon = ICONS_BY_ROUTE[routeName];
  const badgeColors = { color: colors.surface, backgroundColor: tones[failedCount > 0 ? 'danger' : 'warning'].text };

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unsentCount > 0 ? `${label}, ${queueText.unsentCount(unsentCount)}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && { backgroundColor: tones.accent.background }]}>
        {isSelected ? (
          <Icon name={icon} size={22} color={tones.accent.text} />
        ) : (
          <Icon name={`${icon}-outline`} size={22} />
        )}
        {unsentCount > 0 && (
          <Badge size={20} style={[styles.badge, badgeColors]}>
            {unsentCount}
          </Badge>
        )}
      </View>
      <Text variant="tabLabel" isSecondary={!isSelected}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const queueCounts = useQueueCounts();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => (
          <Tab
            key={name}
            routeName={name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
            {...(name === 'profile' && queueCounts)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tight, minHeight: SIZES.tallRow },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: 30,
    borderRadius: RADII.pill,
  },
  badge: { position: 'absolute', top: -4, right: 0, fontFamily: FONTS.bold, fontSize: 12 },
});
