// Tests the content of a site's handover package.
import { hash } from 'node:crypto';
import path from 'node:path/posix';
import { unzipSync } from 'fflate';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';
import { createDatabase } from '../../database/database.js';
import { getSitePackage } from '../../packages/service.js';
import { createPdfFile, JPEG_FILE } from '../support/files.js';
import { getSuccessBody } from '../support/fixtures.js';
import { createHandoverFixtures } from '../support/handoverFixtures.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer();
afterAll(server.close);
const managerClient = await server.createClient('manager');
const fixtures = createHandoverFixtures(managerClient);
const { createDocument, createHandover, createSite, createUnit } = fixtures;

async function downloadPackage({ id }) {
  const { body, headers } = await managerClient.get(`/sites/${id}/package`);
  const files = unzipSync(body);
  return { headers, files, paths: Object.keys(files), readText: (filePath) => Buffer.from(files[filePath]).toString() };
}

const site = await createSite({ name: 'München <script>' });
const acceptedUnit = await fixtures.createCommissionedUnit({ serial: 'BX-0001', siteId: site.id });
await createDocument(acceptedUnit, { status: 'Verified', file: createPdfFile('CERTIFICATE.pdf') });
await createDocument(acceptedUnit, { status: 'Pending', file: createPdfFile('pending.pdf') });
await createDocument(acceptedUnit, { status: 'Rejected', file: createPdfFile('rejected.pdf') });
const outdatedUnit = await fixtures.createCommissionedUnit({ serial: 'BX-0002', siteId: site.id });
const acceptedHandovers = [await createHandover(acceptedUnit), await createHandover(outdatedUnit)];
const acceptance = await getSuccessBody(fixtures.postAcceptance(site, acceptedHandovers, { clientName: '<script>' }));
await createHandover(outdatedUnit);
const defect = await fixtures.createDefect(outdatedUnit, { description: 'Cut cable' });
await managerClient.upload(`/defects/${defect.id}/photos`, { file: JPEG_FILE });
await createUnit({ serial: 'BX-0003', siteId: site.id, model: '=1+1' });

const { headers, files, paths, readText } = await downloadPackage(site);
const acceptancePath = `acceptances/Acceptance-1-${acceptance.signedAt.slice(0, 10)}`;
const pagePaths = ['index.html', `${acceptancePath}.html`];

test('is a ZIP attachment named after the site', () => {
  expect(headers['content-type']).toBe('application/zip');
  expect(headers['content-disposition']).toMatch(/Handover-package-Munchen-script-\d{4}-\d\d-\d\d\.zip/);
});

test('lists every other file in a manifest in sha256sum format', () => {
  const expectedLines = paths
    .filter((filePath) => filePath !== 'SHA256SUMS.txt')
    .map((filePath) => `${hash('sha256', files[filePath])}  ${filePath}\n`);

  expect(readText('SHA256SUMS.txt')).toBe(expectedLines.join(''));
});

test('checks exactly the stored files that it holds before the download starts', async () => {
  const checkedHashes = new Set();
  const mediaStore = { assertFileExists: (sha256) => checkedHashes.add(sha256) };
  const storedPaths = paths.filter((filePath) => /\.(pdf|jpg)$/.test(filePath));

  await getSitePackage(createDatabase(server), { user: managerClient.user, siteId: site.id }, { mediaStore });

  expect(checkedHashes).toEqual(new Set(storedPaths.map((filePath) => hash('sha256', files[filePath]))));
});

test("holds each unit's latest handover and verified documents", () => {
  expect(paths.filter((filePath) => /^units.*pdf$/.test(filePath))).toEqual([
    'units/BX-0001/Handover-BX-0001.pdf',
    'units/BX-0001/documents/Certificate-certificate.pdf',
    'units/BX-0001/documents/Certificate-CERTIFICATE_2.pdf',
    'units/BX-0002/Outdated-handover-BX-0002.pdf',
    'units/BX-0002/documents/Certificate-certificate.pdf',
  ]);
});

test.each([
  'units/BX-0001/photos/08-Civil-Installation-Anchor-bolts-torqued-to-specification-and-marked.jpg',
  'units/BX-0002/photos/Defect-D1-Cut-cable.jpg',
])('holds the uploaded photo at %s', (filePath) => {
  expect(Buffer.from(files[filePath])).toEqual(JPEG_FILE.bytes);
});

test('holds an accepted handover that a later one has replaced', () => {
  const bytes = files[`${acceptancePath}/Accepted-handover-BX-0002.pdf`];

  expect(hash('sha256', bytes)).toBe(acceptedHandovers[1].sha256);
});

test('shows both signatures and each checksum on the acceptance page', () => {
  const html = readText(`${acceptancePath}.html`);

  expect(html.match(/<path d="M10,60 L10,60 150.5,20"/g)).toHaveLength(2);
  for (const { sha256 } of acceptedHandovers) expect(html).toContain(sha256);
});

test('lists the units that are not ready on the index page, with the reason', () => {
  expect(readText('index.html').replace(/(<[^>]*>|\s)+/g, ' ')).toContain(
    'Reason BX-0002 Commissioning Handover outdated BX-0003 Factory Registered Not yet at Commissioning Acceptances',
  );
});

test('links every file from a page, and links to nothing outside the package', () => {
  const targets = pagePaths.flatMap((pagePath) =>
    [...readText(pagePath).matchAll(/(?:href|src)="([^#"][^"]*)"/g)].map(([, url]) =>
      path.join(path.dirname(pagePath), url),
    ),
  );

  expect(new Set(['index.html', ...targets])).toEqual(new Set(paths));
});

test('escapes typed text on every page', () => {
  for (const html of pagePaths.map(readText)) {
    expect(html).toContain('München &lt;script&gt;');
    expect(html).not.toContain('<script');
  }
});

test('registers every unit, with formulas escaped', () => {
  const rows = parse(readText('unit-register.csv'), { columns: true, bom: true });

  expect(rows).toMatchObject([
    {
      Status: 'Accepted',
      'Handover file': 'units/BX-0001/Handover-BX-0001.pdf',
      'Handover SHA-256': acceptedHandovers[0].sha256,
    },
    { Status: 'Not ready', 'Reason not ready': 'Handover outdated' },
    { 'Serial number': 'BX-0003', Model: "'=1+1", 'Manufacture date': '2026-03-01', 'Handover file': '' },
  ]);
});

test('holds a document that units share once', async () => {
  const otherSite = await createSite();
  const units = [await createUnit({ siteId: otherSite.id }), await createUnit({ siteId: otherSite.id })];
  const document = await createDocument(units[0], { status: 'Verified', file: createPdfFile('UN 38.3.pdf') });
  await server.pool.query('INSERT INTO document_units (unit_id, document_id) VALUES ($1, $2)', [
    units[1].id,
    document.id,
  ]);

  const sitePackage = await downloadPackage(otherSite);

  expect(sitePackage.paths.filter((filePath) => filePath.endsWith('.pdf'))).toEqual([
    'shared-documents/Certificate-UN-38-3.pdf',
  ]);
});

test.each([0, 25, 26])('registers each unit of a site with %i units once', async (unitCount) => {
  const otherSite = await createSite();
  const units = await Promise.all(Array.from({ length: unitCount }, () => createUnit({ siteId: otherSite.id })));

  const register = (await downloadPackage(otherSite)).readText('unit-register.csv');

  expect(register.match(/UNIT-\d+/g) ?? []).toEqual(units.map(({ serial }) => serial));
});
