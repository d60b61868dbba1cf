// Renders a handover's content as one HTML document that refers to no file or URL.
import QRCode from 'qrcode';
import { groupRows } from './rowGroups.js';
import { compileView } from './viewEngine.js';

const SHORT_REVISION_LENGTH = 12;
// Nine marks fill the height of a page, so these cover 200 pages. The style sheet clips the unused ones.
const DRAFT_MARKS = Array(9 * 200).fill('Draft');

const renderView = compileView(new URL('views/handover.hbs', import.meta.url));
const partials = {
  handoverStyles: compileView(new URL('views/handover.css', import.meta.url)),
  overview: compileView(new URL('views/overview.hbs', import.meta.url)),
  evidence: compileView(new URL('views/evidence.hbs', import.meta.url)),
};

/** Returns the base64 JPEG of each thumbnail in `content`, by its hash. */
async function readThumbnails({ checks, blockingDefects, punchList }, mediaStore) {
  const photos = [...checks, ...blockingDefects, ...punchList].flatMap(({ photoRows }) => photoRows.flat());
  const thumbnails = {};
  for (const { thumbnailSha256 } of photos) {
    const bytes = await mediaStore.readFile(thumbnailSha256);
    thumbnails[thumbnailSha256] = bytes.toString('base64');
  }
  return thumbnails;
}

async function renderQrCode(text) {
  const svg = await QRCode.toString(text, { type: 'svg', margin: 0 });
  // SVG that is inline in HTML needs no namespace URL.
  return svg.replace(/ xmlns="[^"]+"/, '');
}

export async function renderHandoverHtml({ content, revision, issuerName }, mediaStore) {
  const values = {
    ...content,
    revision,
    shortRevision: revision.slice(0, SHORT_REVISION_LENGTH),
    issuerName,
    issuedAt: new Date(),
    draftMarks: DRAFT_MARKS,
    qrCodeSvg: await renderQrCode(content.unit.serial),
    thumbnails: await readThumbnails(content, mediaStore),
  };
  return renderView(values, { partials, helpers: { groupRows } });
}
