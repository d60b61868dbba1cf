// Creates a site.
import { router } from 'expo-router';
import { SiteForm } from '../components/sites/SiteForm.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useSiteMutations } from '../hooks/sites.js';
import { siteText } from '../locales/sites.js';

export function CreateSiteScreen() {
  const { createSite } = useSiteMutations();
  const { showSuccess } = useFeedback();

  function openSite({ id }) {
    showSuccess(siteText.created);
    router.replace(`/sites/${id}`);
  }

  return (
    <SiteForm title={siteText.create} submitLabel={siteText.confirmCreate} onSubmit={createSite} onSaved={openSite} />
  );
}
