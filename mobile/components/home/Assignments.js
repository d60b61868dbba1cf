// Home for an engineer: the open assignments by site, each with its next step. It reads only the phone's cache.
import {
  canMoveIntoStage,
  FINAL_STAGE,
  findIncompleteItems,
  getNextStage,
  hasReachedStage,
  isBlockingAdvance,
} from '@cellhaul/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useAttentionCounts } from '../../hooks/attention.js';
import { useCachedUnits, useOfflineManifest } from '../../hooks/offline.js';
import { usePendingActionsAppliedToList } from '../../hooks/queue.js';
import { useTemplateItems } from '../../hooks/templates.js';
import { checklistText } from '../../locales/checklists.js';
import { assignmentListText } from '../../locales/home.js';
import { unitText } from '../../locales/units.js';
import { queryKeys } from '../../services/cache/queryKeys.js';
import { sortItems } from '../../utils/collections.js';
import { joinDetails } from '../../utils/formatting.js';
import { AttentionSection } from '../attention/AttentionSection.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Screen } from '../layout/Screen.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { UnitRow } from '../units/UnitRow.js';

function getNextStep({ user, unit, openItems }) {
  if (!hasReachedStage(unit, 'Dispatched')) return assignmentListText.notDispatched;
  if (unit.defects.some(isBlockingAdvance)) return assignmentListText.resolveDefect;
  if (openItems.length > 0) return assignmentListText.nextItem(openItems[0].text);
  const canAdvance = canMoveIntoStage(user, getNextStage(unit.stage));
  return canAdvance ? assignmentListText.readyToAdvance(unit.stage) : assignmentListText.awaitingManager;
}

function AssignmentRow({ unit, templateItems }) {
  const user = useCurrentUser();
  const openItems = hasReachedStage(unit, 'Dispatched') ? findIncompleteItems(unit, templateItems) : [];
  return (
    <UnitRow
      unit={unit}
      detail={getNextStep({ user, unit, openItems })}
      onPress={() => router.navigate(`/units/${unit.id}`)}
    >
      <BadgeRow>
        {unit.sitePosition && <Badge icon="location" label={unit.sitePosition} />}
        {openItems.length > 0 && <Badge label={checklistText.openItems(openItems.length)} />}
      </BadgeRow>
    </UnitRow>
  );
}

/** Within a site, the units that can be worked on come before those that have not been dispatched. */
function getSortKey(unit) {
  return [unit.siteName, unit.siteId, !hasReachedStage(unit, 'Dispatched'), unit.serial].join('\n').toLowerCase();
}

function getSiteGroup({ siteId, siteName, siteRegion }) {
  return { id: siteId, title: siteId ? joinDetails(siteName, siteRegion) : unitText.noSite };
}

export function Assignments() {
  const manifestQuery = useOfflineManifest();
  const { data: templateItems, error: templateError } = useTemplateItems();
  const attentionCounts = useAttentionCounts().data?.items;
  const cachedUnits = useCachedUnits();
  const openUnits = useMemo(
    () =>
      sortItems(
        cachedUnits.filter(({ stage }) => stage !== FINAL_STAGE),
        getSortKey,
      ),
    [cachedUnits],
  );
  const units = usePendingActionsAppliedToList(openUnits, queryKeys.unit);
  const isLoaded = templateItems && (manifestQuery.data || units.length > 0);

  return (
    <Screen isTab title={assignmentListText.title} updatedAt={manifestQuery.updatedAt}>
      <GroupedList
        query={{ data: isLoaded ? units : undefined, error: manifestQuery.error ?? templateError }}
        header={<AttentionSection counts={attentionCounts} />}
        emptyState={{ icon: 'checkmark-done', ...assignmentListText.empty }}
        getGroup={getSiteGroup}
        renderItem={(unit) => <AssignmentRow unit={unit} templateItems={templateItems} />}
      />
    </Screen>
  );
}
