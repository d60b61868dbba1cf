// A unit's stage events, latest first.
import { getPreviousStage, STAGE_NAMES } from '@cellhaul/domain';
import { stageText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { Timeline } from '../ui/Timeline.js';
import { getStageStyle } from './StageBadge.js';

function toTimelineEvent(stageEvent, shipments) {
  const { fromStage, toStage, shipmentId, openItemCount } = stageEvent;
  if (toStage === getPreviousStage(fromStage)) {
    return { ...stageEvent, title: stageText.steppedBack(toStage), icon: 'arrow-undo', tone: 'danger' };
  }

  const shipment = shipments.find(({ id }) => id === shipmentId);
  const note = joinDetails(
    stageEvent.note,
    shipment && stageText.movedWithShipment(shipment.reference),
    openItemCount > 0 && stageText.itemsLeftOpen(openItemCount),
  );
  return { ...stageEvent, ...getStageStyle(toStage), title: STAGE_NAMES[toStage], note };
}

export function StageTimeline({ unit }) {
  const events = unit.stageEvents.map((stageEvent) => toTimelineEvent(stageEvent, unit.shipments));
  return <Timeline title={stageText.history} events={events.reverse()} />;
}
