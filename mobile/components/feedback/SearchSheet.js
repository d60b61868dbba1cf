// A full-height bottom sheet in which the user searches a list and picks from it.
import { useSearchText } from '../../hooks/timers.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Toolbar } from '../layout/Toolbar.js';
import { SearchField } from '../ui/SearchField.js';
import { Sheet } from './Sheet.js';

// The search text is state of a component inside the sheet: state outside a Portal reaches it late and moves the caret.
function SearchResults({ searchLabel, useList, filters, filterChips, emptyState, renderHeader, renderItem }) {
  const { search, ...searchField } = useSearchText();
  const query = useList({ ...filters, search });
  return (
    <>
      <Toolbar>
        <SearchField label={searchLabel} {...searchField} />
        {filterChips}
      </Toolbar>
      <GroupedList
        query={query}
        header={!search && query.data && renderHeader?.(query.data)}
        isFiltered={search !== ''}
        emptyState={emptyState}
        renderItem={renderItem}
      />
    </>
  );
}

/** `useList` is a list query hook, which is called with `filters` and `search`. */
export function SearchSheet({ title, footer, onClose, ...listProps }) {
  return (
    <Sheet isFullHeight title={title} footer={footer} onClose={onClose}>
      <SearchResults {...listProps} />
    </Sheet>
  );
}
