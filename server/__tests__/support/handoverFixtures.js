// Extends the fixtures with commissioned units, handovers and acceptances.
import { randomUUID } from 'node:crypto';
import { FIRST_STAGE, getPreviousStage, getStageRange } from '@cellhaul/domain';
import { createPdfFile, JPEG_FILE } from './files.js';
import { createFixtures, getSuccessBody } from './fixtures.js';

const SIGNATURE = {
  width: 300,
  height: 120,
  strokes: [
    [
      [10, 60],
      [150.5, 20],
    ],
  ],
};

export const SIGNATORIES = {
  managerName: 'Project Manager',
  managerSignature: SIGNATURE,
  clientName: 'Client Representative',
  clientOrganisation: 'Example Energy',
  clientSignature: SIGNATURE,
};

/** `client` is signed in as a manager or an admin. */
export function createHandoverFixtures(client) {
  const fixtures = createFixtures(client);

  async function findTemplateItem(stage, text = '') {
    const items = await fixtures.listTemplateItems(stage);
    return items.find((item) => item.text.includes(text));
  }

  function updateEntry(unit, item, fields) {
    return getSuccessBody(client.put('/checklist-entries', { unitId: unit.id, itemId: item.id, ...fields }));
  }

  function addPhoto(unit, item, file = JPEG_FILE) {
    return getSuccessBody(client.upload('/checklist-photos', { unitId: unit.id, itemId: item.id, file }));
  }

  function rejectDocument(document) {
    return getSuccessBody(client.post(`/documents/${document.id}/reject`, { reason: 'Wrong unit' }));
  }

  /** Empties the checklists before `firstKeptStage`, so that creating a unit at a later stage takes fewer requests. */
  async function retireItemsBefore(firstKeptStage) {
    for (const stage of getStageRange(FIRST_STAGE, getPreviousStage(firstKeptStage))) {
      for (const { id } of await fixtures.listTemplateItems(stage)) {
        await getSuccessBody(client.post(`/checklist-template-items/${id}/retire`));
      }
    }
  }

  /** Returns a unit at Commissioning with an empty checklist, and its verified `certificate`. */
  async function createCertifiedUnit(fields) {
    const unit = await fixtures.createUnit({ stage: 'Commissioning', ...fields });
    return { ...unit, certificate: await fixtures.createDocument(unit, { status: 'Verified' }) };
  }

  /** Returns a unit whose handover would be final. */
  async function createCommissionedUnit(fields) {
    const unit = await createCertifiedUnit(fields);
    await fixtures.completeChecklist(unit);
    return unit;
  }

  function getHandover(unit) {
    return getSuccessBody(client.get(`/units/${unit.id}/handover`));
  }

  async function createHandover(unit, file = createPdfFile(`${randomUUID()}.pdf`)) {
    const { revision } = await getHandover(unit);
    return getSuccessBody(client.upload(`/units/${unit.id}/handover`, { revision, file }));
  }

  /** Returns the response. `documents` are stored handovers. */
  function postAcceptance(site, documents, fields) {
    const handovers = documents.map(({ unitId, sha256 }) => ({ unitId, sha256 }));
    return client.post(`/sites/${site.id}/acceptances`, { ...SIGNATORIES, handovers, ...fields });
  }

  return {
    ...fixtures,
    findTemplateItem,
    updateEntry,
    addPhoto,
    rejectDocument,
    retireItemsBefore,
    createCertifiedUnit,
    createCommissionedUnit,
    getHandover,
    createHandover,
    postAcceptance,
  };
}
