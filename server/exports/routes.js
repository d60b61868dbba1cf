// Routes for exporting units as a spreadsheet or as labels.
import { labelSheetSchema, unitExportSchema } from '@cellhaul/domain';
import { getLabelUnits, renderLabelSheet } from './labelSheet.js';
import { sendUnitExport, startUnitExport } from './unitExport.js';

export const exportRoutes = [
  {
    method: 'get',
    path: '/exports/units',
    summary: 'Download the units that match the filters of GET /units, as CSV or XLSX',
    query: unitExportSchema,
    handler: startUnitExport,
    sendResult: sendUnitExport,
  },
  {
    method: 'post',
    path: '/exports/label-sheets',
    summary: 'Build the HTML for sheets of QR labels; it changes nothing',
    permission: 'registerUnits',
    body: labelSheetSchema,
    handler: getLabelUnits,
    // Rendering follows the transaction, so that it holds no database connection.
    sendResult: async (response, labelUnits) => response.json({ html: await renderLabelSheet(labelUnits) }),
  },
];
