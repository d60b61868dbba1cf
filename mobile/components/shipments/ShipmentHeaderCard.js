// A shipment's identity and status, the button for its next step, and its other actions.
import {
  findStatusChangeRefusal,
  getNextShipmentStatuses,
  isShipmentActive,
  SHIPMENT_STATUS_NAMES,
} from '@cellhaul/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { usePermission } from '../../contexts/UserContext.js';
import { useSelectionOpener } from '../../hooks/bulkActions.js';
import { useShipmentMutations } from '../../hooks/shipments.js';
import { bulkActionText, receiptText, scanSessionText } from '../../locales/bulkActions.js';
import { checkpointText, shipmentText, statusChangeText } from '../../locales/shipments.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { Button } from '../ui/Button.js';
import { Card, CardActions } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { AddUnitsSheet } from './AddUnitsSheet.js';
import { ShipmentBadges } from './ShipmentBadges.js';
import { StatusChangeSheet } from './StatusChangeSheet.js';

export function ShipmentHeaderCard({ shipment, openSheet }) {
  const canManage = usePermission('manageShipments') && isShipmentActive(shipment);
  const { changeStatus } = useShipmentMutations();
  const { showSuccess, showWarning } = useFeedback();
  const openSelection = useSelectionOpener();
  const canLoad = canManage && shipment.status === 'Planned';
  const hasUnits = shipment.units.length > 0;

  function startStatusChange(status) {
    const refusal = findStatusChangeRefusal(shipment, status);
    if (refusal) return showWarning(refusal.message);

    async function confirmChange() {
      await changeStatus(shipment, status);
      showSuccess(statusChangeText.changed(shipment.reference, status));
    }
    openSheet(StatusChangeSheet, { shipmentId: shipment.id, status, onConfirm: confirmChange });
  }

  function chooseStatus() {
    const choices = getNextShipmentStatuses(shipment).map((status) => ({
      ...SHIPMENT_STATUS_STYLES[status],
      title: SHIPMENT_STATUS_NAMES[status],
      onPress: () => startStatusChange(status),
    }));
    openSheet(MenuSheet, { title: statusChangeText.title, choices });
  }

  const openScreen = (path) => () => router.navigate(`/shipments/${shipment.id}/${path}`);
  const loadingActions = [
    { label: shipmentText.addUnits, icon: 'add-circle-outline', onPress: () => openSheet(AddUnitsSheet, { shipment }) },
    { label: scanSessionText.load, icon: 'scan-outline', onPress: openScreen('load') },
  ];
  const canReceive = hasUnits && shipment.status !== 'Cancelled';
  const receivingAction = canReceive && {
    label: receiptText.action,
    icon: 'scan-outline',
    onPress: openScreen('receive'),
  };
  const actions = [
    ...(canLoad ? loadingActions : [receivingAction]),
    canManage && { label: checkpointText.add, icon: 'flag-outline', onPress: openScreen('checkpoint') },
    hasUnits && { label: bulkActionText.action, icon: 'layers-outline', onPress: () => openSelection(shipment.units) },
  ];

  return (
    <Card>
      <ShipmentBadges shipment={shipment} />
      <View>
        <Text selectable variant="largeCode">
          {shipment.reference}
        </Text>
        <Text isSecondary>{shipmentText.route(shipment)}</Text>
      </View>
      {canManage && <Button label={statusChangeText.title} onPress={chooseStatus} />}
      <CardActions actions={actions} actionWidth={canLoad ? 110 : 76} />
    </Card>
  );
}
