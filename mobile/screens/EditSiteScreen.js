// Edits a site's name, region and coordinates.
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { SiteForm } from '../components/sites/SiteForm.js';
import { useSite, useSiteMutations } from '../hooks/sites.js';
import { siteText } from '../locales/sites.js';

export function EditSiteScreen() {
  const query = useSite(useLocalSearchParams().siteId);
  const { updateSite } = useSiteMutations();
  return (
    <QueryScreen title={siteText.edit} query={query}>
      {(site) => <SiteForm title={siteText.edit} site={site} onSubmit={(values) => updateSite(site, values)} />}
    </QueryScreen>
  );
}
