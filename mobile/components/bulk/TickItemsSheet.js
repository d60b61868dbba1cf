// Ticks checklist items that need no photo or reading, for the selected units that have reached the items' stage.
import {
  canFillChecklist,
  hasLeftStage,
  hasReachedStage,
  isTickOnlyItem,
  SHIPMENT_SOURCE_STAGES,
  STAGE_NAMES,
} from '@cellhaul/domain';
import { useState } from 'react';
import { bulkActionText } from '../../locales/bulkActions.js';
import { toggleItem } from '../../utils/collections.js';
import { ConfirmationSheet } from '../feedback/ConfirmationSheet.js';
import { ChoiceChips } from '../ui/Chip.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

/** A shipment moves its units past open items, so those of an earlier stage can still need ticking. */
function canHaveOpenItems(unit, stage) {
  return unit.stage === stage || (SHIPMENT_SOURCE_STAGES.includes(stage) && hasLeftStage(unit, stage));
}

export function listTickableItems({ user, units, templateItems }) {
  return templateItems
    .filter((item) => !item.retiredAt && isTickOnlyItem(item) && canFillChecklist(user, item.stage))
    .filter((item) => units.some((unit) => canHaveOpenItems(unit, item.stage)));
}

export function TickItemsSheet({ units, items, onSubmit, onClose }) {
  const stages = [...new Set(items.map(({ stage }) => stage))];
  const firstCurrentStage = stages.find((stage) => units.some((unit) => unit.stage === stage));
  const [{ stage, itemIds }, setSelection] = useState({ stage: firstCurrentStage ?? stages[0], itemIds: [] });
  const stageUnits = units.filter((unit) => hasReachedStage(unit, stage));

  return (
    <ConfirmationSheet
      title={bulkActionText.tickItems}
      button={{ label: bulkActionText.confirmTicks(stageUnits.length), isDisabled: itemIds.length === 0 }}
      onConfirm={() => onSubmit(stageUnits, itemIds)}
      onClose={onClose}
    >
      <Text isSecondary>{bulkActionText.tickExplanation}</Text>
      <ChoiceChips
        values={stages}
        names={STAGE_NAMES}
        selectedValue={stage}
        onSelect={(newStage) => setSelection({ stage: newStage, itemIds: [] })}
      />
      <Section>
        {items
          .filter((item) => item.stage === stage)
          .map(({ id, text }) => (
            <Row
              key={id}
              role="checkbox"
              isChecked={itemIds.includes(id)}
              title={text}
              onPress={() => setSelection({ stage, itemIds: toggleItem(itemIds, id) })}
            />
          ))}
      </Section>
    </ConfirmationSheet>
  );
}
