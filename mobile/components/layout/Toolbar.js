// The fixed area between a header and the scrolling content, for a search field, chips and notices.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/design.js';

export function Toolbar({ children }) {
  return Children.toArray(children).length > 0 && <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { ...CONTENT_COLUMN, gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
});
