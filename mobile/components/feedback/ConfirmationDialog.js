// Asks before something that cannot be undone.
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/design.js';
import { commonText } from '../../locales/common.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Text } from '../ui/Text.js';

export function ConfirmationDialog({ title, message, confirmLabel, onAnswer }) {
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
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
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '90%', borderRadius: RADII.card },
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
