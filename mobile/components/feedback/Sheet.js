// A bottom sheet. It is open while it is mounted.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SIZES, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { commonText } from '../../locales/common.js';
import { IconButton } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { Overlay } from './Overlay.js';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 160;
const DOUBLE_TAP_INTERVAL_MS = 350;

function useSlideOffset() {
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    const animation = Animated.timing(offset, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [offset]);
  return offset;
}

/** `children` scroll, unless `isFullHeight` gives them the whole sheet for a list of their own. */
export function Sheet({ title, footer, isFullHeight, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideOffset();
  const [openingTime] = useState(Date.now);
  useBackButton(onClose);
  if (!useIsFocused()) return null;

  // The second half of a double tap lands on the new sheet, where it would close it or confirm it unread.
  const isDoubleTap = () => Date.now() - openingTime < DOUBLE_TAP_INTERVAL_MS;
  const sheetStyle = { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom };
  return (
    <Overlay>
      <KeyboardAvoidingView
        aria-modal
        behavior="padding"
        onStartShouldSetResponderCapture={isDoubleTap}
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={[!isFullHeight && styles.fill, { minHeight: insets.top + SIZES.row }]}
        />
        <Animated.View
          role="dialog"
          style={[styles.sheet, isFullHeight && styles.fill, sheetStyle, { transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton label={commonText.close} icon="close" onPress={onClose} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.content, isFullHeight && styles.listFooter]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.small, paddingLeft: SPACING.gutter },
  listFooter: { paddingTop: SPACING.medium },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
