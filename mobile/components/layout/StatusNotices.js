// The notices that every screen shows: offline, refused advances, unsent work and position sharing.
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/UserContext.js';
import { useIsOnline, useTask } from '../../hooks/queries.js';
import { useQueuedActions } from '../../hooks/queue.js';
import { useSharedShipment } from '../../hooks/shipments.js';
import { commonText } from '../../locales/common.js';
import { queueText } from '../../locales/queue.js';
import { trackingText } from '../../locales/shipments.js';
import { Notice } from '../ui/Notice.js';
import { Toolbar } from './Toolbar.js';

/** Shows the first refusal. The unit's later advances were refused because of it, and are dismissed with it. */
function ConflictNotice({ conflicts }) {
  const { queue } = useServices();
  const [{ subject, payload, error }] = conflicts;
  const unitConflicts = conflicts.filter((conflict) => conflict.payload.unitId === payload.unitId);
  const dismissal = useTask(() => Promise.all(unitConflicts.map(queue.removeAction)));

  return (
    <Notice
      tone="danger"
      message={queueText.conflict(subject, payload.fromStage, error.message)}
      onPress={() => router.navigate(`/units/${payload.unitId}`)}
      action={{ label: commonText.dismiss, icon: 'close', onPress: dismissal.run }}
    />
  );
}

export function StatusNotices({ updatedAt, offlineMessage = commonText.offline(updatedAt) }) {
  const { queue, positionSharing } = useServices();
  const isOnline = useIsOnline();
  const conflicts = useQueuedActions(({ status }) => status === 'conflict');
  const hasLoadFailed = useStore(queue.store, (state) => state.hasLoadFailed);
  const sharedShipment = useSharedShipment();
  const reloadQueue = () => Promise.allSettled([queue.loadQueue()]);

  return (
    <Toolbar>
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={offlineMessage} />}
      {hasLoadFailed && (
        <Notice
          tone="danger"
          message={queueText.loadFailed}
          action={{ label: commonText.retry, icon: 'refresh', onPress: reloadQueue }}
        />
      )}
      {conflicts.length > 0 && <ConflictNotice conflicts={conflicts} />}
      {sharedShipment && (
        <Notice
          tone="accent"
          icon="navigate"
          message={trackingText.sharingWith(sharedShipment.reference)}
          action={{
            label: trackingText.stopSharingPosition,
            icon: 'stop-circle',
            onPress: positionSharing.stopSharing,
          }}
        />
      )}
    </Toolbar>
  );
}
