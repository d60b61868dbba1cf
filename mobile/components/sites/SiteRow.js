// A site in a list: name, region, unit count, progress and the number of units in each phase.
import { getStageProgress, PHASES, STAGES_BY_PHASE, sumStageCounts } from '@cellhaul/domain';
import { router } from 'expo-router';
import { formatCount } from '../../locales/common.js';
import { siteText } from '../../locales/sites.js';
import { formatPercent, joinDetails } from '../../utils/formatting.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';

function PhaseBadges({ stageCounts }) {
  const counts = PHASES.map((phase) => ({ phase, count: sumStageCounts(stageCounts, STAGES_BY_PHASE[phase]) }));
  return (
    <BadgeRow>
      {counts.map(
        ({ phase, count }) => count > 0 && <Badge key={phase} tone={phase} label={siteText.phaseCount(phase, count)} />,
      )}
    </BadgeRow>
  );
}

export function SiteRow({ site, hasBreakdown }) {
  const progress = getStageProgress(site.stageCounts);
  const hasUnits = site.unitCount > 0;
  return (
    <Row
      title={site.name}
      badge={hasUnits && <Badge tone="accent" label={formatPercent(progress)} />}
      detail={joinDetails(site.region, formatCount(site.unitCount, 'unit'))}
      icon={hasBreakdown && 'location'}
      tone="accent"
      onPress={() => router.navigate(`/sites/${site.id}`)}
    >
      {hasUnits && <ProgressBar fraction={progress} label={siteText.progressLabel(site.name)} />}
      {hasUnits && hasBreakdown && <PhaseBadges stageCounts={site.stageCounts} />}
    </Row>
  );
}
