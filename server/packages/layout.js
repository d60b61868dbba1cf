// Decides which stored files a site package holds, and the path of each.
import { parse } from 'node:path/posix';
import { DOCUMENT_TYPE_NAMES, findLatestHandover, getStageIndex, STAGE_NAMES } from '@cellhaul/domain';
import { EXTENSIONS_BY_CONTENT_TYPE } from '../files/inspection.js';
import { findPhotos } from '../handovers/content.js';
import { createPathAllocator } from './fileNames.js';

/** The PDF cannot show that it was later rejected or outdated, so its file name does. */
function getHandoverTitle({ status, isOutdated, isDraft }) {
  if (status === 'Rejected') return 'Rejected handover';
  if (isOutdated) return 'Outdated handover';
  return isDraft ? 'Draft handover' : 'Handover';
}

/** The stage's number sorts the files in lifecycle order. */
function getEntryTitle({ stage, item, supersededAt }) {
  const stageNumber = String(getStageIndex(stage) + 1).padStart(2, '0');
  return `${stageNumber} ${STAGE_NAMES[stage]}${supersededAt ? ' (superseded)' : ''}: ${item.text}`;
}

function listTitledPhotos(unit) {
  const addTitle = (photoUrls, title) => findPhotos(unit, photoUrls).map((photo) => ({ ...photo, title }));
  const entries = [...unit.checklistEntries, ...unit.supersededEntries];
  return [
    ...entries.flatMap((entry) => addTitle(entry.photoUrls, getEntryTitle(entry))),
    ...unit.defects.flatMap((defect, index) =>
      addTitle(defect.photoUrls, `Defect D${index + 1}: ${defect.description}`),
    ),
  ];
}

/** Each `add` function appends `{ path, sha256 }` elements to `storedFiles`, and returns the links that a page shows. */
export function createPackageLayout() {
  const allocatePath = createPathAllocator();
  const pathsByDocumentId = new Map();
  const storedFiles = [];

  function addFile(directory, name, { sha256, contentType }) {
    const path = allocatePath(directory, name, EXTENSIONS_BY_CONTENT_TYPE[contentType][0]);
    storedFiles.push({ path, sha256 });
    return path;
  }

  /** A document is stored once, however many units and acceptances refer to it. */
  function addDocumentFile(directory, name, document) {
    if (!pathsByDocumentId.has(document.id)) pathsByDocumentId.set(document.id, addFile(directory, name, document));
    return pathsByDocumentId.get(document.id);
  }

  function addHandover(unitDirectory, serial, handover) {
    const title = getHandoverTitle(handover);
    return { title, path: addDocumentFile(unitDirectory, `${title} ${serial}`, handover) };
  }

  function addDocument(unitDirectory, document) {
    const directory = document.isShared ? 'shared-documents' : `${unitDirectory}/documents`;
    const typeName = DOCUMENT_TYPE_NAMES[document.type];
    const path = addDocumentFile(directory, `${typeName} ${parse(document.fileName).name}`, document);
    return { title: `${typeName}: ${document.fileName}`, path };
  }

  function addPhoto(unitDirectory, photo) {
    const { title, byUserName, at } = photo;
    return { title, byUserName, at, path: addFile(`${unitDirectory}/photos`, title, photo) };
  }

  function addUnit(unit) {
    const directory = allocatePath('units', unit.serial);
    const handover = findLatestHandover(unit);
    const documents = unit.documents.filter(({ type, status }) => type !== 'Handover' && status === 'Verified');
    return {
      handoverLink: handover && addHandover(directory, unit.serial, handover),
      documentLinks: documents.toReversed().map((document) => addDocument(directory, document)),
      photoLinks: listTitledPhotos(unit).map((photo) => addPhoto(directory, photo)),
    };
  }

  /** Call it after `addUnit`. It adds each accepted handover that is not a unit's latest, so that it can be checked. */
  function addAcceptance(acceptance, index) {
    const name = `Acceptance ${index + 1} ${acceptance.signedAt.slice(0, 10)}`;
    const directory = allocatePath('acceptances', name);
    const handovers = acceptance.handovers.map(({ serial, documentId, sha256 }) => {
      const document = { id: documentId, sha256, contentType: 'application/pdf' };
      return { serial, sha256, path: addDocumentFile(directory, `Accepted handover ${serial}`, document) };
    });
    return { ...acceptance, number: index + 1, handovers, path: `${directory}.html` };
  }

  return { storedFiles, addUnit, addAcceptance };
}
