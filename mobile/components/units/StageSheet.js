// A bottom sheet that picks one of the 12 stages.
import { STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { unitListText } from '../../locales/units.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { getStageStyle } from './StageBadge.js';

/** With `noneLabel`, the first choice selects no stage. */
export function StageSheet({ selectedStage, noneLabel, getDetail, onSelect, onClose }) {
  const createChoice = (stage) => ({
    role: 'radio',
    isChecked: stage === selectedStage,
    onPress: () => onSelect(stage),
  });
  const choices = [
    noneLabel && { ...createChoice(undefined), title: noneLabel, icon: 'layers' },
    ...STAGES.map((stage) => ({
      ...createChoice(stage),
      ...getStageStyle(stage),
      title: STAGE_NAMES[stage],
      detail: getDetail?.(stage),
    })),
  ];
  return <MenuSheet title={unitListText.stage} choices={choices} onClose={onClose} />;
}
