// Lists the files of a site's handover package.
import { READINESS_PROBLEM_NAMES } from '@cellhaul/domain';
import { listSiteAcceptances } from '../acceptances/queries.js';
import { listSiteUnitRecords } from '../handovers/queries.js';
import { getReadiness } from '../handovers/readiness.js';
import { getSite } from '../sites/service.js';
import { toSafeName } from './fileNames.js';
import { createPackageLayout } from './layout.js';
import { renderAcceptancePage, renderIndexPage, renderUnitRegister } from './pages.js';

const UNIT_BATCH_SIZE = 25;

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
async function assertFilesExist(storedFiles, mediaStore) {
  for (const { sha256 } of storedFiles) {
    const fileHandle = await mediaStore.openFile(sha256);
    await fileHandle.close();
  }
}

/** Returns `{ fileName, files }`. A file is `{ path, text }` when generated, and `{ path, sha256 }` when stored. */
export async function getSitePackage(database, { user, siteId }, { mediaStore }) {
  const site = await getSite(database, { user, siteId });
  const siteAcceptances = await listSiteAcceptances(database, siteId);
  const acceptedHandovers = siteAcceptances.flatMap(({ handovers }) => handovers);
  const acceptedDocumentIds = new Set(acceptedHandovers.map(({ documentId }) => documentId));

  const layout = createPackageLayout();
  const units = [];
  for await (const unit of iterateUnitRecords(database, siteId)) {
    units.push({ ...summarizeUnit(unit, acceptedDocumentIds), ...layout.addUnit(unit) });
  }
  const acceptances = siteAcceptances.map(layout.addAcceptance);
  await assertFilesExist(layout.storedFiles, mediaStore);

  const exportedAt = new Date().toISOString();
  const files = [
    { path: 'index.html', text: renderIndexPage({ site, units, acceptances, exportedAt, exporterName: user.name }) },
    { path: 'unit-register.csv', text: renderUnitRegister(units) },
    ...acceptances.map((acceptance) => ({ path: acceptance.path, text: renderAcceptancePage(acceptance) })),
    ...layout.storedFiles,
  ];
  return { fileName: `${toSafeName(`Handover package ${site.name}`)}-${exportedAt.slice(0, 10)}.zip`, files };
}
