// Searches for units and adds the selected ones to a planned shipment.
import { STAGE_NAMES } from '@cellhaul/domain';
import { useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useTask } from '../../hooks/queries.js';
import { useShipmentMutations } from '../../hooks/shipments.js';
import { useUnitList } from '../../hooks/units.js';
import { commonText } from '../../locales/common.js';
import { shipmentText } from '../../locales/shipments.js';
import { unitListText } from '../../locales/units.js';
import { toggleItem } from '../../utils/collections.js';
import { SearchSheet } from '../feedback/SearchSheet.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { ChoiceChips } from '../ui/Chip.js';
import { UnitRow } from '../units/UnitRow.js';
import { UnitWarningBadges } from './ShipmentWarnings.js';

// The stages at which units wait for a shipment.
const LOADING_STAGES = ['Packed', 'PortArrived', 'WarehouseStored'];

export function AddUnitsSheet({ shipment, onClose }) {
  const [selectedIds, setSelectedIds] = useState([]);
  const [stage, setStage] = useState();
  const { addUnits } = useShipmentMutations();
  const { showSuccess } = useFeedback();

  const addition = useTask(async () => {
    await addUnits(shipment, selectedIds);
    showSuccess(shipmentText.unitsAdded(selectedIds.length));
    onClose();
  });

  function renderUnit(unit) {
    if (unit.shipmentId) {
      return (
        <UnitRow unit={unit}>
          <Badge
            label={unit.shipmentId === shipment.id ? shipmentText.inThisShipment : shipmentText.inAnotherShipment}
          />
        </UnitRow>
      );
    }
    return (
      <UnitRow
        unit={unit}
        role="checkbox"
        isChecked={selectedIds.includes(unit.id)}
        onPress={() => setSelectedIds((ids) => toggleItem(ids, unit.id))}
      >
        <UnitWarningBadges unit={unit} shipment={shipment} />
      </UnitRow>
    );
  }

  return (
    <SearchSheet
      title={shipmentText.addUnits}
      searchLabel={unitListText.search}
      useList={useUnitList}
      filters={{ stage }}
      filterChips={
        <ChoiceChips
          values={LOADING_STAGES}
          names={STAGE_NAMES}
          noneLabel={commonText.all}
          selectedValue={stage}
          onSelect={setStage}
        />
      }
      emptyState={{ icon: 'battery-half', title: stage ? unitListText.emptyAtStage(stage) : unitListText.empty }}
      renderItem={renderUnit}
      footer={
        selectedIds.length > 0 && (
          <Button
            label={shipmentText.addSelectedUnits(selectedIds.length)}
            isLoading={addition.isRunning}
            onPress={addition.run}
          />
        )
      }
      onClose={onClose}
    />
  );
}
