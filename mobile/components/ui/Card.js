// A bordered card, and the actions that a detail screen's header card holds.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const DEFAULT_ACTION_WIDTH = 70;

export function Card({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      {children}
    </View>
  );
}

function ActionTiles({ actions, actionWidth = DEFAULT_ACTION_WIDTH }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const actionStyle = [styles.action, { flexBasis: actionWidth * fontScale, backgroundColor: colors.raised }];
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, isLoading, onPress }) => (
        <Touchable key={label} aria-label={label} disabled={isLoading} onPress={() => onPress()} style={actionStyle}>
          {isLoading ? <ActivityIndicator size={22} /> : <Icon name={icon} size={22} color={colors.text} />}
          <Text variant="badge" style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * `actions` are `{ label, icon, onPress, isLoading? }`; falsy elements are omitted. `primaryAction`, which can be one
 * of them, is the next step and gets the large button.
 */
export function CardActions({ primaryAction, actions, actionWidth }) {
  const otherActions = actions.filter((action) => action && action !== primaryAction);
  return (
    <>
      {primaryAction && (
        <Button label={primaryAction.label} isLoading={primaryAction.isLoading} onPress={primaryAction.onPress} />
      )}
      {otherActions.length > 0 && <ActionTiles actions={otherActions} actionWidth={actionWidth} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium, padding: SPACING.card, borderWidth: 1, borderRadius: RADII.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: SIZES.tallRow,
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.input,
  },
  actionLabel: { textAlign: 'center' },
});
