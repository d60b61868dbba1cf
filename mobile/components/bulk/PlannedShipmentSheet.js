// A bottom sheet that picks a planned shipment for `units`, and warns when some belong to another site.
import { isUnitForAnotherSite } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useShipmentList } from '../../hooks/shipments.js';
import { bulkActionText } from '../../locales/bulkActions.js';
import { shipmentText } from '../../locales/shipments.js';
import { SearchSheet } from '../feedback/SearchSheet.js';
import { ShipmentRow } from '../shipments/ShipmentRow.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';

export function PlannedShipmentSheet({ units, onSelect, onClose }) {
  function renderShipment(shipment) {
    const selectShipment = () => {
      onClose();
      onSelect(shipment);
    };
    return (
      <ShipmentRow shipment={shipment} onPress={selectShipment}>
        {units.some((unit) => isUnitForAnotherSite(unit, shipment)) && (
          <Badge tone="warning" icon="location" label={bulkActionText.otherDestination} />
        )}
      </ShipmentRow>
    );
  }

  return (
    <SearchSheet
      title={bulkActionText.addToShipment}
      searchLabel={shipmentText.search}
      useList={useShipmentList}
      filters={{ status: 'Planned' }}
      emptyState={{ icon: 'boat', ...bulkActionText.noPlannedShipments }}
      renderItem={renderShipment}
      footer={
        <Button
          label={shipmentText.create}
          icon="add"
          tone="accent"
          onPress={() => router.navigate('/shipments/new?isForSelection=true')}
        />
      }
      onClose={onClose}
    />
  );
}
