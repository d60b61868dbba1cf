// The Handlebars environment of the documents that go to a client: their shared styles, partials and value formats.
import { readFileSync } from 'node:fs';
import { DOCUMENT_TYPE_NAMES, STAGE_NAMES } from '@cellhaul/domain';
import Handlebars from 'handlebars';

const MAX_EXCERPT_LENGTH = 200;
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
// The default precision would print a failed 0.9999 as its limit of 1.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 21 });

const TONES_BY_STATUS = {
  Closed: 'success',
  Done: 'success',
  Pass: 'success',
  Verified: 'success',
  Open: 'warning',
  Pending: 'warning',
  Resolved: 'warning',
  Fail: 'danger',
  Rejected: 'danger',
};

function formatQuantity(value, unitSymbol) {
  return `${NUMBER_FORMAT.format(value)} ${unitSymbol}`;
}

function formatExcerpt(text) {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : text;
}

function formatLimits({ minimum, maximum, unitSymbol }) {
  if (minimum == null && maximum == null) return 'none set';
  if (maximum == null) return `min. ${formatQuantity(minimum, unitSymbol)}`;
  if (minimum == null) return `max. ${formatQuantity(maximum, unitSymbol)}`;
  return `${NUMBER_FORMAT.format(minimum)} to ${formatQuantity(maximum, unitSymbol)}`;
}

function formatCoordinates({ latitude, longitude }) {
  const formatDegrees = (degrees) => `${Math.abs(degrees).toFixed(5)}°`;
  return `${formatDegrees(latitude)} ${latitude < 0 ? 'S' : 'N'}, ${formatDegrees(longitude)} ${longitude < 0 ? 'W' : 'E'}`;
}

const handlebars = Handlebars.create();

/** Returns a function from a view's values to its HTML. `{{value}}` escapes the value. */
export function compileView(fileUrl) {
  // Indenting a partial's output would also indent the lines of a user's note.
  return handlebars.compile(readFileSync(fileUrl, 'utf8'), { preventIndent: true });
}

handlebars.registerHelper({
  formatCoordinates,
  formatDate: (date) => DATE_FORMAT.format(new Date(date)),
  formatDocumentType: (type) => DOCUMENT_TYPE_NAMES[type],
  formatExcerpt,
  formatLimits,
  formatQuantity,
  formatStage: (stage) => STAGE_NAMES[stage],
  formatTime: (time) => `${TIME_FORMAT.format(new Date(time))} UTC`,
  getTone: (status) => TONES_BY_STATUS[status] ?? 'neutral',
});
handlebars.registerPartial('baseStyles', compileView(new URL('views/base.css', import.meta.url)));
