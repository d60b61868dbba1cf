// A stage's name in the hue of its phase.
import { getStagePhase, STAGE_NAMES } from '@cellhaul/domain';
import { STAGE_ICONS } from '../../constants/statusStyles.js';
import { Badge } from '../ui/Badge.js';

export function getStageStyle(stage) {
  return { tone: getStagePhase(stage), icon: STAGE_ICONS[stage] };
}

export function StageBadge({ stage, hasIcon }) {
  const { tone, icon } = getStageStyle(stage);
  return <Badge label={STAGE_NAMES[stage]} tone={tone} icon={hasIcon && icon} />;
}
