// Judges an upload by its content, and computes its hash and thumbnail before the transaction opens.
import { subtle } from 'node:crypto';
import path from 'node:path';
import { ApiError } from '@cellhaul/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { isPdfComplete } from './pdfCompleteness.js';

const MAX_IMAGE_PIXELS = 120_000_000;
const THUMBNAIL_EDGE_PIXELS = 400;
// File systems allow 255 bytes for a name. The remainder is for the extension and for a prefix in an archive.
const MAX_FILE_STEM_BYTES = 200;

export const EXTENSIONS_BY_CONTENT_TYPE = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
};

async function describeContent(bytes, contentType) {
  const sha256 = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
  return { bytes, contentType, sha256, sizeBytes: bytes.length };
}

async function createThumbnail(bytes) {
  try {
    const thumbnailBytes = await sharp(bytes, { failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return describeContent(thumbnailBytes, 'image/jpeg');
  } catch (cause) {
    // sharp's errors have no code.
    throw new ApiError(cause.message.includes('pixel limit') ? 'IMAGE_TOO_LARGE' : 'UNREADABLE_IMAGE', { cause });
  }
}

/** Returns the longest prefix of `text` whose UTF-8 encoding fits in `sizeBytes`. */
function truncateText(text, sizeBytes) {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(sizeBytes)).read);
}

/** Returns `name` without control characters and path separators, and ending in an extension of `contentType`. */
function normalizeFileName(name, contentType) {
  const extensions = EXTENSIONS_BY_CONTENT_TYPE[contentType];
  const printableName = name
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\]/g, '_')
    .trim();
  const extension = path.extname(printableName);
  const hasValidExtension = extensions.includes(extension.toLowerCase());

  const stem = hasValidExtension ? printableName.slice(0, -extension.length) : printableName;
  const shortStem = truncateText(stem, MAX_FILE_STEM_BYTES) || 'file';
  return shortStem + (hasValidExtension ? extension : extensions[0]);
}

async function inspectFile({ name, bytes }, contentTypes, message) {
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!contentTypes.includes(contentType)) throw new ApiError('UNSUPPORTED_FILE_TYPE', { message });
  if (contentType === 'application/pdf' && !isPdfComplete(bytes)) throw new ApiError('INCOMPLETE_PDF');

  const [content, thumbnail] = await Promise.all([
    describeContent(bytes, contentType),
    contentType.startsWith('image/') ? createThumbnail(bytes) : null,
  ]);
  return { ...content, name: normalizeFileName(name, contentType), thumbnail };
}

export function inspectDocument(upload) {
  return inspectFile(upload, Object.keys(EXTENSIONS_BY_CONTENT_TYPE), 'The file must be a PDF, JPEG or PNG');
}

export function inspectPhoto(upload) {
  return inspectFile(upload, ['image/jpeg', 'image/png'], 'A photo must be a JPEG or PNG');
}

export function inspectPdf(upload) {
  return inspectFile(upload, ['application/pdf'], 'The file must be a PDF');
}
