// One piece of work that needs attention. Pressing it opens the screen on which it is fixed.
import { DOCUMENT_TYPE_NAMES } from '@cellhaul/domain';
import { router } from 'expo-router';
import { ATTENTION_STYLES } from '../../constants/statusStyles.js';
import { attentionText } from '../../locales/attention.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { DefectBadges } from '../defects/DefectSection.js';
import { ShipmentRow } from '../shipments/ShipmentRow.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { UnitRow } from '../units/UnitRow.js';

function openUnitPath({ unit }, path = '') {
  router.navigate(`/units/${unit.id}${path}`);
}

function DefectItem({ kind, item }) {
  return (
    <Row
      {...ATTENTION_STYLES[kind]}
      title={item.description}
      detail={joinDetails(item.unit.serial, item.reportedByName, formatDateTime(item.since))}
      onPress={() => openUnitPath(item, `/defects/${item.id}`)}
    >
      <DefectBadges defect={{ ...item, isBlocking: true }} />
    </Row>
  );
}

function DocumentItem({ kind, item }) {
  return (
    <Row
      {...ATTENTION_STYLES[kind]}
      title={joinDetails(DOCUMENT_TYPE_NAMES[item.type], attentionText.sharedWith(item.unit.serial, item.unitCount))}
      detail={joinDetails(item.fileName, item.rejectReason ?? item.uploadedByName, formatDateTime(item.since))}
      onPress={() => openUnitPath(item, `/documents/${item.id}`)}
    />
  );
}

function ShipmentItem({ item }) {
  return <ShipmentRow shipment={item} onPress={() => router.navigate(`/shipments/${item.id}`)} />;
}

function ChecklistItem({ item }) {
  return (
    <UnitRow unit={item.unit} onPress={() => openUnitPath(item, `/checklist?stage=${item.stage}`)}>
      <Badge tone="warning" label={attentionText.openItems(item)} />
    </UnitRow>
  );
}

function UnitItem({ item }) {
  return (
    <UnitRow unit={item.unit} onPress={() => openUnitPath(item)}>
      {item.dayLimit && <Badge tone="warning" icon="hourglass" label={attentionText.overdue(item)} />}
    </UnitRow>
  );
}

const COMPONENTS_BY_KIND = {
  blockingDefects: DefectItem,
  rejectedDocuments: DocumentItem,
  pendingDocuments: DocumentItem,
  overdueShipments: ShipmentItem,
  openChecklists: ChecklistItem,
  unassignedUnits: UnitItem,
  overdueUnits: UnitItem,
};

export function AttentionRow({ kind, item }) {
  const Component = COMPONENTS_BY_KIND[kind];
  return <Component kind={kind} item={item} />;
}
