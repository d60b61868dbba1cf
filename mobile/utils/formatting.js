// Formats dates and numbers in the phone's locale.

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 10 });
const roundedNumberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });
const DATE_PARTS = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME_PARTS = { hour: 'numeric', minute: '2-digit' };
const calendarDateFormat = new Intl.DateTimeFormat(undefined, { ...DATE_PARTS, timeZone: 'UTC' });
const dateTimeFormat = new Intl.DateTimeFormat(undefined, { ...DATE_PARTS, ...TIME_PARTS });
const timeFormat = new Intl.DateTimeFormat(undefined, TIME_PARTS);

export const COORDINATE_DECIMALS = 5;

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatQuantity(value, unitSymbol) {
  return `${formatNumber(value)}\u00a0${unitSymbol}`;
}

/** Rounds down, so that 100% means complete. */
export function formatPercent(fraction) {
  return percentFormat.format(Math.floor(fraction * 100 + Number.EPSILON * 100) / 100);
}

export function formatEnergy(energyKwh) {
  return `${roundedNumberFormat.format(energyKwh / 1000)}\u00a0MWh`;
}

export function formatCoordinates({ latitude, longitude }) {
  return `${latitude.toFixed(COORDINATE_DECIMALS)}, ${longitude.toFixed(COORDINATE_DECIMALS)}`;
}

/** `date` is YYYY-MM-DD, and reads the same in every time zone. */
export function formatCalendarDate(date) {
  return calendarDateFormat.format(new Date(date));
}

export function formatDateTime(time) {
  return dateTimeFormat.format(new Date(time));
}

/** Returns the YYYY-MM-DD that `time` falls on in the phone's time zone. */
export function toCalendarDate(time = new Date()) {
  const padPart = (part) => String(part).padStart(2, '0');
  return `${time.getFullYear()}-${padPart(time.getMonth() + 1)}-${padPart(time.getDate())}`;
}

/** Omits the date when it is today. */
export function formatRecentTime(time) {
  const date = new Date(time);
  return toCalendarDate(date) === toCalendarDate() ? timeFormat.format(date) : dateTimeFormat.format(date);
}

/** Joins the non-empty `parts` of a line of details. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the separator characters of a GS1 or ISO 15434 payload, for which fonts have no glyph. */
export function formatCode(code) {
  return code.replace(/\p{Cc}+/gu, ' ').trim();
}
