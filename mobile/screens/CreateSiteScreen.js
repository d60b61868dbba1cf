// Creates a site.
import { SiteForm } from '../components/sites/SiteForm.js';
import { useSiteMutations } from '../hooks/sites.js';
import { siteText } from '../locales/sites.js';

export function CreateSiteScreen() {
  const { createSite } = useSiteMutations();

  return (
    <SiteForm
      title={siteText.create}
      submitLabel={siteText.confirmCreate}
      onSubmit={createSite}
      getSavedMessage={() => siteText.created}
      getNextPath={({ id }) => `/sites/${id}`}
    />
  );
}
