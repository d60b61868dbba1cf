// Moves the selected units of one stage forward or back. Repeating a step for refused units never moves the others.
import { STAGES } from '@cellhaul/domain';
import { bulkActionText } from '../../locales/bulkActions.js';
import { stageText } from '../../locales/units.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { AdvanceFormSheet } from '../units/AdvanceSheet.js';
import { RevertFormSheet } from '../units/RevertSheet.js';
import { getStageStyle } from '../units/StageBadge.js';

export function listUnitStages(units) {
  return STAGES.filter((stage) => units.some((unit) => unit.stage === stage));
}

function StageMenuSheet({ units, title, getStepTitle, onSelect, onClose }) {
  const choices = listUnitStages(units).map((stage) => {
    const stageUnits = units.filter((unit) => unit.stage === stage);
    return {
      ...getStageStyle(stage),
      title: getStepTitle(stage),
      detail: bulkActionText.unitsAtStage(stageUnits.length, stage),
      onPress: () => onSelect(stageUnits),
    };
  });
  return <MenuSheet title={title} message={bulkActionText.chooseStage} choices={choices} onClose={onClose} />;
}

export function BulkAdvanceSheet({ units, openSheet, onSubmit, onClose }) {
  const stages = listUnitStages(units);
  if (stages.length > 1) {
    return (
      <StageMenuSheet
        units={units}
        title={bulkActionText.advance}
        getStepTitle={stageText.advance}
        onSelect={(stageUnits) => openSheet(BulkAdvanceSheet, { units: stageUnits, onSubmit })}
        onClose={onClose}
      />
    );
  }
  return (
    <AdvanceFormSheet
      title={stageText.advance(stages[0])}
      message={bulkActionText.advanceExplanation(stages[0])}
      submitLabel={bulkActionText.confirmAdvance(units.length)}
      onSubmit={(note) => onSubmit(units, note)}
      onClose={onClose}
    />
  );
}

export function BulkRevertSheet({ units, openSheet, onSubmit, onClose }) {
  const stages = listUnitStages(units);
  if (stages.length > 1) {
    return (
      <StageMenuSheet
        units={units}
        title={bulkActionText.revert}
        getStepTitle={stageText.revert}
        onSelect={(stageUnits) => openSheet(BulkRevertSheet, { units: stageUnits, onSubmit })}
        onClose={onClose}
      />
    );
  }
  return (
    <RevertFormSheet
      title={stageText.revert(stages[0])}
      message={bulkActionText.unitsAtStage(units.length, stages[0])}
      onSubmit={(fields) => onSubmit(units, fields)}
      onClose={onClose}
    />
  );
}
