// The actions on a checklist item: buttons for what it still needs, and a menu for the rest.
import { canMarkNotApplicable } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useTask } from '../../hooks/queries.js';
import { useSheet } from '../../hooks/sheets.js';
import { checklistText, photoText, readingText } from '../../locales/checklists.js';
import { defectText } from '../../locales/defects.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { ReasonSheet } from '../forms/ReasonSheet.js';
import { NoteSheet } from './NoteSheet.js';
import { ReadingSheet } from './ReadingSheet.js';

export function useItemActions({ unitId, row, openDefectId, mutations, canRemove }) {
  const { item, templateItem, entry, problems } = row;
  const { sheet, openSheet } = useSheet();
  const updateEntry = (update) => mutations.updateEntry(item, update);
  const photoCapture = useTask((source) => mutations.addPhotos(item, source));
  const waiverRemoval = useTask(() => updateEntry({ notApplicableReason: null }));
  const isWaived = Boolean(entry?.notApplicableReason);

  function openWaiverSheet() {
    openSheet(ReasonSheet, {
      title: checklistText.notApplicable,
      message: item.text,
      submitLabel: checklistText.markNotApplicable,
      onSubmit: (notApplicableReason) => updateEntry({ notApplicableReason }),
    });
  }

  // A new reading is stored under the template's current unit and limits, not those of the entry's snapshot.
  const readingItem = templateItem.measurement ? templateItem : item;
  const saveReading = (update) => mutations.updateEntry(readingItem, update);
  const readingAction = {
    title: entry?.measuredValue == null ? readingText.add : readingText.retest,
    icon: 'speedometer',
    onPress: () => openSheet(ReadingSheet, { item: readingItem, onSave: saveReading }),
  };
  const cameraAction = { title: photoText.takePhoto, icon: 'camera', onPress: () => photoCapture.run('camera') };
  const defectAction = {
    title: defectText.report,
    icon: 'warning',
    tone: 'danger',
    onPress: () => router.navigate(`/units/${unitId}/defects/new?itemId=${item.id}`),
  };

  const choices = [
    {
      title: entry?.note ? checklistText.editNote : checklistText.addNote,
      icon: 'create',
      onPress: () => openSheet(NoteSheet, { item, note: entry?.note, canRemove, onSave: updateEntry }),
    },
    item.measurement && readingAction,
    cameraAction,
    { title: photoText.chooseFromLibrary, icon: 'images', onPress: () => photoCapture.run('library') },
    canMarkNotApplicable(item) &&
      !isWaived &&
      !entry?.done && { title: checklistText.notApplicable, icon: 'remove-circle', onPress: openWaiverSheet },
    isWaived && canRemove && { title: checklistText.markApplicable, icon: 'arrow-undo', onPress: waiverRemoval.run },
    defectAction,
  ];

  const openDefectAction = {
    ...defectAction,
    title: defectText.view,
    onPress: () => router.navigate(`/units/${unitId}/defects/${openDefectId}`),
  };
  const actionsByProblem = {
    failedReading: [readingAction, openDefectId ? openDefectAction : defectAction],
    missingReading: [readingAction],
    missingPhoto: [{ ...cameraAction, isLoading: photoCapture.isRunning }],
    notTicked: [],
  };
  const buttons = problems
    .flatMap((problem) => actionsByProblem[problem])
    .map(({ title, ...action }) => ({ label: title, tone: 'accent', ...action }));

  return {
    buttons,
    sheet,
    openMenu: () => openSheet(MenuSheet, { title: checklistText.itemTitle, message: item.text, choices }),
  };
}
