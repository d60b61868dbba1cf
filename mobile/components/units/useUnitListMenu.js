// The unit list's menu: selecting, pasting serials, importing, and exporting the filtered list.
import { EXPORT_FORMATS } from '@cellhaul/domain';
import { router } from 'expo-router';
import { usePermission } from '../../contexts/UserContext.js';
import { useSelectionOpener } from '../../hooks/bulkActions.js';
import { useTask } from '../../hooks/queries.js';
import { useSheet } from '../../hooks/sheets.js';
import { useUnitExporter } from '../../hooks/spreadsheets.js';
import { selectionText } from '../../locales/bulkActions.js';
import { commonText } from '../../locales/common.js';
import { exportText, importText } from '../../locales/spreadsheets.js';
import { unitListText } from '../../locales/units.js';
import { PasteSerialsSheet } from '../bulk/PasteSerialsSheet.js';
import { MenuSheet } from '../feedback/MenuSheet.js';

export function useUnitListMenu({ filters, onStartSelecting }) {
  const { sheet, openSheet } = useSheet();
  const openSelection = useSelectionOpener();
  const exportUnits = useUnitExporter();
  const canImport = usePermission('registerUnits');
  const exporting = useTask((format) => exportUnits(filters, format));

  const choices = [
    { title: selectionText.select, icon: 'checkbox', onPress: onStartSelecting },
    {
      title: selectionText.paste,
      icon: 'clipboard',
      onPress: () => openSheet(PasteSerialsSheet, { onSelect: openSelection }),
    },
    canImport && { title: importText.title('units'), icon: 'grid', onPress: () => router.navigate('/units/import') },
    ...EXPORT_FORMATS.map((format) => ({
      title: exportText.formats[format],
      icon: 'share',
      onPress: () => exporting.run(format),
    })),
  ];

  const openMenu = () => openSheet(MenuSheet, { title: unitListText.title, choices });
  return {
    sheet,
    menuAction: {
      label: commonText.moreActions,
      icon: 'ellipsis-horizontal',
      isLoading: exporting.isRunning,
      onPress: openMenu,
    },
  };
}
