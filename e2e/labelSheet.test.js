// Prints label sheets of the real server in Chromium, and scans each label where its stock has one.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { launchChromium } from '../dev/chromium.js';
import { getIds } from '../server/__tests__/support/assertions.js';
import { getSuccessBody } from '../server/__tests__/support/fixtures.js';
import { createTestContext } from '../server/__tests__/support/testContext.js';
import { LABEL_STOCKS } from '../server/exports/labelSheet.js';
import { readPdfPages, renderPdf } from './support/pdf.js';

// About 150 dpi, a quarter of an office printer's resolution.
const PIXELS_PER_MM = 6;
const MM_PER_POINT = 25.4 / 72;
const PASSPORT_URL = 'https://id.example.com/01/09521234500018/21/A0731?reference='.padEnd(200, 'x');

// Without the binary, zxing-wasm downloads it.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

const browser = await launchChromium();
const browserPage = await browser.newPage();
afterAll(() => browser.close());
const { warehouseClient, createSite, seedUnit, seedUnits } = await createTestContext();

const site = await createSite({ name: 'Mill Lane', region: 'Suffolk' });
const longNamedSite = await createSite({ name: '江苏储能电站'.repeat(33) });
const longestFields = {
  serial: 'W'.repeat(40),
  model: 'GridBlock liquid-cooled '.repeat(8).trim(),
  capacityKwh: 99_999.125,
  powerKw: 49_999.125,
  siteId: longNamedSite.id,
  sitePosition: 'W'.repeat(60),
};
const units = [
  await seedUnit({ serial: 'BX-0001', siteId: site.id, sitePosition: 'Pad B-07' }),
  await seedUnit({ serial: 'A0731', qrCode: PASSPORT_URL }),
  await seedUnit(longestFields),
  await seedUnit({ serial: 'A0732', qrCode: '[)>\u001e06\u001d1TL44\u001dSA0732\u001e\u0004' }),
  await seedUnit({ serial: 'GB5000-2025-03-000733', qrCode: '储'.repeat(800), sitePosition: 'Block 12, row C' }),
  ...(await seedUnits(35, { siteId: site.id })),
];

async function getLabelHtml(labelledUnits, paperSize) {
  const input = { unitIds: getIds(labelledUnits), paperSize };
  return (await getSuccessBody(warehouseClient.post('/exports/label-sheets', input))).html;
}

/** Returns the payload of the code within each label of `stock` on `page`, row by row. */
async function scanPage(pdf, page, stock) {
  const viewport = page.getViewport({ scale: PIXELS_PER_MM * MM_PER_POINT });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;

  const payloads = [];
  for (let index = 0; index < stock.columnCount * stock.rowCount; index += 1) {
    const leftMm = stock.leftMm + (index % stock.columnCount) * (stock.widthMm + stock.gapMm);
    const topMm = stock.topMm + Math.floor(index / stock.columnCount) * stock.heightMm;
    const bounds = [leftMm, topMm, stock.widthMm, stock.heightMm].map((length) => Math.round(length * PIXELS_PER_MM));
    const barcodes = await readBarcodes(context.getImageData(...bounds), { formats: ['QRCode'] });
    payloads.push(...barcodes.map(({ text }) => text));
  }
  return payloads;
}

async function scanLabels(pdfBytes, stock) {
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  onTestFinished(() => pdf.destroy());
  const payloads = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    payloads.push(...(await scanPage(pdf, await pdf.getPage(pageNumber), stock)));
  }
  return payloads;
}

describe.each([
  { paperSize: 'A4', labelsPerSheet: 8, expectedSizeMm: [210, 297] },
  { paperSize: 'Letter', labelsPerSheet: 10, expectedSizeMm: [216, 279] },
])('$paperSize', ({ paperSize, labelsPerSheet, expectedSizeMm }) => {
  const stock = LABEL_STOCKS[paperSize];
  const printLabels = async (labelledUnits) => renderPdf(browserPage, await getLabelHtml(labelledUnits, paperSize));

  test('each code resolves to the unit of its label', async () => {
    const codes = await scanLabels(await printLabels(units), stock);

    const result = await getSuccessBody(warehouseClient.post('/bulk-actions/resolve-codes', { codes }));

    expect(getIds(result.units)).toEqual(getIds(units));
  });

  test("a code keeps the unit's passport link", async () => {
    expect(await scanLabels(await printLabels([units[1]]), stock)).toEqual([PASSPORT_URL]);
  });

  test('a label shows the serial, model, rating, site and position', async () => {
    const [{ text }] = await readPdfPages(await printLabels([units[0]]));

    expect(text).toBe('BX-0001 GridBlock 5000 5,015 kWh · 2,500 kW Mill Lane, Suffolk Pad B-07');
  });

  test.each([
    [labelsPerSheet, 1],
    [labelsPerSheet + 1, 2],
    [4 * labelsPerSheet, 4],
  ])('%i labels take %i pages of that size', async (labelCount, expectedPageCount) => {
    const pages = await readPdfPages(await printLabels(units.slice(0, labelCount)));

    const sizesMm = pages.map((page) => [page.widthPt, page.heightPt].map((size) => Math.round(size * MM_PER_POINT)));
    expect(sizesMm).toEqual(Array(expectedPageCount).fill(expectedSizeMm));
  });

  test('the longest text stays 2 mm inside its label', async () => {
    await browserPage.setContent(await getLabelHtml([units[2]], paperSize));

    const text = await browserPage.locator('.text').evaluate(({ scrollWidth, clientWidth, scrollHeight }) => ({
      hasOverflow: scrollWidth > clientWidth,
      heightMm: (scrollHeight / 96) * 25.4,
    }));

    expect(text.hasOverflow).toBe(false);
    expect(text.heightMm).toBeLessThan(stock.heightMm - 4);
  });
});
