// Asks before something that cannot be undone.
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/design.js';
import { commonText } from '../../locales/common.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Text } from '../ui/Text.js';

const MAX_WIDTH = 420;

export function ConfirmationDialog({ title, message, confirmLabel, onAnswer }) {
  const { width, height } = useWindowDimensions();
  // On iOS the dialog is two nested views, which would each apply a percentage.
  const size = { width: Math.min(width * 0.88, MAX_WIDTH), maxHeight: height * 0.8 };
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={[styles.dialog, size]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text isSecondary>{message}</Text>
        <ButtonRow
          buttons={[
            { label: commonText.cancel, tone: 'neutral', onPress: () => onAnswer(false) },
            { label: confirmLabel, tone: 'danger', onPress: () => onAnswer(true) },
          ]}
        />
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADII.card },
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
