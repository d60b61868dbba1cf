// The searchable, filtered list of units: the Units tab, and the list that a figure elsewhere opens.
import { hasPermission } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { SearchField } from '../components/ui/SearchField.js';
import { UnitFilterChips } from '../components/units/UnitFilterChips.js';
import { UnitRow } from '../components/units/UnitRow.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { useSearchText } from '../hooks/timers.js';
import { useUnitList } from '../hooks/units.js';
import { unitListText, unitText } from '../locales/units.js';

const REGISTER_ACTION = { label: unitText.register, icon: 'add', onPress: () => router.push('/units/new') };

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

  return (
    <Screen
      isTab={isTab}
      title={unitListText.title}
      updatedAt={query.updatedAt}
      actions={[hasPermission(user, 'registerUnits') && REGISTER_ACTION]}
    >
      <Toolbar>
        <SearchField label={unitListText.search} {...searchField} />
        <UnitFilterChips selection={chipSelection} onChange={setChipSelection} />
      </Toolbar>
      <GroupedList
        query={query}
        isFiltered={Object.values(filters).some(Boolean)}
        emptyState={getEmptyState(user)}
        renderItem={(unit) => <UnitRow unit={unit} onPress={() => router.push(`/units/${unit.id}`)} />}
      />
    </Screen>
  );
}

export function UnitListScreen() {
  return <UnitList isTab />;
}

export function FilteredUnitListScreen() {
  return <UnitList initialSelection={useLocalSearchParams()} />;
}
