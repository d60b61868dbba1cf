// The frame of every signed-in screen: header, status notices, content above the keyboard, and an optional footer.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { commonText } from '../../locales/common.js';
import { navigateBack } from '../../utils/navigation.js';
import { IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { StatusNotices } from './StatusNotices.js';

function ScreenHeader({ title, isTab, actions, onBack = navigateBack }) {
  // Equal sides centre the title. Large text needs the width instead.
  const sideButtonCount = useIsLargeText() ? 1 : Math.max(1, actions.length);
  const sideStyle = { minWidth: sideButtonCount * SIZES.touchTarget };
  return (
    <View style={styles.header}>
      {!isTab && (
        <View style={sideStyle}>
          <IconButton label={commonText.back} icon="arrow-back" onPress={onBack} />
        </View>
      )}
      <Text role="heading" variant={isTab ? 'tabTitle' : 'screenTitle'} style={isTab ? styles.tabTitle : styles.title}>
        {title}
      </Text>
      <View style={[styles.actions, sideStyle]}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

/** `actions` are IconButton props; falsy ones are omitted. The offline notice has `offlineMessage` or `updatedAt`. */
export function Screen({ title, isTab, actions = [], updatedAt, offlineMessage, footer, onBack, children }) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab.
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: isTab ? 0 : bottom, paddingLeft: left };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, padding]}>
        <ScreenHeader title={title} isTab={isTab} actions={actions.filter(Boolean)} onBack={onBack} />
        <StatusNotices updatedAt={updatedAt} offlineMessage={offlineMessage} />
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', minHeight: 64, padding: SPACING.small },
  tabTitle: { flex: 1, marginLeft: SPACING.medium },
  title: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row' },
  footer: { ...CONTENT_COLUMN, gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
});
