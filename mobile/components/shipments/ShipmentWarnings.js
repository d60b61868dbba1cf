// Warns about an active shipment's units that have a blocking defect or belong to another site.
import { isShipmentActive, isUnitForAnotherSite } from '@cellhaul/domain';
import { shipmentText } from '../../locales/shipments.js';
import { Badge } from '../ui/Badge.js';
import { Notice } from '../ui/Notice.js';

export function ShipmentWarnings({ shipment }) {
  if (!isShipmentActive(shipment)) return null;
  const defectiveCount = shipment.units.filter((unit) => unit.hasBlockingDefect).length;
  const otherSiteCount = shipment.units.filter((unit) => isUnitForAnotherSite(unit, shipment)).length;
  return (
    <>
      {defectiveCount > 0 && <Notice tone="danger" message={shipmentText.blockingDefects(defectiveCount)} />}
      {otherSiteCount > 0 && <Notice tone="warning" message={shipmentText.otherSiteUnits(otherSiteCount)} />}
    </>
  );
}

export function UnitWarningBadges({ unit, shipment }) {
  if (!isShipmentActive(shipment)) return null;
  return (
    <>
      {unit.hasBlockingDefect && <Badge tone="danger" icon="warning" label={shipmentText.blockingDefect} />}
      {isUnitForAnotherSite(unit, shipment) && (
        <Badge tone="warning" icon="location" label={shipmentText.anotherSite} />
      )}
    </>
  );
}
