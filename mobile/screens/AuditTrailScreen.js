// Who changed what on a unit, and when, with the old and new values.
import { DOCUMENT_TYPE_NAMES, STAGE_NAMES } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Row } from '../components/ui/Row.js';
import { Text } from '../components/ui/Text.js';
import { useUnitAuditRecords } from '../hooks/units.js';
import { auditText } from '../locales/units.js';
import {
  formatCalendarDate,
  formatCode,
  formatDateTime,
  formatNumber,
  formatQuantity,
  joinDetails,
} from '../utils/formatting.js';

const ICONS_BY_RECORD_TYPE = {
  unit: 'create',
  checklist: 'checkbox',
  photo: 'image',
  document: 'document-text',
  defect: 'warning',
  acceptance: 'ribbon',
};

const FORMATTERS_BY_FIELD = {
  capacityKwh: (value) => formatQuantity(value, 'kWh'),
  powerKw: (value) => formatQuantity(value, 'kW'),
  measuredValue: (value, { unitSymbol }) => (unitSymbol ? formatQuantity(value, unitSymbol) : formatNumber(value)),
  manufactureDate: formatCalendarDate,
  qrCode: formatCode,
  stage: (stage) => STAGE_NAMES[stage],
  type: (type) => DOCUMENT_TYPE_NAMES[type],
};

function formatValue(fieldName, values) {
  const value = values[fieldName];
  if (value === null || typeof value === 'boolean') return auditText.values[value];
  return FORMATTERS_BY_FIELD[fieldName]?.(value, values) ?? value;
}

function describeChange({ oldValues, newValues }, fieldName) {
  const versions = oldValues[fieldName] == null ? [newValues] : [oldValues, newValues];
  return `${auditText.fields[fieldName]}: ${versions.map((values) => formatValue(fieldName, values)).join(' → ')}`;
}

function AuditRow({ record }) {
  // Fields without a label hold ids and checksums, which mean nothing to a reader.
  const fieldNames = Object.keys(auditText.fields).filter((fieldName) => fieldName in record.newValues);
  const [recordType] = record.action.split('.');
  return (
    <Row icon={ICONS_BY_RECORD_TYPE[recordType]} title={auditText.actions[record.action]} detail={record.subject}>
      {fieldNames.map((fieldName) => (
        <Text key={fieldName} variant="label">
          {describeChange(record, fieldName)}
        </Text>
      ))}
      <Text variant="caption" isSecondary>
        {joinDetails(record.byUserName, formatDateTime(record.recordedAt))}
      </Text>
    </Row>
  );
}

export function AuditTrailScreen() {
  const query = useUnitAuditRecords(useLocalSearchParams().unitId);
  return (
    <Screen title={auditText.title} updatedAt={query.updatedAt}>
      <GroupedList
        query={query}
        emptyState={{ icon: 'time', ...auditText.empty }}
        renderItem={(record) => <AuditRow record={record} />}
      />
    </Screen>
  );
}
