// The receipts that have been recorded for a shipment, with who and when.
import { receiptText } from '../../locales/bulkActions.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { Sheet } from '../feedback/Sheet.js';
import { RecordSyncBadge } from '../queue/SyncBadge.js';
import { BadgeRow } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { ReceiptProblemBadges, ReceiptSummary } from './ReceiptSummary.js';

export function ReceiptSection({ shipment, openSheet }) {
  function openReceipt(receipt) {
    openSheet(Sheet, {
      title: receiptText.detailTitle,
      children: <ReceiptSummary shipment={shipment} receipt={receipt} />,
    });
  }

  return (
    <Section title={receiptText.sectionTitle}>
      {shipment.receipts.map((receipt) => (
        <Row
          key={receipt.id}
          icon="clipboard"
          title={receiptText.received(receipt.receivedUnitIds.length)}
          detail={joinDetails(receipt.byUserName, formatDateTime(receipt.at))}
          onPress={() => openReceipt(receipt)}
        >
          <BadgeRow>
            <ReceiptProblemBadges receipt={receipt} />
            <RecordSyncBadge recordId={receipt.id} />
          </BadgeRow>
        </Row>
      ))}
    </Section>
  );
}
