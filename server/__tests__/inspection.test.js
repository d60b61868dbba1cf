// Tests how an upload is judged by its content, named and given a thumbnail.
import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inspectDocument, inspectPdf, inspectPhoto } from '../files/inspection.js';
import { createPdfFile } from './support/files.js';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const pdfBytes = createPdfFile().bytes;
const jpegBytes = await createImage(800, 600).jpeg().toBuffer();
const pngBytes = await createImage(800, 600).png().toBuffer();
const webpBytes = await createImage(8, 8).webp().toBuffer();
const zipBytes = Buffer.from(zipSync({ '[Content_Types].xml': pdfBytes }));

describe('type', () => {
  test.each([
    ['application/pdf', pdfBytes],
    ['image/jpeg', jpegBytes],
    ['image/png', pngBytes],
  ])('detects %s whatever the name', async (contentType, bytes) => {
    const sha256 = createHash('sha256').update(bytes).digest('hex');

    expect(await inspectDocument({ name: 'file.txt', bytes })).toMatchObject({
      contentType,
      sha256,
      sizeBytes: bytes.length,
    });
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['HTML', Buffer.from('<!doctype html><p>%PDF-1.4</p>')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['WebP', webpBytes],
    ['ZIP', zipBytes],
  ])('refuses %s', async (_description, bytes) => {
    await expect(inspectDocument({ name: 'file.pdf', bytes })).rejects.toMatchObject({ code: 'UNSUPPORTED_FILE_TYPE' });
  });

  test.each([
    ['inspectPhoto', 'a PDF', inspectPhoto, pdfBytes],
    ['inspectPdf', 'a JPEG', inspectPdf, jpegBytes],
  ])('%s refuses %s', async (_functionName, _description, inspectFile, bytes) => {
    await expect(inspectFile({ name: 'file', bytes })).rejects.toMatchObject({ code: 'UNSUPPORTED_FILE_TYPE' });
  });

  test.each([
    ['JPEG', jpegBytes],
    ['PNG', pngBytes],
  ])('refuses the first half of a %s', async (_format, bytes) => {
    const upload = { name: 'photo', bytes: bytes.subarray(0, bytes.length / 2) };

    await expect(inspectPhoto(upload)).rejects.toMatchObject({ code: 'UNREADABLE_IMAGE' });
  });

  test.each([
    ['JPEG', jpegBytes],
    ['PNG', pngBytes],
    ['ZIP', zipBytes],
  ])('refuses a %s that ends anywhere in its first 64 bytes with status 415', async (_format, bytes) => {
    for (let sizeBytes = 1; sizeBytes <= 64; sizeBytes += 1) {
      await expect(inspectDocument({ name: 'file', bytes: bytes.subarray(0, sizeBytes) })).rejects.toMatchObject({
        status: 415,
      });
    }
  });
});

describe('PDF completeness', () => {
  const REVISION = '1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\nstartxref\n9\n%%EOF';
  const PDF = `%PDF-1.7\n${REVISION}`;
  const LINEARIZED_START = '%PDF-1.7\n2 0 obj\n<</Linearized 1/L 200>>\nendobj\nstartxref\n0\n%%EOF';
  const LINEARIZED_PDF = LINEARIZED_START.padEnd(200 - REVISION.length) + REVISION;

  const inspectText = (text) => inspectDocument({ name: 'certificate.pdf', bytes: Buffer.from(text, 'latin1') });

  test.each([
    ['an incremental update', `${PDF}\r${REVISION}\r`],
    ['linearization', LINEARIZED_PDF],
    ['linearization and an incremental update', `${LINEARIZED_PDF}\n${REVISION}`],
    ['100,000 bytes of padding', PDF + '\0'.repeat(100_000)],
    ['HTML that a web server appended', `${PDF}\n<p>1 object found</p>`],
  ])('accepts a PDF with %s', async (_description, text) => {
    expect((await inspectText(text)).contentType).toBe('application/pdf');
  });

  test.each([
    ['a PDF', PDF],
    ['a linearized PDF', LINEARIZED_PDF],
  ])('refuses %s that is truncated at any byte after its signature', async (_description, text) => {
    for (let sizeBytes = '%PDF-'.length; sizeBytes < text.length; sizeBytes += 1) {
      await expect(inspectText(text.slice(0, sizeBytes))).rejects.toMatchObject({
        status: 415,
        code: 'INCOMPLETE_PDF',
      });
    }
  });

  test('refuses a PDF that is truncated inside an incremental update', async () => {
    await expect(inspectText(`${PDF}\n${REVISION.slice(0, 20)}`)).rejects.toMatchObject({ code: 'INCOMPLETE_PDF' });
  });
});

test.each([
  ['Prüfbericht 证书.PDF', 'Prüfbericht 证书.PDF'],
  ['report', 'report.pdf'],
  ['report.html', 'report.html.pdf'],
  ['re\r\nport\u202e.pdf', 'report.pdf'],
  [' ', 'file.pdf'],
  ['../2026\\report.pdf', '.._2026_report.pdf'],
])('names a PDF that was uploaded as %j %j', async (name, expectedName) => {
  expect((await inspectDocument({ name, bytes: pdfBytes })).name).toBe(expectedName);
});

test('shortens a long name to the 255 bytes that a file system allows, between characters', async () => {
  const { name } = await inspectDocument({ name: `a${'🔋'.repeat(200)}.pdf`, bytes: pdfBytes });

  expect(name).toMatch(/^a🔋+\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

describe('thumbnail', () => {
  async function getThumbnailMetadata(bytes) {
    const { thumbnail } = await inspectPhoto({ name: 'photo', bytes });
    return sharp(thumbnail.bytes).metadata();
  }

  test('is a JPEG with a long edge of 400 px', async () => {
    expect(await getThumbnailMetadata(pngBytes)).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  test('applies the EXIF orientation', async () => {
    const bytes = await createImage(800, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getThumbnailMetadata(bytes)).toMatchObject({ width: 300, height: 400 });
  });
});
