// A labelled vertical timeline.
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { RecordSyncBadge } from '../queue/SyncBadge.js';
import { Icon } from './Icon.js';
import { Section } from './Section.js';
import { Text } from './Text.js';

const MARKER_SIZE = 28;

function TimelineEvent({ event, isLast }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: tones[event.tone].background }]}>
          <Icon name={event.icon} size={14} color={tones[event.tone].text} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View accessible style={[styles.text, !isLast && styles.spacedText]}>
        <Text>{event.title}</Text>
        <Text variant="detail" isSecondary>
          {joinDetails(formatDateTime(event.at), event.byUserName)}
        </Text>
        {Boolean(event.note) && <Text variant="detail">{event.note}</Text>}
        <RecordSyncBadge recordId={event.id} />
      </View>
    </View>
  );
}

/** `events` are `{ id, title, icon, tone, at, byUserName, note? }`, in the order shown. */
export function Timeline({ title, events }) {
  return (
    <Section title={title}>
      <View style={styles.timeline}>
        {events.map((event, index) => (
          <TimelineEvent key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { padding: SPACING.gutter },
  event: { flexDirection: 'row', gap: SPACING.medium },
  rail: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
  },
  line: { flex: 1, width: 2 },
  text: { flex: 1, gap: 2, paddingTop: 3 },
  spacedText: { paddingBottom: SPACING.gutter },
});
