// Parses a calendar date on a label, whose locale is unknown.
import { z } from 'zod';

const isoDateSchema = z.iso.date();

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

const DATE_FORMATS = [
  { order: 'YMD', pattern: /^(\d{4})(\d{2})(\d{2})$/ },
  { order: 'YMD', pattern: /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?(?:[T ]\d{2}:\d{2}\S*)?$/ },
  { order: 'DMY', pattern: /^(\d{1,2})[-/. ]+(\d{1,2}|[a-z]{3,})[-/., ]+(\d{4})$/i },
  { order: 'MDY', pattern: /^(\d{1,2}|[a-z]{3,})[-/. ]+(\d{1,2})[-/., ]+(\d{4})$/i },
];

/** Returns the month number for digits or an English name, and 0 for an unknown name. */
function parseMonth(text) {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
}

function parseDateInFormat(text, { order, pattern }) {
  const match = text.match(pattern);
  if (!match) return null;

  const [year, month, day] = ['Y', 'M', 'D'].map((part) => match[order.indexOf(part) + 1]);
  const isoDate = [year, parseMonth(month), day].map((part) => String(part).padStart(2, '0')).join('-');
  return /^(?:19|20)/.test(year) && isoDateSchema.safeParse(isoDate).success ? isoDate : null;
}

/** Returns `value` as YYYY-MM-DD, or null unless it has exactly one valid reading: 01/02/2026 has two. */
export function parseDate(value) {
  const text = String(value).trim();
  const isoDates = new Set(DATE_FORMATS.map((format) => parseDateInFormat(text, format)).filter(Boolean));
  return isoDates.size === 1 ? [...isoDates][0] : null;
}
