// Expands the portfolio's batches into their units, with dates relative to the current time.
import { formatISO, subBusinessDays } from 'date-fns';
import { BATCHES, MODELS, SITES } from './portfolio.js';

const MANUFACTURE_DAY_INDEX = -4;
const ROW_LETTERS = 'ABCDEF';
const PADS_PER_ROW = 6;

export function formatCalendarDate(time) {
  return formatISO(time, { representation: 'date' });
}

export function getUnitIds(units) {
  return units.map(({ id }) => id);
}

function formatSitePosition(index) {
  return `Pad ${ROW_LETTERS[Math.floor(index / PADS_PER_ROW)]}${(index % PADS_PER_ROW) + 1}`;
}

function createBatch(definition, now) {
  const getDay = (dayIndex) => subBusinessDays(now, definition.ageDays - dayIndex);
  const [modelCode, firstNumber] = definition.firstSerial.split('-');

  const units = Array.from({ length: definition.unitCount }, (_, index) => ({
    ...MODELS[modelCode],
    serial: `${modelCode}-${Number(firstNumber) + index}`,
    manufactureDate: formatCalendarDate(getDay(MANUFACTURE_DAY_INDEX)),
  }));
  return { ...definition, getDay, units };
}

/** Returns the batches, each with its `units` and with `getDay(dayIndex)`, the date of a working day of its history. */
export function createBatches(now) {
  const batches = BATCHES.map((definition) => createBatch(definition, now));
  for (const site of Object.values(SITES)) {
    const siteUnits = batches.filter((batch) => batch.site === site).flatMap(({ units }) => units);
    for (const [index, unit] of siteUnits.entries()) unit.sitePosition = formatSitePosition(index);
  }
  return batches;
}
