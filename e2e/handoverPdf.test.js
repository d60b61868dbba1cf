// Tests the PDF that Chromium prints from a handover of the real server.
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { launchChromium } from '../dev/chromium.js';
import { createHandoverFixtures } from '../server/__tests__/support/handoverFixtures.js';
import { createTestServer } from '../server/__tests__/support/testServer.js';
import { readPdfPages, renderPdf } from './support/pdf.js';

const MARGIN_PT = (14 / 25.4) * 72;
const PAGE_FOOTER = /(Draft · )?Handover record \S+ · Revision \w{12}|Page \d+ of \d+/g;

const browser = await launchChromium();
const browserPage = await browser.newPage({ timezoneId: 'America/Los_Angeles' });
const server = await createTestServer();
afterAll(() => Promise.all([browser.close(), server.close()]));
const fixtures = createHandoverFixtures(await server.createClient('manager'));
await fixtures.retireItemsBefore('DcInstallation');
const { createCertifiedUnit, updateEntry } = fixtures;
const firstItem = await fixtures.findTemplateItem('Commissioning');

async function printHandover(unit) {
  const { html } = await fixtures.getHandover(unit);
  return readPdfPages(await renderPdf(browserPage, html));
}

/** Returns the text that WebKit prints too, which omits the footer. */
function getBodyText(page) {
  return page.text.replace(PAGE_FOOTER, '');
}

async function createPhotoFile(index) {
  const [width, height] = index % 2 === 0 ? [2000, 1500] : [1500, 2000];
  const image = sharp({ create: { width, height, channels: 3, background: { r: index * 8, g: 120, b: 120 } } });
  return { name: 'photo.jpg', bytes: await image.jpeg().toBuffer() };
}

test('draws a Chinese site name, and extracts it as text', async () => {
  const site = await fixtures.createSite({ name: '江苏储能电站' });

  const [page] = await printHandover(await createCertifiedUnit({ siteId: site.id }));

  expect(page.drawnCharacters).toContain('江苏储能电站');
  expect(page.text).toContain('江苏储能电站');
});

test('draws a Cyrillic note, and extracts it as text', async () => {
  const unit = await createCertifiedUnit();
  await updateEntry(unit, firstItem, { note: 'Заземление проверено' });

  const pages = await printHandover(unit);

  expect(pages.map((page) => page.drawnCharacters).join()).toContain('Заземление проверено');
  expect(pages.map((page) => page.text).join()).toContain('Заземление проверено');
});

test.each([0, 1, 12, 30])('prints %i photos with no blank page and none across a page boundary', async (photoCount) => {
  const unit = await createCertifiedUnit();
  for (let index = 0; index < photoCount; index += 1)
    await fixtures.addPhoto(unit, firstItem, await createPhotoFile(index));

  const pages = await printHandover(unit);

  expect(pages.flatMap((page) => page.images)).toHaveLength(photoCount);
  for (const page of pages) {
    expect(getBodyText(page).replaceAll('Draft', '').trim()).not.toBe('');
    expect(
      page.images.filter(({ bottom, top }) => bottom < MARGIN_PT - 1 || top > page.heightPt - MARGIN_PT + 1),
    ).toEqual([]);
  }
});

test('marks every page of a draft without relying on the page footer', async () => {
  const unit = await createCertifiedUnit();
  await updateEntry(unit, firstItem, { note: 'Line\n'.repeat(700) });

  const pages = await printHandover(unit);

  expect(pages.length).toBeGreaterThan(10);
  for (const page of pages) expect(getBodyText(page)).toContain('Draft');
  expect(pages.at(-1).text).toContain('About this record');
});

test('prints a final handover on A4 pages with no draft mark', async () => {
  const pages = await printHandover(await fixtures.createCommissionedUnit());

  for (const { widthPt, heightPt, text } of pages) {
    expect([widthPt, heightPt].map(Math.round)).toEqual([595, 842]);
    expect(text).not.toMatch(/draft/i);
  }
});

test('prints the same dates with the server in Asia/Tokyo and the phone in America/Los_Angeles', async () => {
  const unit = await createCertifiedUnit({ manufactureDate: '2026-03-01' });
  await updateEntry(unit, firstItem, { done: true, at: '2026-04-01T23:30:00Z' });

  const text = (await printHandover(unit)).map((page) => page.text).join();

  expect(text).toContain('Manufactured 1 March 2026');
  expect(text).toContain('1 Apr 2026, 23:30 UTC');
});
