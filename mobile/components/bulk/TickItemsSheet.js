// Picks the checklist items to tick for many units, among those of their stages that need no photo or reading.
import { STAGE_NAMES } from '@cellhaul/domain';
import { useState } from 'react';
import { useTask } from '../../hooks/queries.js';
import { bulkActionText } from '../../locales/bulkActions.js';
import { groupItems, toggleItem } from '../../utils/collections.js';
import { Sheet } from '../feedback/Sheet.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

export function TickItemsSheet({ items, unitCount, onSubmit, onClose }) {
  const [selectedIds, setSelectedIds] = useState([]);
  const ticking = useTask(async () => {
    await onSubmit(selectedIds);
    onClose();
  });

  const footer = (
    <Button
      label={bulkActionText.confirmTicks(unitCount)}
      isDisabled={selectedIds.length === 0}
      isLoading={ticking.isRunning}
      onPress={ticking.run}
    />
  );
  return (
    <Sheet title={bulkActionText.tickItems} footer={footer} onClose={onClose}>
      <Text isSecondary>{bulkActionText.tickExplanation}</Text>
      {groupItems(items, ({ stage }) => stage).map(([stage, stageItems]) => (
        <Section key={stage} title={STAGE_NAMES[stage]}>
          {stageItems.map(({ id, text }) => (
            <Row
              key={id}
              role="checkbox"
              isChecked={selectedIds.includes(id)}
              title={text}
              onPress={() => setSelectedIds((ids) => toggleItem(ids, id))}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
