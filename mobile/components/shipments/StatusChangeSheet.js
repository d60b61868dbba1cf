// Confirms a status change: which units will move, which will not, and what is open on their checklists.
import { getStatusChangeEffect, isShipmentActive, STAGE_NAMES } from '@cellhaul/domain';
import { useShipment } from '../../hooks/shipments.js';
import { useTemplateItems } from '../../hooks/templates.js';
import { formatCount } from '../../locales/common.js';
import { statusChangeText } from '../../locales/shipments.js';
import { groupItems } from '../../utils/collections.js';
import { ConfirmationSheet } from '../feedback/ConfirmationSheet.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { getStageStyle } from '../units/StageBadge.js';
import { DispatchNotice } from './DispatchNotice.js';
import { ShipmentWarnings } from './ShipmentWarnings.js';

function UnitsByStage({ title, units }) {
  return (
    <Section title={title}>
      {groupItems(units, ({ stage }) => stage).map(([stage, stageUnits]) => (
        <Row
          key={stage}
          {...getStageStyle(stage)}
          title={statusChangeText.nowAt(STAGE_NAMES[stage])}
          detail={stageUnits.map(({ serial }) => serial).join(', ')}
        />
      ))}
    </Section>
  );
}

function OpenItems({ units }) {
  const { data: templateItems = [] } = useTemplateItems();
  const openItems = templateItems
    .map((item) => ({ item, unitCount: units.filter(({ openItemIds }) => openItemIds.includes(item.id)).length }))
    .filter(({ unitCount }) => unitCount > 0);

  return (
    <Section title={statusChangeText.openItems}>
      {openItems.map(({ item, unitCount }) => (
        <Row
          key={item.id}
          icon="alert-circle"
          tone="warning"
          title={item.text}
          detail={formatCount(unitCount, 'unit')}
        />
      ))}
    </Section>
  );
}

function StatusChangeEffect({ shipment, status }) {
  const { toStage, movedUnits, unmovedUnits } = getStatusChangeEffect(shipment.units, status);
  return (
    <>
      <ShipmentWarnings shipment={shipment} />
      <UnitsByStage title={statusChangeText.movedUnits(movedUnits.length, toStage)} units={movedUnits} />
      <UnitsByStage title={statusChangeText.unmovedUnits(unmovedUnits.length)} units={unmovedUnits} />
      {status === 'InTransit' && <DispatchNotice units={unmovedUnits} />}
      <OpenItems units={movedUnits} />
    </>
  );
}

export function StatusChangeSheet({ shipmentId, status, onConfirm, onClose }) {
  // The units can change while the sheet is open, for example when DispatchNotice is followed.
  const { data: shipment } = useShipment(shipmentId);
  const button = { label: statusChangeText.confirm(status), tone: status === 'Cancelled' ? 'danger' : undefined };
  return (
    <ConfirmationSheet title={statusChangeText.title} button={button} onConfirm={onConfirm} onClose={onClose}>
      {!isShipmentActive({ status }) && <Notice tone="warning" message={statusChangeText.finalStatus} />}
      {shipment && <StatusChangeEffect shipment={shipment} status={status} />}
    </ConfirmationSheet>
  );
}
