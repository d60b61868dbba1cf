// A unit's documents, each with its type, status, uploader and date.
import { DOCUMENT_TYPE_NAMES } from '@cellhaul/domain';
import { router } from 'expo-router';
import { DOCUMENT_STATE_STYLES } from '../../constants/statusStyles.js';
import { useQueuedAction } from '../../hooks/queue.js';
import { documentText } from '../../locales/documents.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { SyncBadge } from '../queue/SyncBadge.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

function getDocumentState({ type, status, isOutdated, isDraft }) {
  if (type !== 'Handover' || status === 'Rejected') return status;
  if (isOutdated) return 'Outdated';
  return isDraft ? 'Draft' : 'Final';
}

export function isDocumentReplaced(document, unit) {
  return unit.documents.some(({ replacesDocumentId }) => replacesDocumentId === document.id);
}

export function DocumentRow({ unit, document, ...rowProps }) {
  const upload = useQueuedAction(document.id);
  const state = getDocumentState(document);
  const detail = joinDetails(document.fileName, document.uploadedByName, formatDateTime(document.uploadedAt));

  return (
    <Row
      icon={document.type === 'Handover' ? 'ribbon' : 'document-text'}
      title={DOCUMENT_TYPE_NAMES[document.type]}
      detail={detail}
      {...rowProps}
    >
      <BadgeRow>
        {upload ? (
          <SyncBadge action={upload} />
        ) : (
          <Badge {...DOCUMENT_STATE_STYLES[state]} label={documentText.states[state]} />
        )}
        {isDocumentReplaced(document, unit) && <Badge label={documentText.replaced} />}
        {document.isShared && <Badge icon="copy" label={documentText.shared} />}
      </BadgeRow>
      {upload?.status === 'failed' && (
        <Text variant="label" tone="danger">
          {upload.error.message}
        </Text>
      )}
    </Row>
  );
}

export function DocumentSection({ unit }) {
  return (
    <Section title={documentText.title}>
      {unit.documents.length === 0 && (
        <Row icon="document-text" title={documentText.none} detail={documentText.noneHint} />
      )}
      {unit.documents.map((document) => (
        <DocumentRow
          key={document.id}
          unit={unit}
          document={document}
          onPress={() => router.navigate(`/units/${unit.id}/documents/${document.id}`)}
        />
      ))}
    </Section>
  );
}
