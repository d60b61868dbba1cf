// The entries that a stage had before a manager reset its checklist.
import { View } from 'react-native';
import { checklistText } from '../../locales/checklists.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { EntryEvidence } from './EntryEvidence.js';

export function SupersededEntries({ entries }) {
  return (
    <Section title={checklistText.history}>
      {entries.map((entry) => (
        <View key={entry.id}>
          <Row
            icon={entry.done ? 'checkmark' : 'remove'}
            title={entry.item.text}
            detail={joinDetails(entry.byUserName, formatDateTime(entry.at), checklistText.resetAt(entry.supersededAt))}
          />
          <EntryEvidence entry={entry} />
        </View>
      ))}
    </Section>
  );
}
