// A site's signed acceptances. Pressing one shows its signatures and units.
import { useSheet } from '../../hooks/sheets.js';
import { acceptanceText } from '../../locales/acceptances.js';
import { formatCount } from '../../locales/common.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { Sheet } from '../feedback/Sheet.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Signature } from './Signature.js';

function describeAcceptance({ handovers, signedAt }) {
  return joinDetails(formatCount(handovers.length, 'unit'), formatDateTime(signedAt));
}

function AcceptanceSheet({ acceptance, onClose }) {
  return (
    <Sheet title={acceptanceText.title} onClose={onClose}>
      <Section title={acceptance.managerName}>
        <Signature signature={acceptance.managerSignature} aria-label={acceptanceText.managerSignature} />
      </Section>
      <Section title={joinDetails(acceptance.clientName, acceptance.clientOrganisation)}>
        <Signature signature={acceptance.clientSignature} aria-label={acceptanceText.clientSignature} />
      </Section>
      <Section>
        <Row
          title={describeAcceptance(acceptance)}
          detail={acceptance.handovers.map(({ serial }) => serial).join(', ')}
        />
      </Section>
    </Sheet>
  );
}

export function AcceptanceSection({ acceptances }) {
  const { sheet, openSheet } = useSheet();
  return (
    <>
      <Section title={acceptanceText.sectionTitle}>
        {acceptances.map((acceptance) => (
          <Row
            key={acceptance.id}
            icon="ribbon"
            tone="success"
            title={joinDetails(acceptance.clientName, acceptance.clientOrganisation)}
            detail={describeAcceptance(acceptance)}
            onPress={() => openSheet(AcceptanceSheet, { acceptance })}
          />
        ))}
      </Section>
      {sheet}
    </>
  );
}
