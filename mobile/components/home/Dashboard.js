// Home for everyone who sees all units: capacity, units by stage and the progress of each site.
import { router } from 'expo-router';
import { useAttentionCounts } from '../../hooks/attention.js';
import { useDashboard } from '../../hooks/sites.js';
import { homeText } from '../../locales/home.js';
import { AttentionSection } from '../attention/AttentionSection.js';
import { Screen } from '../layout/Screen.js';
import { QueryContent } from '../layout/ScrollContent.js';
import { SiteRow } from '../sites/SiteRow.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { CapacityCard } from './CapacityCard.js';
import { SetupSteps } from './SetupSteps.js';
import { StageChart } from './StageChart.js';

function DashboardFigures({ dashboard, attentionCounts }) {
  return (
    <>
      <CapacityCard dashboard={dashboard} />
      <AttentionSection counts={attentionCounts} />
      <StageChart stageCounts={dashboard.stageCounts} />
      <Section title={homeText.siteProgress}>
        {dashboard.sites.map((site) => (
          <SiteRow key={site.id} site={site} />
        ))}
        {dashboard.hasMoreSites && <Row title={homeText.allSites} onPress={() => router.navigate('/sites')} />}
      </Section>
    </>
  );
}

export function Dashboard() {
  const query = useDashboard();
  const attentionCounts = useAttentionCounts().data?.items;
  return (
    <Screen isTab title={homeText.title} updatedAt={query.updatedAt}>
      <QueryContent query={query}>
        {(dashboard) =>
          dashboard.unitCount > 0 ? (
            <DashboardFigures dashboard={dashboard} attentionCounts={attentionCounts} />
          ) : (
            <SetupSteps />
          )
        }
      </QueryContent>
    </Screen>
  );
}
