// What an import would do: its counts, the sheet it reads, and the questions that the file leaves open.
import { IMPORT_KINDS } from '@cellhaul/domain';
import { importText } from '../../locales/spreadsheets.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { formatFieldValue } from './ColumnSection.js';

function Question({ kind, question, onAnswer }) {
  const field = IMPORT_KINDS[kind].fields[question.field];
  return (
    <>
      <Notice tone="warning" icon="help-circle" message={importText.question(question)} />
      <Section>
        {question.choices.map(({ answer, value }) => (
          <Row
            key={answer}
            role="radio"
            isChecked={false}
            title={formatFieldValue(field, value)}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </Section>
    </>
  );
}

export function ImportSummary({ kind, file, preview, options, onChange, openSheet }) {
  const { createdCount, existingCount, rejectedCount, newSites = [], unknownSites = [] } = preview;
  const { dateOrder, decimalSeparator, ...unansweredOptions } = options;

  /** Another sheet has other columns, so only the default values carry over. */
  function chooseSheet() {
    const choices = preview.sheetNames.map((sheetName) => ({
      role: 'radio',
      isChecked: sheetName === preview.sheetName,
      title: sheetName,
      onPress: () => onChange({ sheetName, columnMapping: {}, defaultValues: options.defaultValues }),
    }));
    openSheet(MenuSheet, { title: importText.sheet, choices });
  }

  return (
    <>
      <Section>
        <Row icon="grid" tone="accent" title={file.name} detail={importText.rowCount(preview.rowCount)}>
          <BadgeRow>
            <Badge tone={createdCount > 0 ? 'success' : 'neutral'} label={importText.newCount(createdCount)} />
            {existingCount > 0 && <Badge label={importText.existingCount(existingCount)} />}
            {rejectedCount > 0 && <Badge tone="danger" label={importText.rejectedCount(rejectedCount)} />}
          </BadgeRow>
        </Row>
        {preview.sheetNames.length > 1 && (
          <Row icon="albums" title={preview.sheetName} detail={importText.sheet} onPress={chooseSheet} />
        )}
        {(dateOrder || decimalSeparator) && (
          <Row icon="help-circle" title={importText.changeAnswers} onPress={() => onChange(unansweredOptions)} />
        )}
      </Section>
      {preview.questions.map((question) => (
        <Question
          key={question.option}
          kind={kind}
          question={question}
          onAnswer={(answer) => onChange({ ...options, [question.option]: answer })}
        />
      ))}
      {newSites.length > 0 && <Notice icon="location" message={importText.newSites(newSites)} />}
      {unknownSites.length > 0 && <Notice tone="warning" message={importText.unknownSites(unknownSites)} />}
    </>
  );
}
