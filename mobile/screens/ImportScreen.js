// Imports units or sites from a spreadsheet, after a preview in which the user corrects how it is read.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { TaskProgress } from '../components/feedback/TaskProgress.js';
import { ImportPreview } from '../components/imports/ImportPreview.js';
import { Screen } from '../components/layout/Screen.js';
import { ScrollContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { assertFileSize } from '../hooks/documents.js';
import { useDiscardConfirmation } from '../hooks/forms.js';
import { useTask } from '../hooks/queries.js';
import { useImport } from '../hooks/spreadsheets.js';
import { commonText } from '../locales/common.js';
import { importText } from '../locales/spreadsheets.js';
import { navigateBack } from '../utils/navigation.js';

const DEFAULT_OPTIONS = { columnMapping: {}, defaultValues: {} };

function ImportScreen({ kind }) {
  const navigation = useNavigation();
  const { documentPicker } = useAdapters();
  const { showSuccess } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const { uploadProgress, createDraft, importDraft } = useImport(kind);
  const [draft, setDraft] = useState(null);
  const isImported = useRef(false);

  // A file or an option that the server refuses leaves the previous draft on screen.
  const previewing = useTask(({ file, options }) => createDraft(file, options).then(setDraft));

  const picking = useTask(async () => {
    const file = await documentPicker.pickFile({ kind: 'spreadsheet' });
    if (!file) return;
    assertFileSize(file);
    previewing.run({ file, options: DEFAULT_OPTIONS });
  });

  const importing = useTask(async () => {
    showSuccess(importText.imported(kind, await importDraft(draft)));
    isImported.current = true;
    if (navigation.isFocused()) navigateBack();
  });

  const hasCorrections = draft !== null && draft.options !== DEFAULT_OPTIONS;
  usePreventRemove(hasCorrections && !importing.isRunning, async ({ data }) => {
    if (isImported.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const isBusy = previewing.isRunning || importing.isRunning;
  const fileAction = { icon: 'folder-open-outline', isDisabled: isBusy, onPress: picking.run };
  const footer = (
    <>
      {isBusy && <TaskProgress label={importText.progress(uploadProgress)} fraction={uploadProgress} />}
      {draft && (
        <Button
          label={importText.confirm(kind, draft.preview.createdCount)}
          isDisabled={draft.preview.createdCount === 0}
          isLoading={isBusy}
          onPress={importing.run}
        />
      )}
    </>
  );

  return (
    <Screen
      title={importText.title(kind)}
      actions={[draft && { ...fileAction, label: importText.chooseAnotherFile }]}
      offlineMessage={commonText.offlineUnavailable}
      footer={footer}
    >
      {draft ? (
        <ImportPreview
          kind={kind}
          draft={draft}
          isDisabled={isBusy}
          onChange={(options) => previewing.run({ file: draft.file, options })}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="grid"
            {...importText.introductions[kind]}
            action={{ ...fileAction, label: importText.chooseFile }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

export function ImportUnitsScreen() {
  return <ImportScreen kind="units" />;
}

export function ImportSitesScreen() {
  return <ImportScreen kind="sites" />;
}
