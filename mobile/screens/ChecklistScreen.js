// A unit's checklist for one stage. With the route's `isBlocked`, the items that stop the advance are highlighted.
import { canFillChecklist, findAdvanceRefusal, getChecklistRows, hasLeftStage, STAGES } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';
import { ChecklistItem } from '../components/checklists/ChecklistItem.js';
import { ChecklistProgressRow, getChecklistProgress } from '../components/checklists/ChecklistSummary.js';
import { SupersededEntries } from '../components/checklists/SupersededEntries.js';
import { BlockingDefectNotice } from '../components/defects/BlockingDefectNotice.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { Screen } from '../components/layout/Screen.js';
import { ScreenRefreshControl, ScrollContent } from '../components/layout/ScrollContent.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Notice } from '../components/ui/Notice.js';
import { Section } from '../components/ui/Section.js';
import { AdvanceSheet } from '../components/units/AdvanceSheet.js';
import { StageSheet } from '../components/units/StageSheet.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { useChecklistMutations } from '../hooks/checklists.js';
import { useSheet } from '../hooks/sheets.js';
import { useUnit } from '../hooks/units.js';
import { checklistText } from '../locales/checklists.js';
import { commonText } from '../locales/common.js';
import { stageText } from '../locales/units.js';
import { navigateBack } from '../utils/navigation.js';

// Leaves the end of the previous card in view, which shows that the list has scrolled.
const SCROLL_MARGIN = 120;

/** `handleTargetLayout` scrolls to the first view that calls it, once. */
function useInitialScroll() {
  const scrollViewRef = useRef(null);
  const hasScrolled = useRef(false);

  function handleTargetLayout({ nativeEvent }) {
    if (!hasScrolled.current) scrollViewRef.current.scrollTo({ y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN) });
    hasScrolled.current = true;
  }
  return { scrollViewRef, handleTargetLayout };
}

function Checklist({ unit, templateItems, updatedAt }) {
  const params = useLocalSearchParams();
  const user = useCurrentUser();
  const mutations = useChecklistMutations({ unitId: unit.id, serial: unit.serial });
  const { sheet, openSheet } = useSheet();
  const { scrollViewRef, handleTargetLayout } = useInitialScroll();

  const stage = STAGES.includes(params.stage) ? params.stage : unit.stage;
  const rows = getChecklistRows(unit, templateItems, stage);
  const highlightedRows =
    params.isBlocked && stage === unit.stage ? rows.filter(({ problems }) => problems.length > 0) : [];
  const canAdd = !unit.archivedAt && canFillChecklist(user, stage);
  const canRemove = canAdd && !hasLeftStage(unit, stage);
  const refusal = findAdvanceRefusal({ user, unit, templateItems, fromStage: stage });
  const canAdvance = canAdd && !refusal;
  const findOpenDefect = (item) => unit.defects.find(({ itemId, status }) => itemId === item.id && status === 'Open');

  function chooseStage() {
    openSheet(StageSheet, {
      selectedStage: stage,
      getDetail: (otherStage) => getChecklistProgress(getChecklistRows(unit, templateItems, otherStage)).label,
      onSelect: (newStage) => router.setParams({ stage: newStage }),
    });
  }

  const buttons = [
    { label: commonText.done, tone: canAdvance ? 'neutral' : undefined, onPress: navigateBack },
    canAdvance && {
      label: stageText.advance(stage),
      onPress: () => openSheet(AdvanceSheet, { unit, onAdvanced: navigateBack }),
    },
  ];

  return (
    <Screen title={unit.serial} updatedAt={updatedAt} footer={<ButtonRow buttons={buttons} />}>
      <Toolbar>
        {highlightedRows.length > 0 && <Notice tone="danger" message={checklistText.blocked(highlightedRows.length)} />}
        {refusal?.code === 'BLOCKING_DEFECT' && <BlockingDefectNotice unit={unit} />}
      </Toolbar>
      <ScrollContent ref={scrollViewRef} refreshControl={<ScreenRefreshControl />}>
        <Section>
          <ChecklistProgressRow stage={stage} rows={rows} onPress={chooseStage} />
        </Section>
        {!canFillChecklist(user, stage) && <Notice icon="eye" message={checklistText.readOnly} />}
        {canAdd && !canRemove && <Notice icon="lock-closed" message={checklistText.stageLeft} />}
        {rows.length === 0 && <EmptyState icon="checkmark-done" {...checklistText.empty} />}
        {rows.map((row) => (
          <View key={row.item.id} onLayout={row === highlightedRows[0] ? handleTargetLayout : undefined}>
            <ChecklistItem
              unitId={unit.id}
              row={row}
              openDefectId={findOpenDefect(row.item)?.id}
              mutations={mutations}
              canAdd={canAdd}
              canRemove={canRemove}
              isHighlighted={highlightedRows.includes(row)}
            />
          </View>
        ))}
        <SupersededEntries entries={unit.supersededEntries.filter((entry) => entry.stage === stage)} />
      </ScrollContent>
      {sheet}
    </Screen>
  );
}

export function ChecklistScreen() {
  const query = useUnit(useLocalSearchParams().unitId);
  return (
    <QueryScreen title={checklistText.title} query={query}>
      {(data) => <Checklist {...data} updatedAt={query.updatedAt} />}
    </QueryScreen>
  );
}
