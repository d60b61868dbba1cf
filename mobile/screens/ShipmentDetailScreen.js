// One shipment: its status, route, timeline and units.
import { isShipmentActive } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { DispatchNotice } from '../components/shipments/DispatchNotice.js';
import { ReceiptSection } from '../components/shipments/ReceiptSection.js';
import { ShipmentHeaderCard } from '../components/shipments/ShipmentHeaderCard.js';
import { ShipmentMap } from '../components/shipments/ShipmentMap.js';
import { ShipmentTimeline } from '../components/shipments/ShipmentTimeline.js';
import { ShipmentWarnings, UnitWarningBadges } from '../components/shipments/ShipmentWarnings.js';
import { TrackingSection } from '../components/shipments/TrackingSection.js';
import { IconButton } from '../components/ui/Button.js';
import { UnitRow } from '../components/units/UnitRow.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { usePermission } from '../contexts/UserContext.js';
import { useTask } from '../hooks/queries.js';
import { useSheet } from '../hooks/sheets.js';
import { useShipment, useShipmentMutations } from '../hooks/shipments.js';
import { formatCount } from '../locales/common.js';
import { shipmentText } from '../locales/shipments.js';

function RemoveUnitButton({ shipment, unit }) {
  const { removeUnit } = useShipmentMutations();
  const { showSuccess } = useFeedback();
  const removal = useTask(async () => {
    await removeUnit(shipment, unit.id);
    showSuccess(shipmentText.unitRemoved(unit.serial));
  });
  return (
    <IconButton
      label={shipmentText.removeUnit(unit.serial)}
      icon="remove-circle-outline"
      isLoading={removal.isRunning}
      onPress={removal.run}
    />
  );
}

export function ShipmentDetailScreen() {
  const { shipmentId } = useLocalSearchParams();
  const query = useShipment(shipmentId);
  const canManage = usePermission('manageShipments');
  const { sheet, openSheet } = useSheet();
  const shipment = query.data;
  const editAction = {
    label: shipmentText.edit,
    icon: 'create-outline',
    onPress: () => router.navigate(`/shipments/${shipmentId}/edit`),
  };

  const header = shipment && (
    <>
      <ShipmentHeaderCard shipment={shipment} openSheet={openSheet} />
      <ShipmentWarnings shipment={shipment} />
      {shipment.status === 'InTransit' && <DispatchNotice units={shipment.units} />}
      <ShipmentMap shipment={shipment} />
      <ReceiptSection shipment={shipment} openSheet={openSheet} />
      <ShipmentTimeline shipment={shipment} />
      {canManage && isShipmentActive(shipment) && <TrackingSection shipment={shipment} openSheet={openSheet} />}
    </>
  );

  function renderUnit(unit) {
    const control = canManage && shipment.status === 'Planned' && (
      <RemoveUnitButton key={unit.id} shipment={shipment} unit={unit} />
    );
    return (
      <UnitRow unit={unit} control={control} onPress={() => router.navigate(`/units/${unit.id}`)}>
        <UnitWarningBadges unit={unit} shipment={shipment} />
      </UnitRow>
    );
  }

  return (
    <Screen
      title={shipmentText.detailTitle}
      updatedAt={query.updatedAt}
      actions={[canManage && shipment && editAction]}
    >
      <GroupedList
        query={{ ...query, data: shipment?.units }}
        header={header}
        emptyState={{ icon: 'battery-half', ...shipmentText.noUnits }}
        getGroup={() => ({ id: shipmentId, title: formatCount(shipment.unitCount, 'unit') })}
        renderItem={renderUnit}
      />
      {sheet}
    </Screen>
  );
}
