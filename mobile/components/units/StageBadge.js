// A stage's name in the hue of its phase.
import { getStagePhase, STAGE_NAMES } from '@cellhaul/domain';
import { PHASE_ICONS } from '../../constants/statusStyles.js';
import { Badge } from '../ui/Badge.js';

export function getStageStyle(stage) {
  const phase = getStagePhase(stage);
  return { tone: phase, icon: PHASE_ICONS[phase] };
}

export function StageBadge({ stage, hasIcon }) {
  const { tone, icon } = getStageStyle(stage);
  return <Badge label={STAGE_NAMES[stage]} tone={tone} icon={hasIcon && icon} />;
}
