// A unit in a list: serial, model and site, stage and assignee.
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { BadgeRow } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { getStageStyle, StageBadge } from './StageBadge.js';

/** `children` are further badges. */
export function UnitRow({ unit, children, ...rowProps }) {
  return (
    <Row
      {...getStageStyle(unit.stage)}
      title={unit.serial}
      titleVariant="code"
      detail={joinDetails(unit.model, unit.siteName, unit.sitePosition)}
      {...rowProps}
    >
      <BadgeRow>
        <StageBadge stage={unit.stage} />
        {children}
        <Text variant="detail" isSecondary>
          {unit.assignedEngineerName ?? unitText.unassigned}
        </Text>
      </BadgeRow>
    </Row>
  );
}
