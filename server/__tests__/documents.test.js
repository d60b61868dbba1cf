// Tests uploading, downloading, reviewing and replacing documents.
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError, getIds } from './support/assertions.js';
import { createPdfFile, JPEG_FILE } from './support/files.js';
import { listAllItems, sendConcurrently } from './support/requests.js';
import { createTestContext, UNKNOWN_ID } from './support/testContext.js';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;

const { managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { archiveUnit, createDocument, queryRows, seedUnit, seedUnits } = fixtures;

const listDocuments = (unit, query) => listAllItems(managerClient, `/units/${unit.id}/documents`, query);
const verifyDocument = (document) => managerClient.post(`/documents/${document.id}/verify`);
const rejectDocument = (document, reason) => managerClient.post(`/documents/${document.id}/reject`, { reason });

function uploadDocument(unit, fields, client = warehouseClient) {
  return client.upload(`/units/${unit.id}/documents`, { type: 'Certificate', file: createPdfFile(), ...fields });
}

function createPaddedPdfFile(sizeBytes) {
  return { name: 'large.pdf', bytes: Buffer.concat([createPdfFile().bytes], sizeBytes) };
}

describe('uploading', () => {
  test('stores a Pending document and serves its bytes', async () => {
    const unit = await seedUnit();
    const file = createPdfFile('report.pdf');

    const response = await uploadDocument(unit, { type: 'InspectionReport', file, status: 'Verified' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      unitId: unit.id,
      type: 'InspectionReport',
      status: 'Pending',
      fileName: 'report.pdf',
      sizeBytes: file.bytes.length,
      uploadedBy: warehouseClient.user.id,
      verifiedBy: null,
    });
    expect((await managerClient.get(response.body.fileUrl)).body).toEqual(file.bytes);
  });

  test('serves the type of the content, not of the name', async () => {
    const { body } = await uploadDocument(await seedUnit(), { file: { ...JPEG_FILE, name: 'scan.html' } });

    expect((await managerClient.get(body.fileUrl)).headers['content-type']).toBe('image/jpeg');
  });

  test('keeps a non-ASCII name in the record and in the download', async () => {
    const name = 'Prüfbericht 证书.pdf';

    const { body } = await uploadDocument(await seedUnit(), { file: createPdfFile(name) });

    expect(body.fileName).toBe(name);
    expect((await managerClient.get(body.fileUrl)).headers['content-disposition']).toContain(encodeURIComponent(name));
  });

  test('accepts exactly 20 MB', async () => {
    const response = await uploadDocument(await seedUnit(), { file: createPaddedPdfFile(TWENTY_MEGABYTES) });

    expect(response).toMatchObject({ status: 201, body: { sizeBytes: TWENTY_MEGABYTES } });
  });

  test.each([
    ['20 MB and one byte', 413, 'FILE_TOO_LARGE', createPaddedPdfFile(TWENTY_MEGABYTES + 1).bytes],
    ['an empty file', 415, 'UNSUPPORTED_FILE_TYPE', Buffer.alloc(0)],
    ['plain text', 415, 'UNSUPPORTED_FILE_TYPE', Buffer.from('Not a PDF')],
  ])('refuses %s with %d %s, and stores nothing', async (_description, status, code, bytes) => {
    const unit = await seedUnit();

    expectApiError(await uploadDocument(unit, { file: { name: 'certificate.pdf', bytes } }), status, code);
    expect(await listDocuments(unit)).toEqual([]);
  });

  test.each(['Handover', 'Invoice', undefined])('returns 400 for the type %s', async (type) => {
    expectFieldError(await uploadDocument(await seedUnit(), { type }), 'type');
  });

  test('lists the newest first, across pages', async () => {
    const unit = await seedUnit();
    const documents = [await createDocument(unit), await createDocument(unit), await createDocument(unit)];

    expect(getIds(await listDocuments(unit, { limit: 2 }))).toEqual(getIds(documents).reverse());
  });
});

describe('reviewing', () => {
  test('records who verified a document', async () => {
    const response = await verifyDocument(await createDocument(await seedUnit()));

    expect(response.body).toMatchObject({ status: 'Verified', verifiedBy: managerClient.user.id, rejectReason: null });
  });

  test('verifies a document once for concurrent requests', async () => {
    const document = await createDocument(await seedUnit());

    expect(countStatuses(await sendConcurrently(4, () => verifyDocument(document)))).toEqual({ 200: 1, 409: 3 });
  });

  test.each(['Pending', 'Verified'])('rejects a %s document with its reason', async (status) => {
    const response = await rejectDocument(await createDocument(await seedUnit(), { status }), 'Wrong serial');

    expect(response.body).toMatchObject({ status: 'Rejected', rejectReason: 'Wrong serial', verifiedBy: null });
  });

  test('returns 400 for a rejection without a reason', async () => {
    expectFieldError(await rejectDocument(await createDocument(await seedUnit()), ' '), 'reason');
  });

  test('returns 409 for any review of a rejected document', async () => {
    const document = await createDocument(await seedUnit(), { status: 'Rejected' });

    expectApiError(await verifyDocument(document), 409, 'DOCUMENT_ALREADY_DECIDED');
    expectApiError(await rejectDocument(document, 'Another reason'), 409, 'DOCUMENT_ALREADY_DECIDED');
  });

  test("serves an archived unit's document, and refuses its review", async () => {
    const unit = await seedUnit();
    const document = await createDocument(unit);
    await archiveUnit(unit);

    expect((await managerClient.get(document.fileUrl)).status).toBe(200);
    expectApiError(await verifyDocument(document), 409, 'UNIT_ARCHIVED');
  });

  test('returns 404 for an unknown document', async () => {
    expectApiError(await verifyDocument({ id: UNKNOWN_ID }), 404, 'DOCUMENT_NOT_FOUND');
  });
});

describe('replacing', () => {
  async function createSharedRejectedDocument(unit, otherUnit) {
    const document = await createDocument(unit, { status: 'Rejected' });
    await queryRows('INSERT INTO document_units (unit_id, document_id) VALUES ($1, $2)', [otherUnit.id, document.id]);
    return document;
  }

  test('adds a Pending document that points to the rejected one, which keeps its file', async () => {
    const unit = await seedUnit();
    const oldFile = createPdfFile('old.pdf');
    const oldDocument = await createDocument(unit, { status: 'Rejected', file: oldFile });

    await uploadDocument(unit, { replacesDocumentId: oldDocument.id });

    expect(await listDocuments(unit)).toMatchObject([
      { status: 'Pending', replacesDocumentId: oldDocument.id },
      { id: oldDocument.id, status: 'Rejected' },
    ]);
    expect((await managerClient.get(oldDocument.fileUrl)).body).toEqual(oldFile.bytes);
  });

  test.each(['Pending', 'Verified'])('returns 409 for a %s document', async (status) => {
    const unit = await seedUnit();
    const { id } = await createDocument(unit, { status });

    expectApiError(await uploadDocument(unit, { replacesDocumentId: id }), 409, 'DOCUMENT_NOT_REJECTED');
  });

  test("returns 400 for another unit's document", async () => {
    const { id } = await createDocument(await seedUnit(), { status: 'Rejected' });

    expectFieldError(await uploadDocument(await seedUnit(), { replacesDocumentId: id }), 'replacesDocumentId');
  });

  test('replaces a shared document on each of its units', async () => {
    const [unit, otherUnit] = await seedUnits(2);
    const { id } = await createSharedRejectedDocument(unit, otherUnit);

    const { body: replacement } = await uploadDocument(unit, { replacesDocumentId: id });

    expect(getIds(await listDocuments(otherUnit))).toEqual([replacement.id, id]);
  });

  test("limits an engineer's replacement of a shared document to the assigned units", async () => {
    const [unit, otherUnit] = [await seedUnit({ engineerId: engineerClient.user.id }), await seedUnit()];
    const { id } = await createSharedRejectedDocument(unit, otherUnit);

    const { body: replacement } = await uploadDocument(unit, { replacesDocumentId: id }, engineerClient);

    expect(getIds(await listDocuments(unit))).toEqual([replacement.id, id]);
    expect(getIds(await listDocuments(otherUnit))).toEqual([id]);
  });
});

test('stores a second replacement of one document', async () => {
  const unit = await seedUnit();
  const { id } = await createDocument(unit, { status: 'Rejected' });

  await uploadDocument(unit, { replacesDocumentId: id });
  await uploadDocument(unit, { replacesDocumentId: id });

  expect(await listDocuments(unit)).toMatchObject([{ replacesDocumentId: id }, { replacesDocumentId: id }, { id }]);
});
