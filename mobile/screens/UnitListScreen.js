// The searchable, filtered list of units: the Units tab, and the list that a figure elsewhere opens.
import { hasPermission } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useListSelection } from '../components/bulk/useListSelection.js';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { SearchField } from '../components/ui/SearchField.js';
import { UnitFilterChips } from '../components/units/UnitFilterChips.js';
import { UnitRow } from '../components/units/UnitRow.js';
import { useUnitListMenu } from '../components/units/useUnitListMenu.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { useSearchText } from '../hooks/timers.js';
import { useUnitList } from '../hooks/units.js';
import { selectionText } from '../locales/bulkActions.js';
import { unitListText, unitText } from '../locales/units.js';

const REGISTER_ACTION = { label: unitText.register, icon: 'add', onPress: () => router.navigate('/units/new') };

function getEmptyState(user) {
  const emptyState = { icon: 'battery-half', title: unitListText.empty };
  if (hasPermission(user, 'registerUnits'))
    return { ...emptyState, message: unitListText.emptyHint, action: REGISTER_ACTION };
  const canReadAll = hasPermission(user, 'readAllUnits');
  return {
    ...emptyState,
    message: canReadAll ? unitListText.emptyHintWithoutPermission : unitListText.emptyHintForEngineer,
  };
}

function UnitList({ isTab, initialSelection = {} }) {
  const user = useCurrentUser();
  const { search, ...searchField } = useSearchText();
  const [chipSelection, setChipSelection] = useState(initialSelection);
  const { siteName, engineerName, ...chipFilters } = chipSelection;
  const filters = { ...chipFilters, search };
  const query = useUnitList(filters);

  const selection = useListSelection({ query, filters });
  const { menuAction, sheet } = useUnitListMenu({ filters, onStartSelecting: selection.startSelecting });
  const actions = selection.isSelecting
    ? [{ label: selectionText.stopSelecting, icon: 'close', onPress: selection.stopSelecting }]
    : [hasPermission(user, 'registerUnits') && REGISTER_ACTION, menuAction];

  function renderUnit(unit) {
    if (selection.isSelecting) return <UnitRow unit={unit} {...selection.getRowProps(unit)} />;
    return <UnitRow unit={unit} onPress={() => router.navigate(`/units/${unit.id}`)} />;
  }

  return (
    <Screen
      isTab={isTab}
      title={unitListText.title}
      updatedAt={query.updatedAt}
      actions={actions}
      footer={selection.footer}
    >
      <Toolbar>
        <SearchField label={unitListText.search} {...searchField} />
        <UnitFilterChips selection={chipSelection} onChange={setChipSelection} />
      </Toolbar>
      <GroupedList
        query={query}
        isFiltered={Object.values(filters).some(Boolean)}
        emptyState={getEmptyState(user)}
        renderItem={renderUnit}
      />
      {sheet}
    </Screen>
  );
}

export function UnitListScreen() {
  return <UnitList isTab />;
}

export function FilteredUnitListScreen() {
  return <UnitList initialSelection={useLocalSearchParams()} />;
}
