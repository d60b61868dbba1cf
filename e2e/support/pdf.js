// Prints HTML to a PDF in Chromium, and reads the text, fonts and images of its pages.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const FONT_STYLE_PATH = createRequire(import.meta.url).resolve('@fontsource-variable/noto-sans-sc/index.css');
const FONT_ORIGIN = 'https://fonts.invalid';

/** Provides the font that a phone has for Chinese and Cyrillic text, under a family name that the documents list. */
async function addFallbackFont(page) {
  await page.route(`${FONT_ORIGIN}/**`, (route) =>
    route.fulfill({
      path: path.join(path.dirname(FONT_STYLE_PATH), new URL(route.request().url()).pathname),
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  const styles = await readFile(FONT_STYLE_PATH, 'utf8');
  await page.addStyleTag({
    content: styles.replaceAll('Noto Sans SC Variable', 'Noto Sans').replaceAll('url(./', `url(${FONT_ORIGIN}/`),
  });
  await page.evaluate(`document.fonts.load('1em "Noto Sans"', document.body.textContent)`);
}

/** Returns the bytes of the PDF. Like iOS, it prints a background only where the style sheet demands it. */
export async function renderPdf(page, html) {
  await page.setContent(html);
  await addFallbackFont(page);
  return page.pdf({ preferCSSPageSize: true });
}

/** Returns `{ bottom, top }` for each image, in points from the bottom of the page and before any clipping. */
function listImageBounds({ fnArray, argsArray }) {
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const bounds = [];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[index]));
    if (operator === OPS.paintImageXObject) {
      const [, , , height, , bottom] = matrices.at(-1);
      bounds.push({ bottom, top: bottom + height });
    }
  }
  return bounds;
}

/** A character that no font has is drawn as glyph 0, an empty box. */
function getDrawnCharacters({ fnArray, argsArray }) {
  const glyphs = fnArray.flatMap((operator, index) => (operator === OPS.showText ? argsArray[index][0] : []));
  return glyphs
    .filter((glyph) => glyph.originalCharCode > 0)
    .map((glyph) => glyph.unicode)
    .join('');
}

async function readPage(page) {
  const [{ items }, operators] = await Promise.all([page.getTextContent(), page.getOperatorList()]);
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    widthPt: width,
    heightPt: height,
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join(''),
    drawnCharacters: getDrawnCharacters(operators),
    images: listImageBounds(operators),
  };
}

/** Returns `{ widthPt, heightPt, text, drawnCharacters, images }` for each page. */
export async function readPdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readPage)));
  } finally {
    await pdf.destroy();
  }
}
