// The preview of an import: its summary and columns, then the errors by the spreadsheet's row number.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../hooks/sheets.js';
import { importText } from '../../locales/spreadsheets.js';
import { joinDetails } from '../../utils/formatting.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Row } from '../ui/Row.js';
import { ColumnSection } from './ColumnSection.js';
import { ImportSummary } from './ImportSummary.js';

const ERROR_GROUP = { id: 'errors', title: importText.errors };

/** Calls `onChange(options)` with the draft's corrected options. */
export function ImportPreview({ kind, draft: { file, options, preview }, isDisabled, onChange }) {
  const { sheet, openSheet } = useSheet();
  const sectionProps = { kind, preview, options, onChange, openSheet };
  const header = (
    <>
      <ImportSummary file={file} {...sectionProps} />
      <ColumnSection {...sectionProps} />
    </>
  );

  function renderError({ rowNumber, field, message }) {
    const title = joinDetails(importText.row(rowNumber), IMPORT_KINDS[kind].fields[field]?.displayName);
    return <Row title={title} detail={message} />;
  }

  return (
    <View aria-hidden={isDisabled} style={[styles.preview, isDisabled && styles.disabled]}>
      <GroupedList
        query={{ data: preview.errors }}
        header={header}
        getGroup={() => ERROR_GROUP}
        getKey={({ rowNumber, field }) => `${rowNumber}:${field}`}
        renderItem={renderError}
      />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
