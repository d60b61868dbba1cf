// Routes for importing spreadsheets.
import { IMPORT_KINDS, importOptionsSchema } from '@cellhaul/domain';
import { readInput } from '../http/input.js';
import { createJsonFieldSchema } from './jsonField.js';
import { importSites, importUnits } from './service.js';
import { parseSpreadsheetInWorker } from './workerPool.js';

function defineRoute(kind, handler, summary) {
  const { permission, columnMappingSchema, defaultValuesSchema } = IMPORT_KINDS[kind];
  const multipartInput = {
    body: importOptionsSchema.extend({
      columnMapping: createJsonFieldSchema('columnMapping', columnMappingSchema).prefault('{}'),
      defaultValues: createJsonFieldSchema('defaultValues', defaultValuesSchema).prefault('{}'),
    }),
    inspectFile: (upload) => upload,
  };

  // Parsing needs the text fields as well as the file, and must finish before the transaction takes a connection.
  async function readSpreadsheetInput(request, response) {
    const { file, dryRun, ...options } = await readInput(request, response, multipartInput);
    const spreadsheet = await parseSpreadsheetInWorker({ kind, bytes: file.bytes, options });
    return { spreadsheet, dryRun, defaultSiteId: options.defaultValues.siteId };
  }

  const path = `/imports/${kind}`;
  return { method: 'post', path, summary, permission, ...multipartInput, readInput: readSpreadsheetInput, handler };
}

export const importRoutes = [
  defineRoute('units', importUnits, 'Register the units of a CSV or XLSX file, or preview that with dryRun'),
  defineRoute('sites', importSites, 'Create the sites of a CSV or XLSX file, or preview that with dryRun'),
];
