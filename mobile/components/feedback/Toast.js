// A brief message above the tab bar and the keyboard, with an optional action.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/design.js';

const MINIMUM_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 70;
const DURATION_WITH_ACTION_MS = 7000;

/** It stays mounted, because KeyboardAvoidingView does not detect a keyboard that is already open. */
export function ToastHost({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      <View style={styles.host}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function Toast({ message, action, onDismiss }) {
  const readingTimeMs = Math.max(MINIMUM_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
  return (
    <View style={[styles.host, !action && styles.untouchable]}>
      <Snackbar
        visible
        duration={action ? DURATION_WITH_ACTION_MS : readingTimeMs}
        action={action && { label: action.label, onPress: () => action.onPress() }}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  // The wrapper has the width limit: on iOS a Snackbar that is centred within it shrinks to no width.
  wrapper: { bottom: 76, alignSelf: 'center', maxWidth: 552 },
  toast: { marginHorizontal: SPACING.gutter, borderRadius: RADII.button },
});
