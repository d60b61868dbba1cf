// Builds a unit's handover, and stores the PDF that the phone renders from it.
import { hash } from 'node:crypto';
import { ApiError, findHandoverRefusal, findLatestHandover, findUnitWriteRefusal } from '@cellhaul/domain';
import { findUnitDocument } from '../documents/queries.js';
import { attachDocument } from '../documents/service.js';
import { lockWritableUnit } from '../units/access.js';
import { buildHandoverContent } from './content.js';
import { renderHandoverHtml } from './html.js';
import { findHandoverRecord, insertHandover } from './queries.js';

async function loadHandover(database, { user, unitId }) {
  const unit = await findHandoverRecord(database, unitId);
  const refusal = findUnitWriteRefusal(user, unit) ?? findHandoverRefusal(unit);
  if (refusal) throw refusal;

  const content = buildHandoverContent(unit, unit.templateItems);
  return { unit, content, revision: hash('sha256', JSON.stringify(content)) };
}

export async function getHandover(database, { user, unitId }, { mediaStore }) {
  const { content, revision } = await loadHandover(database, { user, unitId });
  const html = await renderHandoverHtml({ content, revision, issuerName: user.name }, mediaStore);
  return { html, revision, isDraft: content.isDraft };
}

export async function storeHandover(transaction, { user, id, unitId, revision, file }, { mediaStore }) {
  // The row lock keeps the record unchanged from the revision check until its evidence is hashed.
  await lockWritableUnit(transaction, { user, unitId });
  const { unit, content, revision: currentRevision } = await loadHandover(transaction, { user, unitId });
  if (revision !== currentRevision) throw new ApiError('HANDOVER_REVISION_CONFLICT');

  const previousHandover = findLatestHandover(unit);
  const fields = {
    id,
    type: 'Handover',
    file: { ...file, name: `Handover-${unit.serial}${content.isDraft ? '-draft' : ''}.pdf` },
    replacesDocumentId: previousHandover?.status === 'Rejected' ? previousHandover.id : null,
    verifiedBy: user.id,
    at: new Date(),
  };
  const { id: documentId } = await attachDocument(transaction, { ...fields, user, units: [unit] }, mediaStore);
  await insertHandover(transaction, { documentId, unitId, revision, isDraft: content.isDraft });
  return findUnitDocument(transaction, { unitId, documentId });
}
