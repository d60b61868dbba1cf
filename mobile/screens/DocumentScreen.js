// Previews a document or a handover, and shares, saves or reviews it.
import { DOCUMENT_TYPE_NAMES } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { DocumentActions } from '../components/documents/DocumentActions.js';
import { DocumentPreview } from '../components/documents/DocumentPreview.js';
import { DocumentRow } from '../components/documents/DocumentSection.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { Notice } from '../components/ui/Notice.js';
import { Section } from '../components/ui/Section.js';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useDocumentFile } from '../hooks/documents.js';
import { useTask } from '../hooks/queries.js';
import { useUnitRecord } from '../hooks/units.js';
import { documentText, handoverText } from '../locales/documents.js';

function ReviewNotice({ document }) {
  if (document.status === 'Rejected') return <Notice tone="danger" message={documentText.rejectedBy(document)} />;
  if (document.isOutdated) return <Notice tone="warning" message={handoverText.outdatedNotice} />;
  if (document.status === 'Pending' || document.type === 'Handover') return null;
  return <Notice tone="success" icon="shield-checkmark" message={documentText.verifiedBy(document)} />;
}

function DocumentDetail({ unit, document, updatedAt }) {
  const { sharing, files } = useAdapters();
  const { showSuccess } = useFeedback();
  const fileQuery = useDocumentFile(document);
  const file = fileQuery.data?.file;

  const sharingTask = useTask(() => sharing.shareFile(file));
  const savingTask = useTask(async () => {
    if (await files.saveToDevice(file)) showSuccess(documentText.savedToDevice);
  });
  const shareAction = { label: documentText.share, icon: 'share-outline', isDisabled: !file, onPress: sharingTask.run };
  const actions = [
    { label: documentText.saveToDevice, icon: 'download-outline', isDisabled: !file, onPress: savingTask.run },
    shareAction,
  ];

  return (
    <Screen
      title={DOCUMENT_TYPE_NAMES[document.type]}
      actions={actions}
      updatedAt={updatedAt}
      footer={!unit.archivedAt && <DocumentActions unit={unit} document={document} shareAction={shareAction} />}
    >
      <ScrollView style={styles.summary}>
        <Toolbar>
          <Section>
            <DocumentRow unit={unit} document={document} title={unit.serial} titleVariant="code" />
          </Section>
          <ReviewNotice document={document} />
        </Toolbar>
      </ScrollView>
      <DocumentPreview fileQuery={fileQuery} />
    </Screen>
  );
}

export function DocumentScreen() {
  const { unitId, documentId } = useLocalSearchParams();
  const query = useUnitRecord({
    unitId,
    listName: 'documents',
    recordId: documentId,
    notFoundCode: 'DOCUMENT_NOT_FOUND',
  });
  return (
    <QueryScreen title={documentText.detailTitle} query={query}>
      {({ unit, record }) => (
        <DocumentDetail key={record.id} unit={unit} document={record} updatedAt={query.updatedAt} />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, maxHeight: '40%' },
});
