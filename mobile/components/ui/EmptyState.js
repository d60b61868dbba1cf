// Fills a screen that has nothing to show, and says what to do next.
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../constants/design.js';
import { commonText } from '../../locales/common.js';
import { Button } from './Button.js';
import { IconTile } from './Icon.js';
import { Text } from './Text.js';

/** `action` is the props of a Button. */
export function EmptyState({ icon, tone = 'accent', title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text role="heading" variant="screenTitle" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text isSecondary style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

export function LoadingState() {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={32} aria-label={commonText.loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.section,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  button: { minWidth: 200, marginTop: SPACING.small },
});
