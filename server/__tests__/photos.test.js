// Tests adding, downloading and removing the photos of checklist entries and defects.
import { randomUUID } from 'node:crypto';
import { getThumbnailUrl, MAX_FILE_SIZE_BYTES } from '@cellhaul/domain';
import { describe, expect, test } from 'vitest';
import { countStatuses, expectApiError, expectFieldError } from './support/assertions.js';
import { createPdfFile, JPEG_FILE } from './support/files.js';
import { getSuccessBody } from './support/fixtures.js';
import { sendConcurrently } from './support/requests.js';
import { createTestContext } from './support/testContext.js';

const { managerClient, warehouseClient, engineerClient, ...fixtures } = await createTestContext();
const { assignUnit, createDefect, getUnit, listTemplateItems, seedUnit } = fixtures;
const [photoItem] = await listTemplateItems('CivilInstallation');

const seedAssignedUnit = (stage = 'CivilInstallation') => seedUnit({ stage, engineerId: engineerClient.user.id });

function uploadPhoto(unit, fields, client = engineerClient) {
  return client.upload('/checklist-photos', { unitId: unit.id, itemId: photoItem.id, file: JPEG_FILE, ...fields });
}

async function addPhoto(unit, fields) {
  const { url } = await getSuccessBody(uploadPhoto(unit, fields));
  return url;
}

describe('adding', () => {
  test('appends each photo to the entry without ticking it', async () => {
    const unit = await seedAssignedUnit();

    const photoUrls = [await addPhoto(unit), await addPhoto(unit)];

    expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ done: false, photoUrls }]);
  });

  test('keeps every one of several concurrent uploads', async () => {
    const unit = await seedAssignedUnit();

    await sendConcurrently(4, () => addPhoto(unit));

    expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ photoUrls: { length: 4 } }]);
  });

  test('ignores a photoUrls list in an entry update', async () => {
    const unit = await seedAssignedUnit();
    const url = await addPhoto(unit);

    await engineerClient.put('/checklist-entries', {
      unitId: unit.id,
      itemId: photoItem.id,
      done: true,
      photoUrls: [],
    });

    expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ done: true, photoUrls: [url] }]);
  });

  test("uses the client's id once", async () => {
    const unit = await seedAssignedUnit();
    const id = randomUUID();

    expect(await uploadPhoto(unit, { id })).toMatchObject({ status: 201, body: { id, url: `/photos/${id}` } });
    expectApiError(await uploadPhoto(unit, { id }), 409, 'ID_IN_USE');
  });

  test.each([
    ['a PDF', 415, 'UNSUPPORTED_FILE_TYPE', createPdfFile().bytes],
    ['an empty file', 415, 'UNSUPPORTED_FILE_TYPE', Buffer.alloc(0)],
    ['a truncated JPEG', 415, 'UNREADABLE_IMAGE', JPEG_FILE.bytes.subarray(0, 200)],
    ['20 MB and one byte', 413, 'FILE_TOO_LARGE', Buffer.concat([JPEG_FILE.bytes], MAX_FILE_SIZE_BYTES + 1)],
  ])('refuses %s with %d %s, and stores no entry', async (_description, status, code, bytes) => {
    const unit = await seedAssignedUnit();

    expectApiError(await uploadPhoto(unit, { file: { name: 'photo.jpg', bytes } }), status, code);
    expect((await getUnit(unit.id)).checklistEntries).toEqual([]);
  });

  test('returns 400 without a file', async () => {
    expectFieldError(await uploadPhoto(await seedAssignedUnit(), { file: undefined }), 'file');
  });

  test("returns 403 to a role that cannot fill in the stage's checklist", async () => {
    expectApiError(await uploadPhoto(await seedAssignedUnit(), {}, warehouseClient), 403, 'CHECKLIST_FORBIDDEN');
  });
});

describe('downloading', () => {
  test('returns the uploaded bytes', async () => {
    const response = await warehouseClient.get(await addPhoto(await seedAssignedUnit()));

    expect(response.headers['content-type']).toBe('image/jpeg');
    expect(response.body).toEqual(JPEG_FILE.bytes);
  });

  test('serves a photo whose bytes were first stored as the thumbnail of another', async () => {
    const unit = await seedAssignedUnit();
    const bytes = await getSuccessBody(engineerClient.get(getThumbnailUrl(await addPhoto(unit))));

    const url = await addPhoto(unit, { file: { name: 'thumbnail.jpg', bytes } });

    expect((await engineerClient.get(url)).body).toEqual(bytes);
    expect((await engineerClient.get(getThumbnailUrl(url))).status).toBe(200);
  });

  test('returns 403 to the uploader once the unit is no longer assigned', async () => {
    const unit = await seedAssignedUnit();
    const url = await addPhoto(unit);

    await assignUnit(unit, null);

    expectApiError(await engineerClient.get(url), 403, 'UNIT_NOT_ASSIGNED');
    expectApiError(await engineerClient.get(getThumbnailUrl(url)), 403, 'UNIT_NOT_ASSIGNED');
  });
});

describe('removing', () => {
  test('removes one photo, and keeps another with the same bytes', async () => {
    const unit = await seedAssignedUnit();
    const [removedUrl, keptUrl] = [await addPhoto(unit), await addPhoto(unit)];

    await getSuccessBody(engineerClient.delete(removedUrl));

    expect((await getUnit(unit.id)).checklistEntries).toMatchObject([{ photoUrls: [keptUrl] }]);
    expectApiError(await engineerClient.get(removedUrl), 404, 'PHOTO_NOT_FOUND');
    expect((await engineerClient.get(keptUrl)).body).toEqual(JPEG_FILE.bytes);
  });

  test('removes a photo once for concurrent requests', async () => {
    const url = await addPhoto(await seedAssignedUnit());

    expect(countStatuses(await sendConcurrently(4, () => engineerClient.delete(url)))).toEqual({ 204: 1, 404: 3 });
  });

  test("returns 403 to a role that cannot fill in the stage's checklist", async () => {
    expectApiError(await warehouseClient.delete(await addPhoto(await seedAssignedUnit())), 403, 'CHECKLIST_FORBIDDEN');
  });

  test('accepts a late photo for a stage that the unit has left, and refuses its removal', async () => {
    const url = await addPhoto(await seedAssignedUnit('DcInstallation'));

    expectApiError(await managerClient.delete(url), 409, 'EVIDENCE_LOCKED');
  });

  test('keeps the photos of a reset checklist readable and permanent', async () => {
    const unit = await seedAssignedUnit('DcInstallation');
    const url = await addPhoto(unit);
    const revert = { fromStage: unit.stage, note: 'Plinth cracked', resetChecklist: true };
    await getSuccessBody(managerClient.post(`/units/${unit.id}/revert`, revert));

    expectApiError(await engineerClient.delete(url), 409, 'EVIDENCE_LOCKED');
    expect((await engineerClient.get(url)).status).toBe(200);
  });
});

test("lists a defect's photo on the defect, and refuses its removal", async () => {
  const unit = await seedAssignedUnit();
  const defect = await createDefect(unit);

  const { url } = await getSuccessBody(engineerClient.upload(`/defects/${defect.id}/photos`, { file: JPEG_FILE }));

  expectApiError(await managerClient.delete(url), 409, 'DEFECT_PHOTO_PERMANENT');
  expect((await getUnit(unit.id)).defects).toMatchObject([{ photoUrls: [url] }]);
});
