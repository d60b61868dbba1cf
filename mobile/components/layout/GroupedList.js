// A virtualized list whose rows form bordered groups, with paging, pull-to-refresh and its empty states.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsOnline } from '../../hooks/queries.js';
import { commonText } from '../../locales/common.js';
import { EmptyState, LoadingState } from '../ui/EmptyState.js';
import { SectionLabel } from '../ui/Section.js';
import { QueryContent, ScreenRefreshControl } from './ScrollContent.js';

// By default FlashList keeps the first visible row in place, which hides the rows that a new filter adds above it.
const NO_SCROLL_ANCHORING = { disabled: true };

function getItemId({ id }) {
  return String(id);
}

function ListEmptyState({ isFiltered, emptyState }) {
  const isOnline = useIsOnline();
  if (!isFiltered) return emptyState ? <EmptyState {...emptyState} /> : null;
  return <EmptyState icon="search" {...(isOnline ? commonText.noMatches : commonText.noMatchesOffline)} />;
}

/** `query.data` is the items. `getGroup(item)` returns `{ id, title }`; items of a group must be adjacent. */
export function GroupedList({ query, header, isFiltered, emptyState, getGroup, getKey = getItemId, renderItem }) {
  const { colors } = useTheme();
  const items = query.data;

  if (!items?.length) {
    return (
      <QueryContent query={query}>
        {() => (
          <>
            {header}
            <ListEmptyState isFiltered={isFiltered} emptyState={emptyState} />
          </>
        )}
      </QueryContent>
    );
  }

  function isInGroupOf(item, otherItem) {
    return otherItem !== undefined && getGroup?.(item).id === getGroup?.(otherItem).id;
  }

  function renderRow({ item, index }) {
    const isFirst = !isInGroupOf(item, items[index - 1]);
    const isLast = !isInGroupOf(item, items[index + 1]);
    const surface = { backgroundColor: colors.surface, borderColor: colors.border };
    return (
      <View style={styles.column}>
        {isFirst && getGroup && <SectionLabel>{getGroup(item).title}</SectionLabel>}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, surface]}>
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      ListFooterComponent={query.loadNextPage ? LoadingState : null}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<ScreenRefreshControl />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.tight, paddingBottom: SPACING.medium },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
  row: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: StyleSheet.hairlineWidth },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastRow: {
    marginBottom: SPACING.medium,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.group,
    borderBottomRightRadius: RADII.group,
  },
});
