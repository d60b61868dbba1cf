// Creates and uploads the demo documents, each a one-page PDF.
import { inspectPdf } from '@cellhaul/server/files/inspection.js';
import { format } from 'date-fns';
import { grayscale, PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const MARGIN = 56;
const ROW_HEIGHT = 28;
const HEADER_HEIGHT = 110;
const HEADER_COLOR = rgb(0.12, 0.22, 0.36);
const FOOTER = 'Sample document. It describes no real product or test.';

const FACTORY_TESTS = ['Dielectric withstand', 'Coolant circuit pressure', 'BMS protection', 'Charge and discharge'];
const SITE_TESTS = ['Protective conductor continuity', 'Insulation resistance', 'Polarity', 'Protection settings'];
const TRANSPORT_TESTS = ['T.1 Altitude', 'T.2 Thermal', 'T.3 Vibration', 'T.4 Shock', 'T.5 External short circuit'];

async function createPdfFile({ name, title, fields, testNames, issueTime }) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const page = document.addPage(PageSizes.A4);
  const { width, height } = page.getSize();
  const headerBottom = height - HEADER_HEIGHT;

  page.drawRectangle({ x: 0, y: headerBottom, width, height: HEADER_HEIGHT, color: HEADER_COLOR });
  page.drawText(title, { x: MARGIN, y: headerBottom + 36, size: 22, font: boldFont, color: grayscale(1) });

  const rows = [
    ...Object.entries({ ...fields, Issued: format(issueTime, 'd MMMM yyyy') }),
    ...testNames.map((testName) => [testName, 'Pass']),
  ];
  for (const [index, [label, value]] of rows.entries()) {
    const y = headerBottom - (index + 2) * ROW_HEIGHT;
    page.drawText(label, { x: MARGIN, y, size: 11, font, color: grayscale(0.3) });
    page.drawText(value, { x: width / 2, y, size: 11, font: boldFont });
    page.drawRectangle({ x: MARGIN, y: y - 10, width: width - 2 * MARGIN, height: 0.5, color: grayscale(0.8) });
  }
  page.drawText(FOOTER, { x: MARGIN, y: MARGIN, size: 9, font, color: grayscale(0.4) });
  return inspectPdf({ name, bytes: Buffer.from(await document.save({ useObjectStreams: false })) });
}

async function uploadUnitDocument(demo, { login, unit, type, replacesDocumentId, ...content }) {
  const fields = {
    'Serial number': unit.serial,
    Model: unit.model,
    Rating: `${unit.capacityKwh.toLocaleString('en')} kWh, ${unit.powerKw.toLocaleString('en')} kW`,
  };
  const file = await createPdfFile({ ...content, fields, issueTime: demo.getTime() });
  return demo.callRoute(login, 'POST /units/:unitId/documents', { unitId: unit.id, type, replacesDocumentId, file });
}

export function uploadCertificate(demo, unit) {
  return uploadUnitDocument(demo, {
    login: 'warehouse',
    unit,
    type: 'Certificate',
    name: `FAT certificate ${unit.serial}.pdf`,
    title: 'Factory acceptance test certificate',
    testNames: FACTORY_TESTS,
  });
}

export function uploadInspectionReport(demo, { login, unit, replacesDocumentId }) {
  const revision = replacesDocumentId ? 'B' : 'A';
  return uploadUnitDocument(demo, {
    login,
    unit,
    type: 'InspectionReport',
    replacesDocumentId,
    name: `Inspection report ${unit.serial} rev ${revision}.pdf`,
    title: `Electrical inspection report, revision ${revision}`,
    testNames: SITE_TESTS,
  });
}

/** Stores one document that all of `units` share. */
export async function uploadTransportSummary(demo, units) {
  const [{ model, chemistry }] = units;
  const file = await createPdfFile({
    name: `UN 38.3 summary ${model}.pdf`,
    title: 'UN 38.3 test summary',
    fields: { Model: model, Chemistry: chemistry, 'Serial numbers': `${units[0].serial} to ${units.at(-1).serial}` },
    testNames: TRANSPORT_TESTS,
    issueTime: demo.getTime(),
  });
  const { documentId } = await demo.callBulkAction('warehouse', 'attach-document', { units, type: 'Compliance', file });
  return { id: documentId };
}

export function verifyDocument(demo, document) {
  return demo.callRoute('manager', 'POST /documents/:documentId/verify', { documentId: document.id });
}
