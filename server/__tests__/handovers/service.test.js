// Tests generating and storing a handover through the API.
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createPdfFile, JPEG_FILE } from '../support/files.js';
import { getSuccessBody } from '../support/fixtures.js';
import { createHandoverFixtures } from '../support/handoverFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const engineerClient = await server.createClient('engineer');
const fixtures = createHandoverFixtures(managerClient);
await fixtures.retireItemsBefore('DcInstallation');
const { createCertifiedUnit, createCommissionedUnit, createDocument, createHandover, getHandover, getUnit } = fixtures;
const commissioningItem = await fixtures.findTemplateItem('Commissioning');
const insulationItem = await fixtures.findTemplateItem('DcInstallation', 'insulation resistance');
const operationItem = await fixtures.findTemplateItem('ActiveOperation');

function postHandover(unit, fields, headers) {
  return managerClient.upload(`/units/${unit.id}/handover`, { file: createPdfFile(), ...fields }, headers);
}

function patchRecord(path, changes) {
  return getSuccessBody(managerClient.patch(path, changes));
}

async function listHandovers(unit) {
  const { documents } = await getUnit(unit.id);
  return documents.filter(({ type }) => type === 'Handover');
}

describe('conditions', () => {
  test.each([
    ['Packed', 'Certificate', 'Verified', 'HANDOVER_STAGE_NOT_REACHED'],
    ['Commissioning', 'Certificate', 'Pending', 'HANDOVER_CERTIFICATE_MISSING'],
  ])('refuses a unit at %s with a %s that is %s', async (stage, type, status, code) => {
    const unit = await fixtures.createUnit({ stage });
    await createDocument(unit, { type, status });

    expect(await managerClient.get(`/units/${unit.id}/handover`)).toMatchObject({ status: 409, body: { code } });
    expect(await postHandover(unit, { revision: 'any' })).toMatchObject({ status: 409, body: { code } });
  });

  test('returns 404 for an unknown unit', async () => {
    expect((await managerClient.get(`/units/${randomUUID()}/handover`)).body.code).toBe('UNIT_NOT_FOUND');
  });

  test('refuses an archived unit', async () => {
    const unit = await fixtures.createUnit();
    await managerClient.post(`/units/${unit.id}/archive`, { reason: 'Scrapped' });

    expect((await managerClient.get(`/units/${unit.id}/handover`)).body.code).toBe('UNIT_ARCHIVED');
  });
});

describe('storing', async () => {
  const draftUnit = await createCertifiedUnit({ serial: 'BX-0002' });

  test('stores the PDF as a Handover document that its generator has verified', async () => {
    const file = createPdfFile('document.pdf');

    const document = await createHandover(await createCommissionedUnit({ serial: 'BX-0001' }), file);

    expect(document).toMatchObject({
      type: 'Handover',
      status: 'Verified',
      verifiedBy: managerClient.user.id,
      fileName: 'Handover-BX-0001.pdf',
      isDraft: false,
      isOutdated: false,
    });
    expect((await managerClient.get(document.fileUrl)).body).toEqual(file.bytes);
  });

  test('stores a draft while the Commissioning checklist is incomplete', async () => {
    expect(await createHandover(draftUnit)).toMatchObject({ isDraft: true, fileName: 'Handover-BX-0002-draft.pdf' });
  });

  test("refuses the file of another engineer's handover", async () => {
    const { fileUrl } = await createHandover(draftUnit);

    expect((await engineerClient.get(fileUrl)).status).toBe(403);
  });

  test('keeps the revision when a handover is stored', async () => {
    const { revision } = await getHandover(draftUnit);

    await createHandover(draftUnit);

    expect((await getHandover(draftUnit)).revision).toBe(revision);
  });

  test('points to the rejected handover that it replaces', async () => {
    const rejectedHandover = await fixtures.rejectDocument(await createHandover(draftUnit));

    expect((await createHandover(draftUnit)).replacesDocumentId).toBe(rejectedHandover.id);
  });

  test.each([
    ['no revision', { revision: undefined }, 400],
    ['no file', { file: undefined }, 400],
    ['a JPEG', { file: JPEG_FILE }, 415],
    ['an unknown revision', { revision: 'unknown' }, 409],
  ])('stores nothing for %s', async (_name, fields, expectedStatus) => {
    const { revision } = await getHandover(draftUnit);
    const handovers = await listHandovers(draftUnit);

    const response = await postHandover(draftUnit, { revision, ...fields });

    expect(response.status).toBe(expectedStatus);
    expect(await listHandovers(draftUnit)).toEqual(handovers);
  });

  test('includes isDraft and isOutdated in the offline copy, as null for other documents', async () => {
    await createHandover(draftUnit);

    const { documents } = (await managerClient.get(`/offline/units?unitIds=${draftUnit.id}`)).body.items[0];

    expect(documents[0]).toMatchObject({ type: 'Handover', isDraft: true, isOutdated: false });
    expect(documents.at(-1)).toMatchObject({ type: 'Certificate', isDraft: null, isOutdated: null });
  });
});

describe('changes after a handover', async () => {
  const site = await fixtures.createSite();
  const unit = await createCommissionedUnit({ siteId: site.id });
  const punchItem = await fixtures.createDefect(unit, { isBlocking: false });
  await createDocument(unit, { status: 'Verified' });

  async function getChangeEffect(applyChange) {
    await createHandover(unit);
    const { revision } = await getHandover(unit);
    await applyChange();
    const [{ isOutdated }] = await listHandovers(unit);
    return { isOutdated, errorCode: (await postHandover(unit, { revision })).body.code };
  }

  test.each([
    ['a rejected certificate', () => fixtures.rejectDocument(unit.certificate)],
    ['a new document', () => createDocument(unit, { type: 'InspectionReport' })],
    ['a note', () => fixtures.updateEntry(unit, commissioningItem, { note: 'Both stops trip' })],
    ['a photo', () => fixtures.addPhoto(unit, commissioningItem)],
    [
      'an earlier reading that syncs late',
      () => fixtures.updateEntry(unit, insulationItem, { measuredValue: 0.8, at: '2026-01-01T00:00:00Z' }),
    ],
    ['a new defect', () => fixtures.createDefect(unit, { isBlocking: false })],
    ['a photo of a defect', () => managerClient.upload(`/defects/${punchItem.id}/photos`, { file: JPEG_FILE })],
    ['a closed defect', () => managerClient.post(`/defects/${punchItem.id}/close`)],
    ['a corrected capacity', () => patchRecord(`/units/${unit.id}`, { capacityKwh: 3727.5 })],
    ['a new position on site', () => patchRecord(`/units/${unit.id}`, { sitePosition: 'Pad 7' })],
  ])('%s changes the revision and outdates the handover', async (_name, applyChange) => {
    expect(await getChangeEffect(applyChange)).toEqual({ isOutdated: true, errorCode: 'HANDOVER_REVISION_CONFLICT' });
  });

  test.each([
    ['advancing to Active Operation', () => fixtures.advanceToStage(unit, 'ActiveOperation')],
    ['a reassignment', () => fixtures.assignUnit(unit, engineerClient.user.id)],
    ['renaming a user', () => server.pool.query("UPDATE users SET name = name || ' renamed'")],
    ['renaming the site', () => patchRecord(`/sites/${site.id}`, { name: 'Renamed site' })],
  ])('%s changes the revision only', async (_name, applyChange) => {
    expect(await getChangeEffect(applyChange)).toEqual({ isOutdated: false, errorCode: 'HANDOVER_REVISION_CONFLICT' });
  });

  test.each([
    ['an Active Operation tick', () => fixtures.updateEntry(unit, operationItem, { done: true })],
    ['an Active Operation photo', () => fixtures.addPhoto(unit, operationItem)],
    [
      'editing a completed item',
      () => patchRecord(`/checklist-template-items/${commissioningItem.id}`, { text: 'Edited' }),
    ],
  ])('%s changes neither', async (_name, applyChange) => {
    expect(await getChangeEffect(applyChange)).toEqual({ isOutdated: false, errorCode: undefined });
  });
});

// If this fails, a migration has changed the hash, and an upgrade would outdate every stored handover.
test('computes the same evidence hash for a fixed record in every release', async () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const time = '2026-03-01T08:30:00Z';
  await server.pool.query(`
    INSERT INTO users (id, email, name, role) VALUES ('${id}', 'fixed@example.com', 'Fixed', 'engineer');
    INSERT INTO sites (id, name, region) VALUES ('${id}', 'Site', 'Region');
    INSERT INTO units (id, serial, qr_code, model, capacity_kwh, power_kw, chemistry, manufacture_date, site_id, created_by)
    VALUES ('${id}', 'FIXED-1', 'FIXED-1', '储能', 3727.50, 2500, 'LFP', '2026-03-01', '${id}', '${id}');
    INSERT INTO stage_events (id, unit_id, to_stage, by_user_id, at)
    VALUES ('${id}', '${id}', 'FactoryRegistered', '${id}', '${time}');
    INSERT INTO checklist_entries (id, unit_id, item_id, stage, item_snapshot, done, measured_value, by_user_id, at)
    VALUES ('${id}', '${id}', '${insulationItem.id}', 'DcInstallation',
            '{"text":"Insulation","measurement":{"unitSymbol":"MΩ","minimum":1}}', true, 0.8, '${id}', '${time}');
    INSERT INTO checklist_readings (id, entry_id, value, measurement, by_user_id, at)
    VALUES ('${id}', '${id}', 0.8, '{"unitSymbol":"MΩ"}', '${id}', '${time}');
    INSERT INTO defects (id, unit_id, description, is_blocking, reported_by, reported_at)
    VALUES ('${id}', '${id}', 'Cut cable', true, '${id}', '${time}');
    INSERT INTO stored_files (sha256, size_bytes, content_type) VALUES (repeat('0', 64), 1, 'image/jpeg');
    INSERT INTO photos (id, unit_id, entry_id, file_sha256, by_user_id, at)
    VALUES ('${id}', '${id}', '${id}', repeat('0', 64), '${id}', '${time}');
    INSERT INTO documents (id, type, file_sha256, file_name, uploaded_by, uploaded_at)
    VALUES ('${id}', 'Certificate', repeat('0', 64), 'certificate.jpg', '${id}', '${time}');
    INSERT INTO document_units (unit_id, document_id) VALUES ('${id}', '${id}')`);

  const { rows } = await server.pool.query('SELECT compute_evidence_hash($1) AS hash', [id]);

  expect(rows[0].hash).toBe('9869d6a701768d9fc5a13d467b687ecb3770a280c4c9ea8abe1157475e05df10');
});
