// The steps of a batch at the factory: registration, documents and packing.
import { advanceUnit, completeItems, listItemKeys } from '../checklists.js';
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
      await completeItems(demo, { login, unit, itemKeys: listItemKeys(demo, 'FactoryRegistered') });
    }
  }

  async function packUnits() {
    for (const document of documentsToVerify) await verifyDocument(demo, document);
    for (const unit of units) await advanceUnit(demo, { login, unit, stage: 'FactoryRegistered' });
  }

  async function checkPacking() {
    const allItemKeys = listItemKeys(demo, 'Packed');
    for (const unit of units) {
      const itemKeys = unit.serial === EXAMPLE_RECORDS.openItemSerial ? allItemKeys.slice(0, -1) : allItemKeys;
      await completeItems(demo, { login, unit, itemKeys });
    }
  }

  return [registerUnits, inspectUnits, packUnits, checkPacking].map((run, dayIndex) => ({ dayIndex, run }));
}
