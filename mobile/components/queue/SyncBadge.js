// Marks a change that the server does not have yet.
import { useQueuedAction, useSendProgress } from '../../hooks/queue.js';
import { queueText } from '../../locales/queue.js';
import { Badge } from '../ui/Badge.js';

export function SyncBadge({ action }) {
  const progress = useSendProgress(action.id);
  if (action.status === 'failed') return <Badge tone="danger" icon="alert-circle" label={queueText.notSent} />;
  if (progress === null) return <Badge tone="warning" icon="time" label={queueText.waiting} />;
  return (
    <Badge tone="accent" icon="cloud-upload" label={action.file ? queueText.uploading(progress) : queueText.sending} />
  );
}

/** Renders nothing once the server has the record. */
export function RecordSyncBadge({ recordId }) {
  const action = useQueuedAction(recordId);
  return action ? <SyncBadge action={action} /> : null;
}
