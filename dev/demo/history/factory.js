// The steps of a batch at the factory: registration, documents and packing.
import { advanceUnits, completeChecklists, completeItems, listItemKeys } from '../checklists.js';
import { uploadCertificate, uploadTransportSummary, verifyDocument } from '../documents.js';
import { ACCEPTANCE_RECORDS, EXAMPLE_RECORDS } from '../names.js';

const login = 'warehouse';

export function planFactorySteps(demo, { units, siteId }) {
  const documentsToVerify = [];

  async function registerUnits() {
    for (const unit of units) Object.assign(unit, await demo.callRoute(login, 'POST /units', { ...unit, siteId }));
  }

  async function inspectUnits() {
    documentsToVerify.push(await uploadTransportSummary(demo, units));
    for (const unit of units) {
      const certificate = await uploadCertificate(demo, unit);
      if (unit.serial !== ACCEPTANCE_RECORDS.pendingCertificateSerial) documentsToVerify.push(certificate);
    }
    await completeChecklists(demo, { login, units, stage: 'FactoryRegistered' });
  }

  async function packUnits() {
    for (const document of documentsToVerify) await verifyDocument(demo, document);
    await advanceUnits(demo, { login, units, stage: 'FactoryRegistered' });
  }

  async function checkPacking() {
    const openUnit = units.find(({ serial }) => serial === EXAMPLE_RECORDS.openItemSerial);
    await completeChecklists(demo, { login, units: units.filter((unit) => unit !== openUnit), stage: 'Packed' });
    const itemKeys = listItemKeys(demo, 'Packed').slice(0, -1);
    if (openUnit) await completeItems(demo, { login, unit: openUnit, itemKeys });
  }

  return [registerUnits, inspectUnits, packUnits, checkPacking].map((runStep, dayIndex) => ({ dayIndex, runStep }));
}
