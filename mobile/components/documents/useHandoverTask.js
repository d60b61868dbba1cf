// Generates a unit's handover and opens it, or explains what is missing and leads to the fix.
import { findHandoverRefusal, findLatestHandover, findReadinessProblem } from '@cellhaul/domain';
import { router, useNavigation } from 'expo-router';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/UserContext.js';
import { useHandoverGenerator } from '../../hooks/handovers.js';
import { useTask } from '../../hooks/queries.js';
import { handoverText } from '../../locales/documents.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { UploadSheet } from './UploadSheet.js';

/** `navigate(path)` opens the document screen. */
export function useHandoverTask({ unit, openSheet, navigate }) {
  const generateHandover = useHandoverGenerator();
  const navigation = useNavigation();
  const { refresher } = useServices();
  const { showSuccess } = useFeedback();
  const getDocumentPath = ({ id }) => `/units/${unit.id}/documents/${id}`;

  function getCertificateFix() {
    const certificate = unit.documents.find(({ type, status }) => type === 'Certificate' && status === 'Pending');
    if (certificate) {
      return {
        title: handoverText.reviewCertificate,
        icon: 'shield-checkmark',
        onPress: () => router.navigate(getDocumentPath(certificate)),
      };
    }
    return {
      title: handoverText.uploadCertificate,
      icon: 'cloud-upload',
      onPress: () => openSheet(UploadSheet, { unit }),
    };
  }

  return useTask(async () => {
    const refusal = findHandoverRefusal(unit);
    if (refusal) {
      const choices = [refusal.code === 'HANDOVER_CERTIFICATE_MISSING' && getCertificateFix()];
      return openSheet(MenuSheet, { title: handoverText.refusedTitle, message: refusal.message, choices });
    }
    // Generating a current, final handover again would change the checksum that a client may have signed for.
    if (!findReadinessProblem(unit)) return navigate(getDocumentPath(findLatestHandover(unit)));

    const document = await generateHandover(unit);
    await refresher.refreshQueries({ recordId: unit.id });
    showSuccess(handoverText.generated(document));
    if (navigation.isFocused()) navigate(getDocumentPath(document));
  });
}
