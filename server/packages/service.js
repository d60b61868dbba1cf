// Lists the files of a site's handover package.
import { READINESS_PROBLEM_NAMES } from '@cellhaul/domain';
import { listSiteAcceptances } from '../acceptances/queries.js';
import { listSiteFileHashes, listSiteUnitRecords } from '../handovers/queries.js';
import { getReadiness } from '../handovers/readiness.js';
import { getSite } from '../sites/service.js';
import { toSafeName } from './fileNames.js';
import { createPackageLayout } from './layout.js';
import { renderAcceptancePage, renderIndexPage, renderUnitRegister } from './pages.js';

const UNIT_BATCH_SIZE = 25;
const FILE_CHECK_BATCH_SIZE = 100;

async function* iterateUnitRecords(database, siteId) {
  let units = [];
  do {
    units = await listSiteUnitRecords(database, { siteId, cursor: units.at(-1)?.cursor, rowCount: UNIT_BATCH_SIZE });
    yield* units;
  } while (units.length === UNIT_BATCH_SIZE);
}

/** Drops the history of `unit`, so that only one batch of whole records is in memory at a time. */
function summarizeUnit(unit, acceptedDocumentIds) {
  const { stageEvents, checklistEntries, supersededEntries, documents, defects, shipments, photos, ...fields } = unit;
  const readiness = getReadiness(unit, acceptedDocumentIds);
  return { ...fields, ...readiness, problemName: READINESS_PROBLEM_NAMES[readiness.problem] };
}

/** Runs before the download starts, while a missing file can still get an error response. */
async function assertFilesExist(hashes, mediaStore) {
  for (let index = 0; index < hashes.length; index += FILE_CHECK_BATCH_SIZE) {
    await Promise.all(hashes.slice(index, index + FILE_CHECK_BATCH_SIZE).map(mediaStore.assertFileExists));
  }
}

/** The pages need every unit, so they come last, and the download starts with the first batch of units. */
async function* generateFiles(database, { site, siteAcceptances, ...indexValues }) {
  const acceptedHandovers = siteAcceptances.flatMap(({ handovers }) => handovers);
  const acceptedDocumentIds = new Set(acceptedHandovers.map(({ documentId }) => documentId));
  const layout = createPackageLayout();
  const units = [];
  for await (const unit of iterateUnitRecords(database, site.id)) {
    units.push({ ...summarizeUnit(unit, acceptedDocumentIds), ...layout.addUnit(unit) });
    yield* layout.storedFiles.splice(0);
  }
  const acceptances = siteAcceptances.map(layout.addAcceptance);
  yield* layout.storedFiles;

  for (const acceptance of acceptances) yield { path: acceptance.path, text: renderAcceptancePage(acceptance) };
  yield { path: 'index.html', text: renderIndexPage({ ...indexValues, site, units, acceptances }) };
  yield { path: 'unit-register.csv', text: renderUnitRegister(units) };
}

/** Returns `{ fileName, files }`. `files` yields `{ path, text }` for a generated file, `{ path, sha256 }` for a stored one. */
export async function getSitePackage(database, { user, siteId }, { mediaStore }) {
  const site = await getSite(database, { user, siteId });
  const siteAcceptances = await listSiteAcceptances(database, siteId);
  const acceptedHashes = siteAcceptances.flatMap(({ handovers }) => handovers.map(({ sha256 }) => sha256));
  await assertFilesExist([...(await listSiteFileHashes(database, siteId)), ...acceptedHashes], mediaStore);

  const exportedAt = new Date().toISOString();
  return {
    fileName: `${toSafeName(`Handover package ${site.name}`)}-${exportedAt.slice(0, 10)}.zip`,
    files: generateFiles(database, { site, siteAcceptances, exportedAt, exporterName: user.name }),
  };
}
