// Reads the rows of one sheet of an XLSX workbook.
import { crc32 } from 'node:zlib';
import { ApiError, createFieldError } from '@cellhaul/domain';
import { unzipSync, zipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import yauzl from 'yauzl';
import { appendRow } from './rows.js';

const MAX_UNPACKED_SIZE_MB = 200;
const MAX_DEFLATE_RATIO = 1032;
const SHEET_LIST_ENTRY = /(\[Content_Types\]\.xml|workbook\d*\.xml|\.rels)$/i;

/** Unpacks nothing. The reader rejects an entry that outgrows its declared size, unless that size is 0. */
function assertUnpackedSize(bytes) {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      sizeBytes += originalSize || size * MAX_DEFLATE_RATIO;
      return false;
    },
  });
  if (sizeBytes > MAX_UNPACKED_SIZE_MB * 1024 * 1024) {
    const message = `The workbook is larger than ${MAX_UNPACKED_SIZE_MB} MB when unpacked. Save the sheet on its own.`;
    throw new ApiError('FILE_TOO_LARGE', { message });
  }
}

/** streamXlsxRows checks no CRC-32, so it would silently skip rows whose bytes were altered. */
async function assertChecksums(bytes) {
  const zipFile = await yauzl.fromBufferPromise(Buffer.from(bytes));
  for await (const entry of zipFile.eachEntry()) {
    let checksum = 0;
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) checksum = crc32(chunk, checksum);
    if (checksum !== entry.crc32) throw new Error(`CRC-32 mismatch in the ZIP entry ${entry.fileName}`);
  }
}

async function listVisibleSheetNames(bytes) {
  // Given the whole workbook, readXlsx would parse all of its text just to list the sheets.
  const entries = unzipSync(bytes, { filter: ({ name }) => SHEET_LIST_ENTRY.test(name) });
  const sheetNames = [];
  await readXlsx(zipSync(entries, { level: 0 }), {
    sheets: ({ name, hidden, veryHidden }) => {
      if (!hidden && !veryHidden) sheetNames.push(name);
      return false;
    },
  });
  return sheetNames;
}

function toCell(value) {
  if (typeof value === 'number') return value;
  // toJSON returns null for a number that is formatted as a date but is too large to be one.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(value ?? '').trim();
}

async function readSheetRows(bytes, requestedSheetName) {
  assertUnpackedSize(bytes);
  await assertChecksums(bytes);
  const sheetNames = await listVisibleSheetNames(bytes);
  const sheetName = requestedSheetName || sheetNames[0];
  if (!sheetNames.includes(sheetName)) {
    throw createFieldError({ sheetName: `Choose one of this workbook's sheets: ${sheetNames.join(', ')}` });
  }

  const rows = [];
  for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetName })) {
    appendRow(rows, { rowNumber: index + 1, cells: values.map(toCell) });
  }
  return { rows, sheetName, sheetNames };
}

/** Reads the first visible sheet unless `sheetName` is given. */
export async function readWorkbookSheet(bytes, sheetName) {
  try {
    return await readSheetRows(bytes, sheetName);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The ZIP, DEFLATE and XML layers share no error class, and fail only on the bytes that the client sent.
    const message = 'The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.';
    throw new ApiError('UNREADABLE_SPREADSHEET', { message });
  }
}
