// The fields that a spreadsheet import can fill, and the options of an import and an export.
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './limits.js';
import { createTextSchema, createTypedNumberSchema } from './schemas/fields.js';
import { siteFieldsSchema, siteSchema } from './schemas/sites.js';
import { unitFiltersSchema, unitSchema } from './schemas/units.js';

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'];
export const DECIMAL_SEPARATORS = ['.', ','];
export const EXPORT_FORMATS = ['csv', 'xlsx'];

/** `displayName` is also the column's header in an export. `type` is 'text', 'number' or 'date'. */
export const UNIT_IMPORT_FIELDS = {
  serial: { displayName: 'Serial number', type: 'text', isRequired: true },
  qrCode: { displayName: 'Label code', type: 'text', isRequired: false },
  model: { displayName: 'Model', type: 'text', isRequired: true },
  capacityKwh: { displayName: 'Capacity (kWh)', type: 'number', isRequired: true },
  powerKw: { displayName: 'Power (kW)', type: 'number', isRequired: true },
  chemistry: { displayName: 'Chemistry', type: 'text', isRequired: true },
  manufactureDate: { displayName: 'Manufacture date', type: 'date', isRequired: true },
  siteName: { displayName: 'Site', type: 'text', isRequired: false },
  siteRegion: { displayName: 'Site region', type: 'text', isRequired: false },
  sitePosition: { displayName: 'Position on site', type: 'text', isRequired: false },
};

const SITE_IMPORT_FIELDS = {
  name: { displayName: 'Site name', type: 'text', isRequired: true },
  region: { displayName: 'Region', type: 'text', isRequired: true },
  latitude: { displayName: 'Latitude', type: 'number', isRequired: false },
  longitude: { displayName: 'Longitude', type: 'number', isRequired: false },
};

const unitRowSchema = unitSchema.extend({
  siteName: siteFieldsSchema.shape.name.optional(),
  siteRegion: siteFieldsSchema.shape.region.optional(),
});

function createFieldMapSchema(optionName, schemaEntries) {
  const fieldNames = schemaEntries.map(([fieldName]) => fieldName).join(', ');
  return z
    .strictObject(Object.fromEntries(schemaEntries), `${optionName} must be an object with any of ${fieldNames}`)
    .partial();
}

/** The result accepts a number, or text as typed in a number field. */
function allowTypedNumber(numberSchema) {
  const typedNumberSchema = createTypedNumberSchema(z.number());
  return z.preprocess((value) => typedNumberSchema.safeParse(value).data ?? value, numberSchema);
}

function defineImport({ permission, fields, rowSchema }) {
  const headerSchema = createTextSchema('column name', MAX_NOTE_LENGTH).nullable();
  const headerEntries = Object.keys(fields).map((fieldName) => [fieldName, headerSchema]);
  const valueEntries = Object.entries(rowSchema.shape).map(([fieldName, schema]) => [
    fieldName,
    fields[fieldName]?.type === 'number' ? allowTypedNumber(schema) : schema,
  ]);
  return {
    permission,
    fields,
    rowSchema,
    columnMappingSchema: createFieldMapSchema('columnMapping', headerEntries),
    defaultValuesSchema: createFieldMapSchema('defaultValues', valueEntries),
  };
}

/** Each key is the last segment of `POST /imports/<key>`. The default values for units also take a `siteId`. */
export const IMPORT_KINDS = {
  units: defineImport({ permission: 'registerUnits', fields: UNIT_IMPORT_FIELDS, rowSchema: unitRowSchema }),
  sites: defineImport({ permission: 'manageSites', fields: SITE_IMPORT_FIELDS, rowSchema: siteSchema }),
};

export const importOptionsSchema = z.object({
  dryRun: z.stringbool('dryRun must be true or false').default(false),
  sheetName: z.string('sheetName must be text').optional(),
  dateOrder: z.enum(DATE_ORDERS, `dateOrder must be one of ${DATE_ORDERS.join(', ')}`).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS, 'decimalSeparator must be "." or ","').optional(),
});

export const unitExportSchema = unitFiltersSchema.extend({
  format: z.enum(EXPORT_FORMATS, `format must be ${EXPORT_FORMATS.join(' or ')}`).default('csv'),
});
