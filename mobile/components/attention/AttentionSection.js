// "Needs attention" on Home: one row for each kind of work that waits for the user.
import { router } from 'expo-router';
import { ATTENTION_STYLES } from '../../constants/statusStyles.js';
import { attentionText } from '../../locales/attention.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

/** `counts` are `{ kind, count }`. */
export function AttentionSection({ counts = [] }) {
  return (
    <Section title={attentionText.title}>
      {counts.map(
        ({ kind, count }) =>
          count > 0 && (
            <Row
              key={kind}
              {...ATTENTION_STYLES[kind]}
              title={attentionText.kinds[kind]}
              value={attentionText.count(count)}
              onPress={() => router.navigate(`/attention/${kind}`)}
            />
          ),
      )}
    </Section>
  );
}
