// The selection mode of the unit list.
import { MAX_UNITS_PER_REQUEST } from '@cellhaul/domain';
import { useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useBackButton } from '../../hooks/backButton.js';
import { useSelectionOpener } from '../../hooks/bulkActions.js';
import { useTask } from '../../hooks/queries.js';
import { useAllUnitsFetcher } from '../../hooks/units.js';
import { selectionText } from '../../locales/bulkActions.js';
import { ButtonRow } from '../ui/ButtonRow.js';

function SelectionFooter({ buttons, onBack }) {
  useBackButton(onBack);
  return <ButtonRow buttons={buttons} />;
}

/** `query` is the list's query for `filters`. The selection is kept when the filters change. */
export function useListSelection({ query, filters }) {
  const [selectedUnits, setSelectedUnits] = useState(null);
  const fetchAllUnits = useAllUnitsFetcher();
  const openSelection = useSelectionOpener();
  const { showWarning } = useFeedback();
  const isSelected = (unit) => selectedUnits.some(({ id }) => id === unit.id);
  const stopSelecting = () => setSelectedUnits(null);

  function toggleUnit(unit) {
    setSelectedUnits(isSelected(unit) ? selectedUnits.filter(({ id }) => id !== unit.id) : [...selectedUnits, unit]);
  }

  const selectingAll = useTask(async () => {
    const isListComplete = !query.loadNextPage && !query.isPlaceholder;
    const listedUnits = isListComplete ? query.data : await fetchAllUnits(filters, MAX_UNITS_PER_REQUEST + 1);
    const units = [...new Map([...selectedUnits, ...listedUnits].map((unit) => [unit.id, unit])).values()];
    if (units.length > MAX_UNITS_PER_REQUEST) return showWarning(selectionText.tooManyUnits(MAX_UNITS_PER_REQUEST));
    // The user can have stopped selecting meanwhile.
    setSelectedUnits((currentUnits) => currentUnits && units);
  });

  function finishSelecting() {
    openSelection(selectedUnits);
    stopSelecting();
  }

  const footer = selectedUnits && (
    <SelectionFooter
      onBack={stopSelecting}
      buttons={[
        {
          label: selectionText.selectAll,
          tone: 'neutral',
          isDisabled: !query.data,
          isLoading: selectingAll.isRunning,
          onPress: selectingAll.run,
        },
        {
          label: selectionText.proceed(selectedUnits.length),
          isDisabled: selectedUnits.length === 0,
          onPress: finishSelecting,
        },
      ]}
    />
  );

  return {
    isSelecting: selectedUnits !== null,
    footer,
    startSelecting: () => setSelectedUnits([]),
    stopSelecting,
    getRowProps: (unit) => ({ role: 'checkbox', isChecked: isSelected(unit), onPress: () => toggleUnit(unit) }),
  };
}
