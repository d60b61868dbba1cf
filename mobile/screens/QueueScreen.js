// The work that has not reached the server, in order, with each failure's reason, Retry and Discard.
import { getPhotoUrl } from '@cellhaul/domain';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { PhotoStrip } from '../components/photos/PhotoStrip.js';
import { SyncBadge } from '../components/queue/SyncBadge.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Row } from '../components/ui/Row.js';
import { Text } from '../components/ui/Text.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useServices } from '../contexts/UserContext.js';
import { useTask } from '../hooks/queries.js';
import { isUnsent, useInterruptionCount, useQueueCounts, useQueuedActions } from '../hooks/queue.js';
import { commonText } from '../locales/common.js';
import { queueText } from '../locales/queue.js';
import { createSchedule, getRecordId } from '../services/queue/scheduling.js';
import { groupItems } from '../utils/collections.js';
import { formatRecentTime, joinDetails } from '../utils/formatting.js';

const ICONS_BY_KIND = {
  updateEntry: 'checkbox',
  addChecklistPhoto: 'image',
  removePhoto: 'trash',
  uploadDocument: 'document-text',
  advanceUnit: 'arrow-forward-circle',
  reportDefect: 'warning',
  addDefectPhoto: 'image',
  resolveDefect: 'build',
  addCheckpoint: 'flag',
  addReceipt: 'clipboard',
};

// A lost connection never makes an action fail. One that a proxy always cuts off must still be possible to discard.
const STALLED_INTERRUPTION_COUNT = 3;
const EMPTY_STATE = { icon: 'cloud-done', tone: 'success', ...queueText.empty };
const UNREADABLE_STATE = { icon: 'alert-circle', tone: 'danger', ...queueText.unreadable };

function FailureActions({ action, reason }) {
  const { queue } = useServices();
  const { askConfirmation } = useFeedback();
  const retry = useTask(() => queue.retryAction(action));
  const discard = useTask(async () => {
    if (await askConfirmation(queueText.discardQuestion)) await queue.removeAction(action);
  });

  return (
    <>
      <Text variant="label" tone="danger">
        {reason}
      </Text>
      <ButtonRow
        buttons={[
          action.status === 'failed' && { label: commonText.retry, tone: 'accent', onPress: retry.run },
          { label: queueText.discard, tone: 'neutral', onPress: discard.run },
        ]}
      />
    </>
  );
}

function ActionExplanation({ action, isBlocked }) {
  const isStalled = useInterruptionCount(action.id) >= STALLED_INTERRUPTION_COUNT;
  if (action.status === 'failed') return <FailureActions action={action} reason={action.error.message} />;
  if (isStalled) return <FailureActions action={action} reason={queueText.interrupted} />;
  if (!isBlocked && !action.error) return null;
  return (
    <Text variant="detail" isSecondary>
      {isBlocked ? queueText.blocked : queueText.retrying}
    </Text>
  );
}

function ActionRow({ action, isBlocked }) {
  const isFailed = action.status === 'failed';
  return (
    <Row
      icon={ICONS_BY_KIND[action.kind]}
      tone={isFailed ? 'danger' : 'neutral'}
      title={queueText.describeAction(action)}
      detail={joinDetails(action.templateItem?.text, formatRecentTime(action.createdAt))}
    >
      {action.file?.mimeType.startsWith('image/') && <PhotoStrip photoUrls={[getPhotoUrl(action.id)]} />}
      <SyncBadge action={action} />
      <ActionExplanation action={action} isBlocked={isBlocked} />
    </Row>
  );
}

export function QueueScreen() {
  const { queue } = useServices();
  const actions = useQueuedActions(isUnsent);
  const { hasLoadFailed } = useQueueCounts();
  const { blockedIds } = createSchedule(actions);
  const failedActions = actions.filter(({ status }) => status === 'failed');
  const retry = useTask(() => Promise.all(failedActions.map(queue.retryAction)));

  return (
    <Screen
      title={queueText.title}
      footer={failedActions.length > 1 && <Button label={queueText.retryAll} onPress={retry.run} />}
    >
      <GroupedList
        query={{ data: groupItems(actions, getRecordId).flatMap(([, recordActions]) => recordActions) }}
        emptyState={hasLoadFailed ? UNREADABLE_STATE : EMPTY_STATE}
        getGroup={(action) => ({ id: getRecordId(action), title: action.subject })}
        renderItem={(action) => <ActionRow action={action} isBlocked={blockedIds.has(action.id)} />}
      />
    </Screen>
  );
}
