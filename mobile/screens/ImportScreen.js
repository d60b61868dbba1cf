// Imports units or sites from a spreadsheet, after a preview in which the user corrects how it is read.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { useState } from 'react';
import { ColumnSection } from '../components/imports/ColumnSection.js';
import { ImportSummary } from '../components/imports/ImportSummary.js';
import { GroupedList } from '../components/layout/GroupedList.js';
import { QueryFallback } from '../components/layout/QueryFallback.js';
import { Screen } from '../components/layout/Screen.js';
import { ScrollContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { Row } from '../components/ui/Row.js';
import { Text } from '../components/ui/Text.js';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { assertFileSize } from '../hooks/documents.js';
import { useTask } from '../hooks/queries.js';
import { useSheet } from '../hooks/sheets.js';
import { useImport } from '../hooks/spreadsheets.js';
import { importText } from '../locales/spreadsheets.js';
import { getErrorMessage, isRetryableError } from '../utils/errorMessages.js';
import { joinDetails } from '../utils/formatting.js';
import { navigateBack } from '../utils/navigation.js';

const ERROR_GROUP = { id: 'errors', title: importText.errors };

function PreviewFallback({ query, onChooseFile }) {
  if (!query.error || isRetryableError(query.error)) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={importText.unreadable}
      message={getErrorMessage(query.error)}
      action={{ label: importText.chooseFile, onPress: onChooseFile }}
    />
  );
}

function ImportPreview({ kind, file, onChooseFile }) {
  const [options, setOptions] = useState({ columnMapping: {}, defaultValues: {} });
  const { previewQuery, uploadProgress, importRows } = useImport({ kind, file, options });
  const { sheet, openSheet } = useSheet();
  const { showSuccess } = useFeedback();
  const preview = previewQuery.data;
  const sectionProps = { kind, preview, options, onChange: setOptions, openSheet };

  const importing = useTask(async () => {
    const { createdCount } = await importRows();
    showSuccess(importText.imported(kind, createdCount));
    navigateBack();
  });

  const footer = (
    <>
      {uploadProgress !== null && <Text variant="label">{importText.progress(uploadProgress)}</Text>}
      {uploadProgress !== null && <ProgressBar fraction={uploadProgress} label={importText.progress(uploadProgress)} />}
      {preview && (
        <Button
          label={importText.confirm(kind, preview.createdCount)}
          isDisabled={preview.createdCount === 0}
          isLoading={importing.isRunning || previewQuery.isFetching}
          onPress={importing.run}
        />
      )}
    </>
  );
  const header = (
    <>
      <ImportSummary file={file} {...sectionProps} />
      <ColumnSection {...sectionProps} />
    </>
  );

  return (
    <Screen
      title={importText.title(kind)}
      actions={[{ label: importText.chooseAnotherFile, icon: 'folder-open-outline', onPress: onChooseFile }]}
      footer={footer}
    >
      {preview ? (
        <GroupedList
          query={{ data: preview.errors }}
          header={header}
          getGroup={() => ERROR_GROUP}
          getKey={({ rowNumber, field }) => `${rowNumber}:${field}`}
          renderItem={({ rowNumber, field, message }) => (
            <Row
              title={joinDetails(importText.row(rowNumber), IMPORT_KINDS[kind].fields[field]?.displayName)}
              detail={message}
            />
          )}
        />
      ) : (
        <ScrollContent>
          <PreviewFallback query={previewQuery} onChooseFile={onChooseFile} />
        </ScrollContent>
      )}
      {sheet}
    </Screen>
  );
}

function ImportScreen({ kind }) {
  const { documentPicker } = useAdapters();
  const [file, setFile] = useState(null);

  const picking = useTask(async () => {
    const pickedFile = await documentPicker.pickFile({ kind: 'spreadsheet' });
    if (!pickedFile) return;
    assertFileSize(pickedFile);
    setFile(pickedFile);
  });

  if (file) return <ImportPreview key={file.uri} kind={kind} file={file} onChooseFile={picking.run} />;
  return (
    <Screen title={importText.title(kind)}>
      <ScrollContent>
        <EmptyState
          icon="grid"
          {...importText.introductions[kind]}
          action={{ label: importText.chooseFile, icon: 'folder-open', onPress: picking.run }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function ImportUnitsScreen() {
  return <ImportScreen kind="units" />;
}

export function ImportSitesScreen() {
  return <ImportScreen kind="sites" />;
}
