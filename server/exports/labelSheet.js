// Builds the HTML for sheets of adhesive QR labels, which the phone renders to a PDF.
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@cellhaul/domain';
import QRCode from 'qrcode';
import { compileView } from '../handovers/viewEngine.js';
import { listUnitsByIds } from './queries.js';

/** The labels of each stock are centred on the sheet, with no gap between rows. */
export const LABEL_STOCKS = {
  // Avery L7165
  A4: { columnCount: 2, rowCount: 4, widthMm: 99.1, heightMm: 67.7, gapMm: 2.5, leftMm: 4.65, topMm: 13.1 },
  // Avery 5163
  Letter: { columnCount: 2, rowCount: 5, widthMm: 101.6, heightMm: 50.8, gapMm: 4.76, leftMm: 3.97, topMm: 12.7 },
};

// A longer code has modules under 0.7 mm, and scanners differ in how they report characters outside printable ASCII.
const PRINTABLE_CODE = /^[ -~]{1,200}$/;
// The number of characters up to which text fits on its lines at the larger font size.
const SHORT_SERIAL_LENGTH = 14;
const SHORT_POSITION_LENGTH = 10;

const renderView = compileView(new URL('labelSheet.hbs', import.meta.url));

export async function getLabelUnits(database, { unitIds, paperSize }) {
  const units = await listUnitsByIds(database, unitIds);
  if (units.length < unitIds.length) throw new ApiError('UNIT_NOT_FOUND');

  // An archived unit's codes are free, so its label could identify another unit.
  const archivedUnit = units.find(({ archivedAt }) => archivedAt);
  if (archivedUnit) throw new ApiError('UNIT_ARCHIVED', { message: `${archivedUnit.serial} is archived` });
  return { units, paperSize };
}

async function createLabel(unit) {
  // A scan of the serial finds the unit as well.
  const payload = PRINTABLE_CODE.test(unit.qrCode) ? unit.qrCode : unit.serial;
  return {
    ...unit,
    qrCodeSvg: await QRCode.toString(payload, { type: 'svg', errorCorrectionLevel: 'M' }),
    hasShortSerial: unit.serial.length <= SHORT_SERIAL_LENGTH,
    hasShortPosition: unit.sitePosition?.length <= SHORT_POSITION_LENGTH,
  };
}

export async function renderLabelSheet({ units, paperSize }) {
  const stock = LABEL_STOCKS[paperSize];
  const labelsPerSheet = stock.columnCount * stock.rowCount;
  const sheets = [];
  for (let index = 0; index < units.length; index += labelsPerSheet) {
    sheets.push(await Promise.all(units.slice(index, index + labelsPerSheet).map(createLabel)));
    // Encoding is synchronous, so other requests run between sheets.
    await setImmediate();
  }
  return renderView({ paperSize, stock, sheets });
}
