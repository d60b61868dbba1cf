// Where a unit goes, who installs it, and the shipments that have carried it.
import { router } from 'expo-router';
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { ShipmentRow } from '../shipments/ShipmentRow.js';
import { IconButton } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

export function DeploymentSection({ unit, onEditSite, onEditEngineer }) {
  const openSite = () => router.navigate(`/sites/${unit.siteId}`);
  const editButton = unit.siteId && onEditSite && (
    <IconButton label={unitText.setSite} icon="create-outline" onPress={onEditSite} />
  );
  return (
    <Section title={unitText.deployment}>
      <Row
        icon="location"
        title={unit.siteName ?? unitText.noSite}
        detail={joinDetails(unit.siteRegion, unit.sitePosition)}
        control={editButton}
        onPress={unit.siteId ? openSite : onEditSite}
      />
      <Row
        icon="person"
        title={unit.assignedEngineerName ?? unitText.unassigned}
        detail={unit.assignedEngineerId && unitText.fields.assignedEngineerName}
        onPress={onEditEngineer}
      />
      {unit.shipments.map((shipment) => (
        <ShipmentRow
          key={shipment.id}
          shipment={shipment}
          onPress={() => router.navigate(`/shipments/${shipment.id}`)}
        />
      ))}
    </Section>
  );
}
