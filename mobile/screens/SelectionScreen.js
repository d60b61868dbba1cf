// The selected units, and the bulk actions on them.
import { router, useLocalSearchParams } from 'expo-router';
import { BulkActionCard } from '../components/bulk/BulkActionCard.js';
import { useBulkResult } from '../components/bulk/useBulkResult.js';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { UnitRow } from '../components/units/UnitRow.js';
import { useSelectedUnits } from '../hooks/bulkActions.js';
import { useSheet } from '../hooks/sheets.js';
import { useTemplateItems } from '../hooks/templates.js';
import { bulkActionText, selectionText } from '../locales/bulkActions.js';
import { commonText } from '../locales/common.js';
import { navigateBack } from '../utils/navigation.js';

const EMPTY_STATE = {
  icon: 'checkbox',
  ...selectionText.empty,
  action: { label: commonText.goBack, onPress: navigateBack },
};

export function SelectionScreen() {
  const query = useSelectedUnits(useLocalSearchParams().selectionId);
  const { data: templateItems } = useTemplateItems();
  const { sheet, openSheet } = useSheet();
  const { resultSheet, showResult } = useBulkResult();
  const units = query.data;
  const hasUnits = units?.length > 0;

  return (
    <Screen title={hasUnits ? selectionText.title(units.length) : bulkActionText.action} updatedAt={query.updatedAt}>
      <GroupedList
        query={query}
        header={
          hasUnits &&
          templateItems && (
            <BulkActionCard units={units} templateItems={templateItems} openSheet={openSheet} onResult={showResult} />
          )
        }
        emptyState={EMPTY_STATE}
        renderItem={(unit) => <UnitRow unit={unit} onPress={() => router.navigate(`/units/${unit.id}`)} />}
      />
      {sheet}
      {resultSheet}
    </Screen>
  );
}
