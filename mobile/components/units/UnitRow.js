// A unit in a list: serial, stage, assignee and site.
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { DetailList } from '../ui/DetailList.js';
import { Row } from '../ui/Row.js';
import { getStageStyle, StageBadge } from './StageBadge.js';

function listUnitDetails({ siteName, sitePosition, model, assignedEngineerName }) {
  return [
    {
      icon: siteName ? 'location-outline' : 'battery-half-outline',
      text: joinDetails(siteName ?? model, sitePosition),
    },
    { icon: 'person-outline', text: assignedEngineerName ?? unitText.unassigned },
  ];
}

/** `detail` replaces the site and the assignee. */
export function UnitRow({ unit, detail, children, ...rowProps }) {
  return (
    <Row
      {...getStageStyle(unit.stage)}
      title={unit.serial}
      titleVariant="code"
      badge={<StageBadge stage={unit.stage} />}
      detail={detail}
      {...rowProps}
    >
      {!detail && <DetailList details={listUnitDetails(unit)} />}
      {children}
    </Row>
  );
}
