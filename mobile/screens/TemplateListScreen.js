// The checklist template of one stage at a time, for a manager to add to, edit and reorder.
import { FIRST_STAGE, STAGE_NAMES } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { IconButton, Button } from '../components/ui/Button.js';
import { Notice } from '../components/ui/Notice.js';
import { Row } from '../components/ui/Row.js';
import { Section } from '../components/ui/Section.js';
import { getStageStyle } from '../components/units/StageBadge.js';
import { StageSheet } from '../components/units/StageSheet.js';
import { useTask } from '../hooks/queries.js';
import { useSheet } from '../hooks/sheets.js';
import { useTemplateItems, useTemplateMutations } from '../hooks/templates.js';
import { checklistText, templateText } from '../locales/checklists.js';

function TemplateItemRow({ item, stageItems, reordering }) {
  const index = stageItems.indexOf(item);

  function moveItem(newIndex) {
    const itemIds = stageItems.map(({ id }) => id).filter((id) => id !== item.id);
    itemIds.splice(newIndex, 0, item.id);
    reordering.run(itemIds);
  }

  // A second move would start from the old order, and undo the first.
  const control = (
    <View>
      <IconButton
        label={templateText.moveUp(item.text)}
        icon="chevron-up"
        isDisabled={reordering.isRunning || index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        label={templateText.moveDown(item.text)}
        icon="chevron-down"
        isDisabled={reordering.isRunning || index === stageItems.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </View>
  );
  return (
    <Row
      title={item.text}
      detail={templateText.requirements(item)}
      control={control}
      onPress={() => router.navigate(`/templates/${item.id}`)}
    />
  );
}

export function TemplateListScreen() {
  const [stage, setStage] = useState(FIRST_STAGE);
  const query = useTemplateItems();
  const { sheet, openSheet } = useSheet();
  const { reorderItems } = useTemplateMutations();
  const reordering = useTask((itemIds) => reorderItems(stage, itemIds));

  const listStageItems = (itemStage) => query.data?.filter((item) => item.stage === itemStage && !item.retiredAt);
  const getDetail = (itemStage) => templateText.itemCount(listStageItems(itemStage).length);
  const stageItems = listStageItems(stage);

  const header = stageItems && (
    <>
      <Section>
        <Row
          {...getStageStyle(stage)}
          title={STAGE_NAMES[stage]}
          detail={getDetail(stage)}
          onPress={() => openSheet(StageSheet, { selectedStage: stage, getDetail, onSelect: setStage })}
        />
      </Section>
      <Notice icon="information-circle" message={templateText.historyNotice} />
    </>
  );

  return (
    <Screen
      title={templateText.title}
      updatedAt={query.updatedAt}
      footer={
        stageItems && (
          <Button
            label={templateText.add}
            icon="add"
            onPress={() => router.navigate(`/templates/new?stage=${stage}`)}
          />
        )
      }
    >
      <GroupedList
        query={{ ...query, data: stageItems }}
        header={header}
        emptyState={{ icon: 'list', ...checklistText.empty }}
        renderItem={(item) => <TemplateItemRow item={item} stageItems={stageItems} reordering={reordering} />}
      />
      {sheet}
    </Screen>
  );
}
