// A unit in a list: serial, stage, assignee and site.
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { Row } from '../ui/Row.js';
import { getStageStyle, StageBadge } from './StageBadge.js';

export function UnitRow({ unit, ...rowProps }) {
  const detail = joinDetails(
    unit.assignedEngineerName ?? unitText.unassigned,
    unit.siteName ?? unit.model,
    unit.sitePosition,
  );
  return (
    <Row
      {...getStageStyle(unit.stage)}
      title={unit.serial}
      titleVariant="code"
      badge={<StageBadge stage={unit.stage} />}
      detail={detail}
      {...rowProps}
    />
  );
}
