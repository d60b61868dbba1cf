// A shipment's route so far: its checkpoints, its reported positions, and the age of the latest one.
import { isShipmentActive } from '@cellhaul/domain';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useCurrentTime } from '../../hooks/timers.js';
import { trackingText } from '../../locales/shipments.js';
import { sortItems } from '../../utils/collections.js';
import { MapCard } from '../ui/MapCard.js';
import { Notice } from '../ui/Notice.js';

const STALE_POSITION_AGE_MS = 30 * 60_000;

function PositionAge({ position: { capturedAt } }) {
  const currentTime = useCurrentTime();
  const isStale = currentTime - Date.parse(capturedAt) > STALE_POSITION_AGE_MS;
  return (
    <Notice
      tone={isStale ? 'neutral' : 'accent'}
      icon="navigate"
      message={trackingText.positionAge(capturedAt, currentTime)}
    />
  );
}

export function ShipmentMap({ shipment }) {
  const { colors, phaseColors } = useTheme();
  const { latestPosition } = shipment;
  const checkpoints = shipment.checkpoints.filter(({ latitude }) => latitude != null);
  if (checkpoints.length === 0 && !latestPosition) return null;

  const markers = checkpoints.map((checkpoint) => ({
    ...checkpoint,
    title: checkpoint.location,
    color: phaseColors.logistics,
  }));
  if (latestPosition)
    markers.push({ ...latestPosition, id: 'latest', title: trackingText.latestPosition, color: colors.accent });
  const points = sortItems([...checkpoints, ...shipment.route], (point) => point.capturedAt ?? point.at);

  return (
    <>
      <MapCard markers={markers} route={points.map(({ latitude, longitude }) => ({ latitude, longitude }))} />
      {latestPosition && isShipmentActive(shipment) && <PositionAge position={latestPosition} />}
    </>
  );
}
