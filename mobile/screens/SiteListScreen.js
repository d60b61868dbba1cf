// The Sites tab: a searchable list with each site's progress, and a map of the listed sites.
import { router } from 'expo-router';
import { useState } from 'react';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { SiteRow } from '../components/sites/SiteRow.js';
import { MapCard } from '../components/ui/MapCard.js';
import { Notice } from '../components/ui/Notice.js';
import { SearchField } from '../components/ui/SearchField.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { usePermission } from '../contexts/UserContext.js';
import { useSiteList } from '../hooks/sites.js';
import { useSearchText } from '../hooks/timers.js';
import { siteText } from '../locales/sites.js';
import { importText } from '../locales/spreadsheets.js';

function SiteMap({ sites, hasMoreSites }) {
  const { colors } = useTheme();
  const markers = sites
    .filter(({ latitude }) => latitude !== null)
    .map((site) => ({
      ...site,
      title: site.name,
      color: colors.accent,
      onPress: () => router.navigate(`/sites/${site.id}`),
    }));
  if (markers.length === 0) return <Notice icon="map" message={siteText.noCoordinates} />;
  return (
    <>
      <MapCard markers={markers} height={300} />
      {hasMoreSites && <Notice icon="map" message={siteText.partialMap(sites.length)} />}
    </>
  );
}

export function SiteListScreen() {
  const { search, ...searchField } = useSearchText();
  const [isMapShown, setIsMapShown] = useState(false);
  const query = useSiteList({ search });
  const canManage = usePermission('manageSites');
  const hasSites = query.data?.length > 0;

  const createAction = canManage && {
    label: siteText.create,
    icon: 'add',
    onPress: () => router.navigate('/sites/new'),
  };
  const importAction = {
    label: importText.title('sites'),
    icon: 'cloud-upload-outline',
    onPress: () => router.navigate('/sites/import'),
  };
  const mapAction = {
    label: isMapShown ? siteText.hideMap : siteText.showMap,
    icon: isMapShown ? 'map' : 'map-outline',
    onPress: () => setIsMapShown(!isMapShown),
  };

  return (
    <Screen
      isTab
      title={siteText.title}
      updatedAt={query.updatedAt}
      actions={[hasSites && mapAction, canManage && importAction, createAction]}
    >
      <Toolbar>
        <SearchField label={siteText.search} {...searchField} />
      </Toolbar>
      <GroupedList
        query={query}
        header={isMapShown && hasSites && <SiteMap sites={query.data} hasMoreSites={Boolean(query.loadNextPage)} />}
        isFiltered={search !== ''}
        emptyState={{ icon: 'location', ...siteText.empty, action: createAction }}
        renderItem={(site) => <SiteRow site={site} hasBreakdown />}
      />
    </Screen>
  );
}
