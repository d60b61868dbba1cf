// Which of a site's units are ready and why the others are not, with the steps that hand the site over.
import { READINESS_PROBLEM_NAMES } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { AcceptanceSection } from '../components/acceptance/AcceptanceSection.js';
import { HandoverRun, isHandoverNeeded } from '../components/acceptance/HandoverRun.js';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { ScreenWakeLock } from '../components/layout/ScreenWakeLock.js';
import { Badge } from '../components/ui/Badge.js';
import { Card, CardActions } from '../components/ui/Card.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { Text } from '../components/ui/Text.js';
import { UnitRow } from '../components/units/UnitRow.js';
import { isAwaitingAcceptance, useAcceptanceMutations, useSiteHandover } from '../hooks/acceptances.js';
import { useTask } from '../hooks/queries.js';
import { acceptanceText, siteHandoverText } from '../locales/acceptances.js';
import { joinDetails } from '../utils/formatting.js';

function getGroupId({ isReady, isAccepted }) {
  if (!isReady) return 'notReady';
  return isAccepted ? 'accepted' : 'ready';
}

function ReadinessCard({ site, units }) {
  const packageExport = useTask(useAcceptanceMutations(site).exportPackage);
  const readyCount = units.filter(({ isReady }) => isReady).length;
  const label = siteHandoverText.readyCount(readyCount, units.length);
  const signAction = units.some(isAwaitingAcceptance) && {
    label: acceptanceText.sign,
    icon: 'create-outline',
    onPress: () => router.navigate(`/sites/${site.id}/acceptance`),
  };
  const exportAction = {
    label: siteHandoverText.exportPackage,
    icon: 'share-outline',
    isLoading: packageExport.isRunning,
    onPress: packageExport.run,
  };

  /** While a handover is needed, HandoverRun has the primary button. */
  function getPrimaryAction() {
    if (readyCount === 0 || units.some(isHandoverNeeded)) return null;
    return signAction || exportAction;
  }

  return (
    <Card>
      <View>
        <Text variant="heading">{site.name}</Text>
        <Text isSecondary>{label}</Text>
      </View>
      <ProgressBar fraction={readyCount / units.length} label={label} />
      <HandoverRun site={site} units={units} />
      <CardActions primaryAction={getPrimaryAction()} actions={[signAction, exportAction]} />
      {packageExport.isRunning && <ScreenWakeLock />}
    </Card>
  );
}

function ReadinessRow({ unit }) {
  const detail = joinDetails(
    unit.model,
    unit.sitePosition,
    unit.draftReasons && siteHandoverText.draftReasons(unit.draftReasons),
  );
  const path = unit.isReady ? `/units/${unit.id}/documents/${unit.handover.id}` : `/units/${unit.id}`;
  return (
    <UnitRow unit={unit} detail={detail} onPress={() => router.navigate(path)}>
      {unit.problem && <Badge tone="warning" label={READINESS_PROBLEM_NAMES[unit.problem]} />}
    </UnitRow>
  );
}

export function SiteHandoverScreen() {
  const query = useSiteHandover(useLocalSearchParams().siteId);
  const { site, units, acceptances } = query.data ?? {};
  const groupedUnits =
    units &&
    Object.keys(siteHandoverText.groups).flatMap((groupId) => units.filter((unit) => getGroupId(unit) === groupId));

  const header = site && (
    <>
      {units.length > 0 && <ReadinessCard site={site} units={units} />}
      <AcceptanceSection acceptances={acceptances} />
    </>
  );

  return (
    <Screen title={siteHandoverText.title} updatedAt={query.updatedAt}>
      <GroupedList
        query={{ ...query, data: groupedUnits }}
        header={header}
        emptyState={{ icon: 'ribbon', ...siteHandoverText.empty }}
        getGroup={(unit) => ({ id: getGroupId(unit), title: siteHandoverText.groups[getGroupId(unit)] })}
        renderItem={(unit) => <ReadinessRow unit={unit} />}
      />
    </Screen>
  );
}
