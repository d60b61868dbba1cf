// A unit's specifications, and the battery passport that its label links to.
import { parseScanPayload } from '@cellhaul/domain';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTask } from '../../hooks/queries.js';
import { unitText } from '../../locales/units.js';
import { formatCalendarDate, formatCode, formatQuantity } from '../../utils/formatting.js';
import { Row, ValueRow } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

const { fields: labels } = unitText;

export function SpecificationSection({ unit }) {
  const openLink = useTask(useAdapters().linking.openUrl);
  const { passportUrl } = parseScanPayload(unit.qrCode);
  return (
    <Section title={unitText.specifications}>
      <ValueRow label={labels.model} value={unit.model} />
      <ValueRow label={labels.capacityKwh} value={formatQuantity(unit.capacityKwh, 'kWh')} />
      <ValueRow label={labels.powerKw} value={formatQuantity(unit.powerKw, 'kW')} />
      <ValueRow label={labels.chemistry} value={unit.chemistry} />
      <ValueRow label={labels.manufactureDate} value={formatCalendarDate(unit.manufactureDate)} />
      <ValueRow label={labels.qrCode} value={formatCode(unit.qrCode)} valueVariant="code" />
      {passportUrl && (
        <Row
          icon="open-outline"
          title={unitText.passport}
          detail={new URL(passportUrl).host}
          onPress={() => openLink.run(passportUrl)}
        />
      )}
    </Section>
  );
}
