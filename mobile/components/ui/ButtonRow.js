// Buttons side by side, which wrap when their labels do not fit.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { Button } from './Button.js';

/** `buttons` are Button props; falsy elements are omitted. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1, maxWidth: '100%' },
});
