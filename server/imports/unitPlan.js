// Decides what an import does with each valid unit row. A dry run and a real run share this plan.
import { createFieldError, hasPermission } from '@cellhaul/domain';
import { findNewRecords } from './newRecords.js';
import { listSiteNames } from './queries.js';
import { createSiteIndex, getNameKey } from './siteIndex.js';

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
