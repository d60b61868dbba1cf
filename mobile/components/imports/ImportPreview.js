// The preview of an import: its summary and columns, then the errors by the spreadsheet's row number.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../hooks/sheets.js';
import { importText } from '../../locales/spreadsheets.js';
import { joinDetails } from '../../utils/formatting.js';
import { GroupedList } from '../layout/GroupedList.js';
import { Row } from '../ui/Row.js';
import { ColumnSection } from './ColumnSection.js';
import { ImportSummary } from './ImportSummary.js';

// A file can have an error in each of 50,000 rows, which is more than anyone can scroll through.
const MAX_LISTED_ERROR_COUNT = 1000;

/** Calls `onChange(options)` with the draft's corrected options. */
export function ImportPreview({ kind, draft: { file, options, preview }, isDisabled, onChange }) {
  const { sheet, openSheet } = useSheet();
  const sectionProps = { kind, preview, options, onChange, openSheet };
  const listedErrors = useMemo(() => preview.errors.slice(0, MAX_LISTED_ERROR_COUNT), [preview]);
  const errorGroup = { id: 'errors', title: importText.errors(listedErrors.length, preview.errors.length) };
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
        query={{ data: listedErrors }}
        header={header}
        getGroup={() => errorGroup}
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
