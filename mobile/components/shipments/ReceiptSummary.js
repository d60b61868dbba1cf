// The missing, unexpected and received units of a receipt, by serial.
import { receiptText } from '../../locales/bulkActions.js';
import { getCodeLabel } from '../../utils/labelFields.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

export function ReceiptProblemBadges({ receipt: { missingUnitIds, unexpectedCodes } }) {
  return (
    <>
      {missingUnitIds.length > 0 && <Badge tone="warning" label={receiptText.missing(missingUnitIds.length)} />}
      {unexpectedCodes.length > 0 && <Badge tone="danger" label={receiptText.unexpected(unexpectedCodes.length)} />}
    </>
  );
}

export function ReceiptSummary({ shipment, receipt }) {
  const serialsById = new Map(shipment.units.map(({ id, serial }) => [id, serial]));
  const getSerial = (unitId) => serialsById.get(unitId);
  const groups = [
    {
      getTitle: receiptText.missing,
      icon: 'help-circle',
      tone: 'warning',
      labels: receipt.missingUnitIds.map(getSerial),
    },
    {
      getTitle: receiptText.unexpected,
      icon: 'alert-circle',
      tone: 'danger',
      labels: receipt.unexpectedCodes.map(getCodeLabel),
    },
    {
      getTitle: receiptText.received,
      icon: 'checkmark-circle',
      tone: 'success',
      labels: receipt.receivedUnitIds.map(getSerial),
    },
  ];

  return (
    <Section>
      {groups.map(
        ({ getTitle, labels, icon, tone }) =>
          labels.length > 0 && (
            <Row key={icon} icon={icon} tone={tone} title={getTitle(labels.length)} detail={labels.join(', ')} />
          ),
      )}
    </Section>
  );
}
