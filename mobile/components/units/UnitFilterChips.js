// The chips that filter the unit list by stage, site, engineer and archived state.
import { STAGE_NAMES } from '@cellhaul/domain';
import { usePermission } from '../../contexts/UserContext.js';
import { useSheet } from '../../hooks/sheets.js';
import { unitListText } from '../../locales/units.js';
import { SiteSheet } from '../sites/SiteSheet.js';
import { Chip, ChipRow } from '../ui/Chip.js';
import { StageSheet } from './StageSheet.js';

/** `selection` has the filters, and the `siteName` and `engineerName` that the chips show. */
export function UnitFilterChips({ selection, onChange }) {
  const { stage, siteId, siteName, assignedEngineerId, engineerName, archived } = selection;
  const canArchive = usePermission('archiveUnits');
  const { sheet, openSheet } = useSheet();
  const changeSelection = (changes) => onChange({ ...selection, ...changes });

  function chooseStage() {
    const onSelect = (newStage) => changeSelection({ stage: newStage });
    openSheet(StageSheet, { selectedStage: stage, noneLabel: unitListText.allStages, onSelect });
  }

  function chooseSite() {
    const onSelect = (site) => changeSelection({ siteId: site?.id, siteName: site?.name });
    openSheet(SiteSheet, { selectedId: siteId ?? null, noneLabel: unitListText.allSites, onSelect });
  }

  return (
    <ChipRow>
      {assignedEngineerId && (
        <Chip isSelected label={engineerName} onPress={() => changeSelection({ assignedEngineerId: undefined })} />
      )}
      <Chip
        hasMenu
        isSelected={Boolean(stage)}
        label={STAGE_NAMES[stage] ?? unitListText.allStages}
        onPress={chooseStage}
      />
      <Chip hasMenu isSelected={Boolean(siteId)} label={siteName ?? unitListText.allSites} onPress={chooseSite} />
      {canArchive && (
        <Chip
          isSelected={archived}
          label={unitListText.archived}
          onPress={() => changeSelection({ archived: archived ? undefined : true })}
        />
      )}
      {sheet}
    </ChipRow>
  );
}
