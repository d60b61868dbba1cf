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
import { BadgeRow } from '../ui/Badge.js';
import { Card, CardActions } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { AddUnitsSheet } from './AddUnitsSheet.js';
import { EtaBadge, ShipmentStatusBadge } from './ShipmentBadges.js';
import { StatusChangeSheet } from './StatusChangeSheet.js';

function canMarkDelivered(shipment) {
  const receivedIds = new Set(shipment.receipts.flatMap(({ receivedUnitIds }) => receivedUnitIds));
  const isReceived = shipment.units.length > 0 && shipment.units.every(({ id }) => receivedIds.has(id));
  return isReceived && !findStatusChangeRefusal(shipment, 'Delivered');
}

function useStatusChange(shipment, openSheet) {
  const { changeStatus } = useShipmentMutations();
  const { showSuccess, showWarning } = useFeedback();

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

  return { startStatusChange, chooseStatus };
}

function ShipmentActions({ shipment, canManage, openSheet, onChangeStatus }) {
  const openSelection = useSelectionOpener();
  const canLoad = canManage && shipment.status === 'Planned';
  const hasUnits = shipment.units.length > 0;
  const canReceive = hasUnits && !canLoad && shipment.status !== 'Cancelled';
  const openScreen = (path) => () => router.navigate(`/shipments/${shipment.id}/${path}`);

  const statusAction = canManage && { label: statusChangeText.title, icon: 'swap-horizontal', onPress: onChangeStatus };
  const addAction = canLoad && {
    label: shipmentText.addUnits,
    icon: 'add-circle-outline',
    onPress: () => openSheet(AddUnitsSheet, { shipment }),
  };
  const receiveAction = canReceive && {
    label: receiptText.action,
    icon: 'scan-outline',
    onPress: openScreen('receive'),
  };
  const actions = [
    addAction,
    canLoad && { label: scanSessionText.load, icon: 'scan-outline', onPress: openScreen('load') },
    receiveAction,
    canManage && { label: checkpointText.add, icon: 'flag-outline', onPress: openScreen('checkpoint') },
    hasUnits && { label: bulkActionText.action, icon: 'layers-outline', onPress: () => openSelection(shipment.units) },
    statusAction,
  ];

  function getPrimaryAction() {
    if (canLoad && !hasUnits) return addAction;
    if (canManage) return statusAction;
    return shipment.status !== 'Planned' && shipment.receipts.length === 0 && receiveAction;
  }

  return (
    <CardActions primaryAction={getPrimaryAction()} actions={actions} actionWidth={canLoad && hasUnits ? 110 : 76} />
  );
}

export function ShipmentHeaderCard({ shipment, openSheet }) {
  const canManage = usePermission('manageShipments') && isShipmentActive(shipment);
  const { startStatusChange, chooseStatus } = useStatusChange(shipment, openSheet);

  return (
    <Card>
      <BadgeRow>
        <ShipmentStatusBadge status={shipment.status} hasIcon />
        <EtaBadge shipment={shipment} />
      </BadgeRow>
      <View>
        <Text selectable variant="largeCode">
          {shipment.reference}
        </Text>
        <Text isSecondary>{shipmentText.route(shipment)}</Text>
      </View>
      <ShipmentActions shipment={shipment} canManage={canManage} openSheet={openSheet} onChangeStatus={chooseStatus} />
      {canManage && canMarkDelivered(shipment) && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={statusChangeText.allReceived}
          onPress={() => startStatusChange('Delivered')}
        />
      )}
    </Card>
  );
}
