// Creates a planned shipment.
import { router } from 'expo-router';
import { ShipmentForm } from '../components/shipments/ShipmentForm.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useShipmentMutations } from '../hooks/shipments.js';
import { shipmentText } from '../locales/shipments.js';

export function CreateShipmentScreen() {
  const { createShipment } = useShipmentMutations();
  const { showSuccess } = useFeedback();

  function openShipment({ id, reference }) {
    showSuccess(shipmentText.created(reference));
    router.replace(`/shipments/${id}`);
  }

  return (
    <ShipmentForm
      title={shipmentText.create}
      submitLabel={shipmentText.confirmCreate}
      onSubmit={createShipment}
      onSaved={openShipment}
    />
  );
}
