// One site: its progress, its location and its units by stage.
import { getStageProgress, STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Screen } from '../components/layout/Screen.js';
import { QueryContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { MapCard } from '../components/ui/MapCard.js';
import { Notice } from '../components/ui/Notice.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { Row } from '../components/ui/Row.js';
import { Section } from '../components/ui/Section.js';
import { Text } from '../components/ui/Text.js';
import { getStageStyle } from '../components/units/StageBadge.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { usePermission } from '../contexts/UserContext.js';
import { useSite } from '../hooks/sites.js';
import { siteHandoverText } from '../locales/acceptances.js';
import { homeText } from '../locales/home.js';
import { siteText } from '../locales/sites.js';
import { formatNumber, formatPercent, joinDetails } from '../utils/formatting.js';
import { openUnitList } from '../utils/navigation.js';

function SiteDetail({ site }) {
  const { colors } = useTheme();
  const { id: siteId, name: siteName, stageCounts, unitCount } = site;
  const canHandOver = usePermission('generateHandovers');
  const progress = getStageProgress(stageCounts);
  const openUnits = (filters) => openUnitList({ siteId, siteName, ...filters });

  return (
    <>
      <Card>
        <View>
          <Text selectable variant="heading">
            {siteName}
          </Text>
          <Text isSecondary>
            {joinDetails(site.region, unitCount > 0 && siteText.progress(formatPercent(progress)))}
          </Text>
        </View>
        <ProgressBar fraction={progress} label={siteText.progressLabel(siteName)} />
        {unitCount > 0 && <Button label={siteText.viewUnits(unitCount)} onPress={openUnits} />}
      </Card>
      {unitCount === 0 && <Notice icon="information-circle" message={siteText.noUnits} />}
      {canHandOver && (
        <Section>
          <Row
            icon="ribbon"
            tone="accent"
            title={siteHandoverText.title}
            detail={siteHandoverText.hint}
            onPress={() => router.navigate(`/sites/${siteId}/handover`)}
          />
        </Section>
      )}
      {site.latitude !== null && (
        <MapCard markers={[{ ...site, title: siteName, color: colors.accent }]} height={160} />
      )}
      <Section title={homeText.unitsByStage}>
        {STAGES.filter((stage) => stageCounts[stage] > 0).map((stage) => (
          <Row
            key={stage}
            {...getStageStyle(stage)}
            title={STAGE_NAMES[stage]}
            value={formatNumber(stageCounts[stage])}
            onPress={() => openUnits({ stage })}
          />
        ))}
      </Section>
    </>
  );
}

export function SiteDetailScreen() {
  const { siteId } = useLocalSearchParams();
  const query = useSite(siteId);
  const canEdit = usePermission('manageSites') && query.data;
  const editAction = {
    label: siteText.edit,
    icon: 'create-outline',
    onPress: () => router.navigate(`/sites/${siteId}/edit`),
  };

  return (
    <Screen title={siteText.detailTitle} updatedAt={query.updatedAt} actions={[canEdit && editAction]}>
      <QueryContent query={query}>{(site) => <SiteDetail site={site} />}</QueryContent>
    </Screen>
  );
}
