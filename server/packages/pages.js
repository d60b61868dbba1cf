// Renders the generated files of a site package: the index page, the unit register and the acceptance pages.
import { getAcceptanceStatement, getSignaturePath, STAGE_NAMES } from '@cellhaul/domain';
import { stringify } from 'csv-stringify/sync';
import { compileView } from '../handovers/viewEngine.js';

const REGISTER_COLUMNS = {
  serial: 'Serial number',
  model: 'Model',
  capacityKwh: 'Capacity (kWh)',
  powerKw: 'Power (kW)',
  chemistry: 'Chemistry',
  manufactureDate: 'Manufacture date',
  siteName: 'Site',
  siteRegion: 'Region',
  sitePosition: 'Position on site',
  stageName: 'Stage',
  statusName: 'Status',
  problemName: 'Reason not ready',
  'handoverLink.path': 'Handover file',
  'handover.uploadedAt': 'Handover stored (UTC)',
  'handover.sha256': 'Handover SHA-256',
};

const renderIndexView = compileView(new URL('views/index.hbs', import.meta.url));
const renderAcceptanceView = compileView(new URL('views/acceptance.hbs', import.meta.url));
const partials = { head: compileView(new URL('views/head.hbs', import.meta.url)) };

function getStatusName({ isReady, isAccepted }) {
  if (isAccepted) return 'Accepted';
  return isReady ? 'Ready' : 'Not ready';
}

export function renderIndexPage({ units, ...values }) {
  const summary = {
    readyCount: units.filter(({ isReady }) => isReady).length,
    acceptedCount: units.filter(({ isAccepted }) => isAccepted).length,
    capacityKwh: Math.round(units.reduce((sum, unit) => sum + unit.capacityKwh, 0)),
    notReadyUnits: units.filter(({ isReady }) => !isReady),
  };
  const rows = units.map((unit) => ({ ...unit, statusName: getStatusName(unit) }));
  return renderIndexView({ ...values, ...summary, units: rows }, { partials });
}

export function renderUnitRegister(units) {
  const rows = units.map((unit) => ({ ...unit, stageName: STAGE_NAMES[unit.stage], statusName: getStatusName(unit) }));
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return stringify(rows, {
    columns: REGISTER_COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
  });
}

export function renderAcceptancePage(acceptance) {
  return renderAcceptanceView(acceptance, { partials, helpers: { getAcceptanceStatement, getSignaturePath } });
}
