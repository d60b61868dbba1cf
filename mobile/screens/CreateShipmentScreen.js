// Creates a planned shipment and opens it. With the route's `isForSelection`, it returns to the selected units.
import { useLocalSearchParams } from 'expo-router';
import { ShipmentForm } from '../components/shipments/ShipmentForm.js';
import { useShipmentMutations } from '../hooks/shipments.js';
import { shipmentText } from '../locales/shipments.js';

export function CreateShipmentScreen() {
  const { isForSelection } = useLocalSearchParams();
  const { createShipment } = useShipmentMutations();

  return (
    <ShipmentForm
      title={shipmentText.create}
      submitLabel={shipmentText.confirmCreate}
      onSubmit={createShipment}
      getSavedMessage={({ reference }) => shipmentText.created(reference)}
      getNextPath={isForSelection ? undefined : ({ id }) => `/shipments/${id}`}
    />
  );
}
