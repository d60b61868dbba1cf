// A unit's defects.
import { isBlockingAdvance } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useQueuedActions } from '../../hooks/queue.js';
import { defectText } from '../../locales/defects.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { SyncBadge } from '../queue/SyncBadge.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

const TONES_BY_STATUS = { Open: 'warning', Resolved: 'accent', Closed: 'success' };

export function DefectBadges({ defect }) {
  const [action] = useQueuedActions(({ id, payload }) => [id, payload.defectId].includes(defect.id));
  return (
    <BadgeRow>
      <Badge label={defectText.statuses[defect.status]} tone={TONES_BY_STATUS[defect.status]} />
      <Badge
        label={defect.isBlocking ? defectText.blocking : defectText.punchList}
        tone={isBlockingAdvance(defect) ? 'danger' : 'neutral'}
      />
      {action && <SyncBadge action={action} />}
    </BadgeRow>
  );
}

export function DefectSection({ unit }) {
  return (
    <Section title={defectText.title}>
      {unit.defects.map((defect) => (
        <Row
          key={defect.id}
          icon="warning"
          tone={isBlockingAdvance(defect) ? 'danger' : 'neutral'}
          title={defect.description}
          detail={joinDetails(defect.reportedByName, formatDateTime(defect.reportedAt))}
          onPress={() => router.navigate(`/units/${unit.id}/defects/${defect.id}`)}
        >
          <DefectBadges defect={defect} />
        </Row>
      ))}
    </Section>
  );
}
