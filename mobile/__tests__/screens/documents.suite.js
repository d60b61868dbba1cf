// Uploading, opening and reviewing documents, and generating, sharing and saving a handover.
import { MAX_FILE_SIZE_BYTES } from '@cellhaul/domain';
import { screen } from '@testing-library/react-native';
import { pressTwice } from '../support/controls.js';
import { enterText, findText, listTexts, pressButton, pressRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { server } from '../support/server.js';

function openUnit(unit, client = server.managerClient) {
  return renderApp({ client, path: `/units/${unit.id}` });
}

async function openDocument({ status, client = server.managerClient }) {
  const unit = await server.createUnit();
  const document = await server.createDocument(unit, { status });
  await renderApp({ client, path: `/units/${unit.id}/documents/${document.id}` });
  await screen.findByTestId('pdf-viewer');
  return unit;
}

async function listDocuments(unit) {
  return (await server.getUnit(unit.id)).documents;
}

describe('upload', () => {
  test('shows the progress of a file, and stores it unchanged with its type and name', async () => {
    const unit = await server.createUnit();
    const { device, proxy } = await openUnit(unit);
    const file = device.createPdf('Prüfbericht 100%.pdf');
    device.setNextDocument(file);
    const releaseResponses = proxy.holdResponses(({ method }) => method === 'POST');

    await pressButton('Upload');
    await pressRole('radio', 'Inspection report');
    await pressButton('Choose file');
    await findText(/^Uploading \d+/);
    releaseResponses();

    await findText('Pending');
    const [document] = await listDocuments(unit);
    expect(document).toMatchObject({ type: 'InspectionReport', fileName: file.name });
    expect((await server.managerClient.get(document.fileUrl)).body).toEqual(device.readFile(file.uri));
  });

  test('takes a photo after the file picker is cancelled, and previews it', async () => {
    const unit = await server.createUnit();
    const { device } = await openUnit(unit);
    device.setNextDocument(null);
    await pressButton('Upload');
    await pressButton('Choose file');

    await pressButton('Take photo');
    await pressButton('Pending');

    await screen.findByLabelText('photo.jpg');
    expect(await listDocuments(unit)).toMatchObject([{ contentType: 'image/jpeg' }]);
  });

  test('refuses a file above 20 MB without sending it', async () => {
    const { device, proxy } = await openUnit(await server.createUnit());
    device.setNextDocument({ ...device.createPdf(), sizeBytes: MAX_FILE_SIZE_BYTES + 1 });

    await pressButton('Upload');
    await pressButton('Choose file');

    await findText('The file is larger than 20 MB');
    expect(proxy.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });

  test('says why the server refused a file that only has the name of a PDF', async () => {
    const unit = await server.createUnit();
    const { device } = await openUnit(unit);
    device.setNextDocument(device.createFile({ name: 'notes.pdf', mimeType: 'application/pdf', bytes: 'Plain text' }));

    await pressButton('Upload');
    await pressButton('Choose file');

    await findText('Not sent');
    await findText(/PDF, JPEG/);
    expect(await listDocuments(unit)).toEqual([]);
  });
});

describe('review', () => {
  test('a manager verifies a document', async () => {
    const unit = await openDocument({ status: 'Pending' });

    await pressButton('Verify');

    await findText(new RegExp(`^Verified by ${server.managerClient.user.name}`));
    expect(await listDocuments(unit)).toMatchObject([{ status: 'Verified' }]);
  });

  test('a manager rejects a verified document with a reason', async () => {
    const unit = await openDocument({ status: 'Verified' });

    await pressButton('Reject');
    await enterText('Reason', 'Issued for another model');
    await pressButton('Reject document');

    await findText(/^Rejected by .+: Issued for another model$/);
    expect(await listDocuments(unit)).toMatchObject([{ status: 'Rejected' }]);
  });

  test('another role has no review buttons', async () => {
    await openDocument({ status: 'Pending', client: await server.createClient('operations') });

    expect(screen.queryAllByLabelText(/Verify|Reject/)).toEqual([]);
  });

  test('a replacement is a new document that points to the rejected one', async () => {
    const unit = await server.createUnit();
    const { id } = await server.createDocument(unit, { type: 'Compliance', status: 'Rejected' });
    await openUnit(unit, await server.createClient('warehouse'));
    await pressButton('Rejected');

    await pressButton('Upload replacement');
    await pressButton('Choose file');

    await findText('Pending');
    expect(listTexts()).toContain('Replaced');
    expect(await listDocuments(unit)).toMatchObject([{ type: 'Compliance', replacesDocumentId: id }, { id }]);
  });
});

describe('handover', () => {
  async function createCertifiedUnit() {
    const unit = await server.createUnitWithoutHistory({ stage: 'Commissioning' });
    await server.createDocument(unit, { status: 'Verified' });
    return unit;
  }

  test('a refusal leads to the pending certificate', async () => {
    const unit = await server.createUnitWithoutHistory({ stage: 'Commissioning' });
    await server.createDocument(unit);
    await openUnit(unit);

    await pressButton('Handover');
    await pressButton('Review the pending certificate');

    expect(await findText('Verify')).toBeOnTheScreen();
  });

  test('a double tap generates one draft while the checklist is open', async () => {
    const unit = await createCertifiedUnit();
    const { adapters } = await openUnit(unit);

    await pressTwice('button', 'Handover');

    await screen.findByTestId('pdf-viewer');
    expect(listTexts()).toContain('Draft');
    expect(adapters.printer.renderPdf).toHaveBeenCalledTimes(1);
  });

  test('shares and saves the stored PDF under its name', async () => {
    const unit = await createCertifiedUnit();
    const { adapters, device } = await openUnit(unit);
    await pressButton('Handover');

    await pressButton('Share');
    await pressButton('Save to phone');

    await findText('Saved to your phone');
    const [{ fileName, fileUrl }] = await listDocuments(unit);
    const [[sharedFile]] = adapters.sharing.shareFile.mock.calls;
    expect(sharedFile).toMatchObject({ name: fileName, mimeType: 'application/pdf' });
    expect(device.readFile(sharedFile.uri)).toEqual((await server.managerClient.get(fileUrl)).body);
    expect(adapters.files.saveToDevice).toHaveBeenCalledWith(sharedFile);
  });

  test('does not open over another screen when the user has left during a slow upload', async () => {
    const { proxy } = await openUnit(await createCertifiedUnit());
    const releaseResponses = proxy.holdResponses(({ method }) => method === 'POST');
    await pressButton('Handover');

    await pressButton('Back');
    await findText('Units by stage');
    releaseResponses();

    await findText(/^Draft handover generated/);
    expect(listTexts()).toContain('Units by stage');
  });
});
