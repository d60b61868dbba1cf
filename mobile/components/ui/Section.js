// A labelled group of rows in one bordered surface.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Text } from './Text.js';

export function SectionLabel({ children }) {
  return (
    <Text role="heading" variant="label" isSecondary style={styles.label}>
      {children}
    </Text>
  );
}

/** Renders nothing when it has no rows. */
export function Section({ title, children }) {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View>
      {title && <SectionLabel>{title}</SectionLabel>}
      <View style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: SPACING.tight, marginVertical: SPACING.small },
  group: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.group },
});
