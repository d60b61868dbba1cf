// Shows which column fills each field of an import, and lets the user correct it or give a default value.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { importText } from '../../locales/spreadsheets.js';
import { formatCalendarDate, formatNumber, joinDetails } from '../../utils/formatting.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { Badge } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { DefaultValueSheet } from './DefaultValueSheet.js';

const FORMATTERS_BY_TYPE = { text: String, number: formatNumber, date: formatCalendarDate };

export function formatFieldValue(field, value) {
  return FORMATTERS_BY_TYPE[field.type](value);
}

function FieldRow({ kind, fieldName, preview, options, onChange, openSheet }) {
  const field = IMPORT_KINDS[kind].fields[fieldName];
  const mappedHeader = preview.columnMapping[fieldName] ?? null;
  const defaultValue = options.defaultValues[fieldName];
  const [sampleRow] = preview.sampleRows;
  const sampleValue = sampleRow?.values[fieldName];
  const changeOption = (optionName, value) =>
    onChange({ ...options, [optionName]: { ...options[optionName], [fieldName]: value } });

  function createColumnChoice(header, detail) {
    const onPress = () => changeOption('columnMapping', header);
    return { role: 'radio', isChecked: header === mappedHeader, title: header ?? importText.noColumn, detail, onPress };
  }

  function chooseSource() {
    const onSubmit = (value) => changeOption('defaultValues', value);
    const choices = [
      {
        title: importText.setDefault,
        detail: importText.setDefaultHint,
        onPress: () => openSheet(DefaultValueSheet, { kind, fieldName, value: defaultValue, onSubmit }),
      },
      createColumnChoice(null),
      ...preview.headers.map((header, index) => createColumnChoice(header, sampleRow?.cells[index])),
    ];
    openSheet(MenuSheet, { title: field.displayName, choices });
  }

  const detail = joinDetails(
    mappedHeader ? importText.fromColumn(mappedHeader) : importText.noColumn,
    mappedHeader && sampleValue != null && importText.example(formatFieldValue(field, sampleValue)),
    defaultValue !== undefined && importText.defaultValue(formatFieldValue(field, defaultValue)),
  );
  return (
    <Row title={field.displayName} detail={detail} onPress={chooseSource}>
      {preview.missingFields.includes(fieldName) && <Badge tone="danger" label={importText.missingField} />}
    </Row>
  );
}

export function ColumnSection(props) {
  return (
    <Section title={importText.columns}>
      {Object.keys(IMPORT_KINDS[props.kind].fields).map((fieldName) => (
        <FieldRow key={fieldName} fieldName={fieldName} {...props} />
      ))}
    </Section>
  );
}
