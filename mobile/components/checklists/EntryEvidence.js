// What has been recorded for a checklist item: readings, latest first, the notes and the photos.
import { getEntryNotes, isWithinLimits } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { checklistText, readingText } from '../../locales/checklists.js';
import { formatDateTime, formatQuantity, joinDetails } from '../../utils/formatting.js';
import { PhotoStrip } from '../photos/PhotoStrip.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';

function Reading({ reading, measurement, isLatest, hasAttribution }) {
  const limits = readingText.limits(measurement);
  const result = isWithinLimits(reading.value, measurement)
    ? { label: readingText.passed, tone: 'success', icon: 'checkmark' }
    : { label: readingText.failed, tone: 'danger', icon: 'close' };
  const attribution = hasAttribution && joinDetails(reading.byUserName, formatDateTime(reading.at));

  return (
    <BadgeRow>
      <Text variant={isLatest ? 'screenTitle' : 'body'} isSecondary={!isLatest}>
        {formatQuantity(reading.value, measurement.unitSymbol)}
      </Text>
      {limits && <Badge {...result} />}
      <Text variant="caption" isSecondary>
        {joinDetails(isLatest && limits, attribution)}
      </Text>
    </BadgeRow>
  );
}

function Note({ note: { text, isReplaced, byUserName, at } }) {
  return (
    <View>
      <Text variant="detail" isSecondary={isReplaced}>
        {text}
      </Text>
      {at && (
        <Text variant="caption" isSecondary>
          {joinDetails(isReplaced && checklistText.earlierNote, byUserName, formatDateTime(at))}
        </Text>
      )}
    </View>
  );
}

export function EntryEvidence({ entry, onRemovePhoto }) {
  const { readings, notApplicableReason, photoUrls } = entry;
  const notes = getEntryNotes(entry);
  if (readings.length + notes.length + photoUrls.length === 0 && !notApplicableReason) return null;

  return (
    <View style={styles.evidence}>
      {[...readings].reverse().map((reading, index) => (
        <Reading
          key={reading.id}
          reading={reading}
          measurement={reading.measurement ?? entry.item.measurement}
          isLatest={index === 0}
          hasAttribution={readings.length > 1}
        />
      ))}
      {notApplicableReason && <Text variant="detail">{`${checklistText.notApplicable}: ${notApplicableReason}`}</Text>}
      {notes.map((note, index) => (
        <Note key={index} note={note} />
      ))}
      <PhotoStrip photoUrls={photoUrls} onRemove={onRemovePhoto} />
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: SPACING.small, paddingLeft: 60, paddingRight: SPACING.gutter, paddingBottom: SPACING.gutter },
});
