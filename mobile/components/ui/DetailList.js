// A row's details, each with an icon. They share a line where they fit, and otherwise wrap whole.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** `details` are `{ icon, text }`; falsy elements are omitted. */
export function DetailList({ details }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {details.filter(Boolean).map(({ icon, text }) => (
        <View key={icon} style={styles.detail}>
          {!isLargeText && <Icon name={icon} size={16} />}
          <Text variant="detail" isSecondary style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium, rowGap: 2 },
  detail: { flexDirection: 'row', gap: SPACING.tight, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
