// Finds sites by name and region, without regard to case, spacing or how accents are encoded.
import { createRecordId } from '../database/recordIds.js';

export function getNameKey(name) {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** `newSites` lists the sites that `addNewSite` has added, each with its id. */
export function createSiteIndex(existingSites) {
  const sitesByKey = new Map();
  const newSites = [];

  function getKey(name, region = '') {
    return `${getNameKey(name)}\n${getNameKey(region)}`;
  }

  function indexSite(site) {
    for (const key of [getKey(site.name), getKey(site.name, site.region)]) {
      if (!sitesByKey.has(key)) sitesByKey.set(key, []);
      sitesByKey.get(key).push(site);
    }
  }

  /** Without `region`, the sites of every region match. */
  function findSites(name, region) {
    return sitesByKey.get(getKey(name, region)) ?? [];
  }

  /** Does nothing when a site has the `name` and `region` of `fields`. */
  function addNewSite(fields) {
    if (findSites(fields.name, fields.region).length > 0) return;
    const site = { ...fields, id: createRecordId() };
    newSites.push(site);
    indexSite(site);
  }

  existingSites.forEach(indexSite);
  return { findSites, addNewSite, newSites };
}
