// The buttons that verify, reject, replace, regenerate or send a document.
import { canChangeDocumentStatus, findLatestHandover, findReadinessProblem } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { usePermission } from '../../contexts/UserContext.js';
import { useDocumentMutations } from '../../hooks/documents.js';
import { useTask } from '../../hooks/queries.js';
import { useQueuedAction } from '../../hooks/queue.js';
import { useSheet } from '../../hooks/sheets.js';
import { documentText, handoverText } from '../../locales/documents.js';
import { navigateBack } from '../../utils/navigation.js';
import { ReasonSheet } from '../forms/ReasonSheet.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { isDocumentReplaced } from './DocumentSection.js';
import { UploadSheet } from './UploadSheet.js';
import { useHandoverTask } from './useHandoverTask.js';

function RejectionSheet({ document, onClose }) {
  const { rejectDocument } = useDocumentMutations();
  const { showSuccess } = useFeedback();

  async function submitRejection(reason) {
    await rejectDocument(document, reason);
    showSuccess(documentText.rejected);
  }

  return (
    <ReasonSheet
      title={document.fileName}
      message={documentText.rejectExplanation(document)}
      submitLabel={documentText.confirmReject}
      submitTone="danger"
      onSubmit={submitRejection}
      onClose={onClose}
    />
  );
}

export function DocumentActions({ unit, document, shareAction }) {
  const { sheet, openSheet } = useSheet();
  const { verifyDocument } = useDocumentMutations();
  const { showSuccess } = useFeedback();
  const isUploaded = !useQueuedAction(document.id);
  const canReview = usePermission('reviewDocuments') && isUploaded;
  const canRegenerate =
    usePermission('generateHandovers') && document === findLatestHandover(unit) && findReadinessProblem(unit);
  const canReplace =
    document.type !== 'Handover' && document.status === 'Rejected' && !isDocumentReplaced(document, unit);

  const handover = useHandoverTask({ unit, openSheet, navigate: router.replace });
  const verification = useTask(async () => {
    await verifyDocument(document);
    showSuccess(documentText.verified);
  });

  const buttons = [
    canReview &&
      canChangeDocumentStatus(document, 'Rejected') && {
        label: documentText.reject,
        tone: 'danger',
        onPress: () => openSheet(RejectionSheet, { document }),
      },
    canReview &&
      canChangeDocumentStatus(document, 'Verified') && {
        label: documentText.verify,
        isLoading: verification.isRunning,
        onPress: verification.run,
      },
    canRegenerate && { label: handoverText.generateAgain, isLoading: handover.isRunning, onPress: handover.run },
    document.type === 'Handover' && !canRegenerate && { ...shareAction, label: handoverText.share },
    canReplace && {
      label: documentText.replace,
      onPress: () => openSheet(UploadSheet, { unit, replacedDocument: document, onUploaded: navigateBack }),
    },
  ];
  return (
    <>
      <ButtonRow buttons={buttons} />
      {sheet}
    </>
  );
}
