// Decides what an import does with each valid unit row. A dry run and a real run share this plan.
import {
  createFieldError,
  findOtherSerialKey,
  getCodeKey,
  hasPermission,
  indexUnitsByCodeKey,
  resolveScannedUnit,
} from '@cellhaul/domain';
import { listUnitsByCodeKeys } from '../units/queries.js';
import { getSerialsByCodeKey, listSiteNames } from './queries.js';
import { createSiteIndex, getNameKey } from './siteIndex.js';

/** Returns the `{ field, codeKey }` under which the unit would be scanned. */
function listCodes({ serial, qrCode }) {
  const serialCode = { field: 'serial', codeKey: getCodeKey(serial) };
  return qrCode ? [serialCode, { field: 'qrCode', codeKey: getCodeKey(qrCode) }] : [serialCode];
}

function describeCode(field, { serial }) {
  return field === 'serial' ? `The serial number ${serial}` : 'This label code';
}

async function indexLabelOwners(database, serialKeys) {
  return indexUnitsByCodeKey(serialKeys.length > 0 ? await listUnitsByCodeKeys(database, serialKeys) : []);
}

/** Returns `{ newRecords, existingCount, errors }`. Of the rows that share a serial or label code, the first counts. */
async function findNewRecords(database, records) {
  const codesByIndex = records.map(({ fields }) => listCodes(fields));
  const codeKeys = codesByIndex.flat().map(({ codeKey }) => codeKey);
  const serialsByCodeKey = await getSerialsByCodeKey(database, codeKeys);
  const otherSerialKeys = records.map(({ fields }) => findOtherSerialKey(fields));
  const labelOwnersByCodeKey = await indexLabelOwners(database, otherSerialKeys.filter(Boolean));

  const rowNumbersByCodeKey = new Map();
  const newRecords = [];
  const errors = [];
  for (const [index, record] of records.entries()) {
    const { rowNumber, fields } = record;
    const codes = codesByIndex[index];
    const addError = ({ field }, text) =>
      errors.push({ rowNumber, field, message: `${describeCode(field, fields)} ${text}` });

    const repeatedCode = codes.find(({ codeKey }) => rowNumbersByCodeKey.has(codeKey));
    if (repeatedCode) {
      addError(repeatedCode, `is also in row ${rowNumbersByCodeKey.get(repeatedCode.codeKey)}`);
      continue;
    }
    const usedCode = codes.find(({ codeKey }) => serialsByCodeKey.has(codeKey));
    const ownerSerial = serialsByCodeKey.get(usedCode?.codeKey);
    if (usedCode && getCodeKey(ownerSerial) !== getCodeKey(fields.serial)) {
      addError(usedCode, `already identifies unit ${ownerSerial}`);
      continue;
    }
    const labelOwner = !usedCode && otherSerialKeys[index] && resolveScannedUnit(fields.qrCode, labelOwnersByCodeKey);
    if (labelOwner) {
      addError({ field: 'qrCode' }, `already identifies unit ${labelOwner.serial}`);
      continue;
    }
    for (const { codeKey } of codes) rowNumbersByCodeKey.set(codeKey, rowNumber);
    if (usedCode) continue;

    newRecords.push(record);
    labelOwnersByCodeKey.set(codes[0].codeKey, { serial: fields.serial, qrCode: fields.qrCode ?? fields.serial });
  }
  return { newRecords, existingCount: records.length - newRecords.length - errors.length, errors };
}

function createAmbiguousSiteError({ rowNumber, fields }, siteCount) {
  const remedy = fields.siteRegion ? ` in ${fields.siteRegion}. Rename one of them.` : ". Add the site's region.";
  return { rowNumber, field: 'siteName', message: `${siteCount} sites are named "${fields.siteName}"${remedy}` };
}

/** Returns `{ unitFields, unknownSites, errors }`. A unit whose site is unknown is registered without one. */
function assignSites(records, siteIndex) {
  const unitFields = [];
  const unknownSitesByKey = new Map();
  const errors = [];
  for (const record of records) {
    const { siteName: name, siteRegion: region } = record.fields;
    if (!name) {
      unitFields.push(record.fields);
      continue;
    }
    const sites = siteIndex.findSites(name, region);
    if (sites.length > 1) {
      errors.push(createAmbiguousSiteError(record, sites.length));
      continue;
    }
    unitFields.push({ ...record.fields, siteId: sites[0]?.id });
    if (sites.length === 1) continue;

    const key = getNameKey(JSON.stringify([name, region]));
    if (!unknownSitesByKey.has(key)) unknownSitesByKey.set(key, { name, region: region ?? null, unitCount: 0 });
    unknownSitesByKey.get(key).unitCount += 1;
  }
  return { unitFields, unknownSites: [...unknownSitesByKey.values()], errors };
}

/**
 * Returns `{ unitFields, existingCount, newSites, unknownSites, errors }`.
 * A site that does not exist is new when a row gives its region and `user` may create sites, and unknown otherwise.
 */
export async function planUnitImport(database, { user, records, defaultSiteId }) {
  const existingSites = await listSiteNames(database);
  if (defaultSiteId && !existingSites.some(({ id }) => id === defaultSiteId)) {
    throw createFieldError({ defaultValues: "This site doesn't exist" });
  }
  const { newRecords, existingCount, errors: codeErrors } = await findNewRecords(database, records);

  const siteIndex = createSiteIndex(existingSites);
  if (hasPermission(user, 'manageSites')) {
    for (const { fields } of newRecords) {
      if (fields.siteName && fields.siteRegion)
        siteIndex.addNewSite({ name: fields.siteName, region: fields.siteRegion });
    }
  }
  const { unitFields, unknownSites, errors: siteErrors } = assignSites(newRecords, siteIndex);
  const errors = [...codeErrors, ...siteErrors];
  return { unitFields, existingCount, newSites: siteIndex.newSites, unknownSites, errors };
}
