// One checklist item: its tick, what it still needs, its evidence and its actions.
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/design.js';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useTask } from '../../hooks/queries.js';
import { useQueuedActions } from '../../hooks/queue.js';
import { checklistText } from '../../locales/checklists.js';
import { formatDateTime, joinDetails } from '../../utils/formatting.js';
import { SyncBadge } from '../queue/SyncBadge.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { IconButton } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { EntryEvidence } from './EntryEvidence.js';
import { useItemActions } from './useItemActions.js';

// The other problems are evident from the tick and the reading, so they are named only when they block an advance.
const EVIDENCE_PROBLEMS = ['missingReading', 'missingPhoto'];

function TickIcon({ entry, isComplete }) {
  const { colors, tones } = useTheme();
  if (entry?.notApplicableReason) return <Icon name="remove-circle" size={32} />;
  if (!entry?.done) return <Icon name="ellipse-outline" size={32} color={colors.outline} />;
  return (
    <Icon
      name={isComplete ? 'checkmark-circle' : 'checkmark-circle-outline'}
      size={32}
      color={tones[isComplete ? 'accent' : 'warning'].text}
    />
  );
}

function ItemStatus({ unitId, row: { item, entry, problems }, isHighlighted }) {
  const actions = useQueuedActions(
    ({ payload, templateItem }) => payload.unitId === unitId && templateItem?.id === item.id,
  );
  const action = actions.find(({ status }) => status === 'failed') ?? actions[0];
  const shownProblems = isHighlighted ? problems : problems.filter((problem) => EVIDENCE_PROBLEMS.includes(problem));
  const hasResult = entry?.done || Boolean(entry?.notApplicableReason);
  if (!action && !hasResult && shownProblems.length === 0) return null;

  return (
    <BadgeRow>
      {shownProblems.map((problem) => (
        <Badge key={problem} label={checklistText.problems[problem]} tone={isHighlighted ? 'danger' : 'neutral'} />
      ))}
      {action && <SyncBadge action={action} />}
      {hasResult && !action && (
        <Text variant="caption" isSecondary style={styles.attribution}>
          {joinDetails(entry.byUserName, formatDateTime(entry.at))}
        </Text>
      )}
    </BadgeRow>
  );
}

/** `canAdd` allows recording work; `canRemove` also allows taking it back. */
function ChecklistItemCard({ unitId, row, openDefectId, mutations, canAdd, canRemove, isHighlighted }) {
  const { item, entry, problems } = row;
  const { colors, tones } = useTheme();
  const { haptics } = useAdapters();
  const { buttons, openMenu, sheet } = useItemActions({ unitId, row, openDefectId, mutations, canRemove });
  const isTicked = Boolean(entry?.done);

  const tick = useTask(async () => {
    await mutations.updateEntry(item, { done: !isTicked });
    haptics.signalSelection();
  });
  const photoRemoval = useTask((photoUrl) => mutations.removePhoto(item, photoUrl));

  return (
    <View
      testID="checklist-item"
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isHighlighted ? tones.danger.text : colors.border },
      ]}
    >
      <View style={styles.header}>
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          disabled={!canAdd || (isTicked && !canRemove)}
          onPress={() => tick.run()}
          style={styles.tick}
        >
          <TickIcon entry={entry} isComplete={problems.length === 0} />
          <View style={styles.text}>
            <Text>{item.text}</Text>
            <ItemStatus unitId={unitId} row={row} isHighlighted={isHighlighted} />
          </View>
        </Touchable>
        {canAdd && (
          <IconButton
            label={checklistText.itemActions}
            icon="ellipsis-vertical"
            color={colors.textSecondary}
            onPress={openMenu}
            style={styles.menuButton}
          />
        )}
      </View>
      {entry && <EntryEvidence entry={entry} onRemovePhoto={canRemove ? photoRemoval.run : undefined} />}
      {canAdd && buttons.length > 0 && (
        <View style={styles.buttons}>
          <ButtonRow buttons={buttons} />
        </View>
      )}
      {sheet}
    </View>
  );
}

// Rows are rebuilt on every change to the unit, so they are compared by value: a tick re-renders its own row only.
export const ChecklistItem = memo(
  ChecklistItemCard,
  (oldProps, newProps) => replaceEqualDeep(oldProps, newProps) === oldProps,
);

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.group },
  header: { flexDirection: 'row' },
  tick: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.medium,
    minHeight: SIZES.tallRow,
    padding: SPACING.gutter,
    paddingRight: SPACING.small,
  },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.tight },
  menuButton: { marginTop: SPACING.small },
  // As tall as the badge that it replaces, so that the list does not shift when a tick has been sent.
  attribution: { paddingVertical: SPACING.tight },
  buttons: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
