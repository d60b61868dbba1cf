// Interprets a date cell under each order of day, month and year.
import { DATE_ORDERS } from '@cellhaul/domain';
import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const TIME_OF_DAY = /(?:t|\s)\d\d?:\d\d.*/s;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/;
// A date cell that has lost its format shows a day count: these are the years 1982 to 2064.
const DAY_COUNT = /^[345]\d{4}(?:[.,]\d+)?$/;
const DAY_COUNT_EPOCH = new Date(1899, 11, 30);

// `pattern` matches the result of normalizeDateText. A spelling has one date-fns format, or one for each possible order.
const SPELLINGS = [
  { pattern: /^\d{4} \d\d? \d\d?$/, format: 'yyyy M d' },
  { pattern: /^(19|20)\d{6}$/, format: 'yyyyMMdd' },
  { pattern: /^\d{4} [a-z]{3,} \d\d?$/, format: 'yyyy MMMM d' },
  { pattern: /^\d\d? [a-z]{3,} \d{4}$/, format: 'd MMMM yyyy' },
  { pattern: /^\d\d? [a-z]{3,} \d\d$/, format: 'd MMMM yy' },
  { pattern: /^[a-z]{3,} \d\d? \d{4}$/, format: 'MMMM d yyyy' },
  { pattern: /^[a-z]{3,} \d\d? \d\d$/, format: 'MMMM d yy' },
  { pattern: /^\d\d? \d\d? \d{4}$/, formatsByOrder: { DMY: 'd M yyyy', MDY: 'M d yyyy' } },
  { pattern: /^\d\d \d\d \d\d$/, formatsByOrder: { DMY: 'd M yy', MDY: 'M d yy', YMD: 'yy M d' } },
  { pattern: /^\d\d? \d\d? \d\d$/, formatsByOrder: { DMY: 'd M yy', MDY: 'M d yy' } },
];

/** Returns the date's numbers and month name, in lower case and separated by single spaces. */
function normalizeDateText(text) {
  const dateText = text.toLowerCase().replace(TIME_OF_DAY, '').replace(WEEKDAY, '').replace(ORDINAL_SUFFIX, '');
  const parts = dateText.match(/\d+|[a-z]+/g) ?? [];
  return parts.join(' ').replace(/\bsept\b/, 'sep');
}

function parseDate(text, order) {
  if (DAY_COUNT.test(text)) return addDays(DAY_COUNT_EPOCH, Number.parseInt(text, 10));

  const dateText = normalizeDateText(text);
  const spelling = SPELLINGS.find(({ pattern }) => pattern.test(dateText));
  const format = spelling?.format ?? spelling?.formatsByOrder[order];
  if (!format) return null;

  const date = parse(dateText, format, new Date());
  // The only imported date is in the past, so 31/01/24 does not also mean 24 January 2031.
  return format === 'yy M d' && isFuture(date) ? null : date;
}

/** Returns a Map from each of DATE_ORDERS under which `cell` is a date to that date, as YYYY-MM-DD. */
export function interpretDate(cell) {
  const text = String(cell).normalize('NFKC');
  const entries = DATE_ORDERS.map((order) => [order, parseDate(text, order)]).filter(([, date]) => isValid(date));
  return new Map(entries.map(([order, date]) => [order, lightFormat(date, 'yyyy-MM-dd')]));
}
