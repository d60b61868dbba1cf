// Creates a planned shipment.
import { ShipmentForm } from '../components/shipments/ShipmentForm.js';
import { useShipmentMutations } from '../hooks/shipments.js';
import { shipmentText } from '../locales/shipments.js';

export function CreateShipmentScreen() {
  const { createShipment } = useShipmentMutations();

  return (
    <ShipmentForm
      title={shipmentText.create}
      submitLabel={shipmentText.confirmCreate}
      onSubmit={createShipment}
      getSavedMessage={({ reference }) => shipmentText.created(reference)}
      getNextPath={({ id }) => `/shipments/${id}`}
    />
  );
}
