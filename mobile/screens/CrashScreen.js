// Shown when rendering throws. It is outside the providers, so it uses the light theme.
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState.js';
import { LIGHT_THEME } from '../constants/colors.js';
import { commonText, errorText } from '../locales/common.js';

export function CrashScreen({ retry }) {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        {...errorText.crash}
        action={{ label: commonText.retry, onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: LIGHT_THEME.colors.background },
});
