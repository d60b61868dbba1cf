// The progress of a unit's current checklist, and the earlier stages that still have open items.
import { findIncompleteItems, getChecklistRows, hasLeftStage, STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { router } from 'expo-router';
import { checklistText } from '../../locales/checklists.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { getStageStyle } from '../units/StageBadge.js';

export function getChecklistProgress(rows) {
  const completeCount = rows.filter(({ problems }) => problems.length === 0).length;
  return {
    label: checklistText.progress(completeCount, rows.length),
    fraction: rows.length > 0 ? completeCount / rows.length : 1,
  };
}

export function ChecklistProgressRow({ stage, rows, ...rowProps }) {
  const progress = getChecklistProgress(rows);
  return (
    <Row {...getStageStyle(stage)} title={STAGE_NAMES[stage]} detail={progress.label} {...rowProps}>
      <ProgressBar {...progress} />
    </Row>
  );
}

export function ChecklistSummary({ unit, templateItems }) {
  const openChecklist = (stage) => router.navigate(`/units/${unit.id}/checklist?stage=${stage}`);
  const unfinishedStages = STAGES.filter((stage) => hasLeftStage(unit, stage))
    .map((stage) => ({ stage, openCount: findIncompleteItems(unit, templateItems, stage).length }))
    .filter(({ openCount }) => openCount > 0);

  return (
    <Section title={checklistText.sectionTitle}>
      <ChecklistProgressRow
        stage={unit.stage}
        rows={getChecklistRows(unit, templateItems)}
        onPress={() => openChecklist(unit.stage)}
      />
      {unfinishedStages.map(({ stage, openCount }) => (
        <Row
          key={stage}
          icon="alert-circle"
          tone="warning"
          title={STAGE_NAMES[stage]}
          detail={checklistText.openItems(openCount)}
          onPress={() => openChecklist(stage)}
        />
      ))}
    </Section>
  );
}
