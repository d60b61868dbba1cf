// The scrolling content of a screen, with pull-to-refresh when it shows a query.
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useServices } from '../../contexts/UserContext.js';
import { QueryFallback } from './QueryFallback.js';

/** On Android a ScrollView passes itself to its refresh control as `children`, so all props are forwarded. */
export function ScreenRefreshControl(props) {
  const { colors, tones } = useTheme();
  const { refreshScreen } = useServices();
  // The native control stops unless `refreshing` is true in the render that follows onRefresh; useTask's state is later.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    refreshScreen().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={tones.accent.text}
      colors={[tones.accent.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export function ScrollContent(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

/** `children` is a function of the query's data. */
export function QueryContent({ query, children, ...props }) {
  return (
    <ScrollContent refreshControl={<ScreenRefreshControl />} {...props}>
      {query.data ? children(query.data) : <QueryFallback query={query} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.medium,
    paddingTop: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.section,
  },
});
