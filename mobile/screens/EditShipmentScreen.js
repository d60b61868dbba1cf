// Edits a shipment's reference, route and expected arrival.
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { ShipmentForm } from '../components/shipments/ShipmentForm.js';
import { useShipment, useShipmentMutations } from '../hooks/shipments.js';
import { shipmentText } from '../locales/shipments.js';

export function EditShipmentScreen() {
  const query = useShipment(useLocalSearchParams().shipmentId);
  const { updateShipment } = useShipmentMutations();
  return (
    <QueryScreen title={shipmentText.edit} query={query}>
      {(shipment) => (
        <ShipmentForm
          title={shipmentText.edit}
          shipment={shipment}
          onSubmit={(_values, changes) => updateShipment(shipment, changes)}
        />
      )}
    </QueryScreen>
  );
}
