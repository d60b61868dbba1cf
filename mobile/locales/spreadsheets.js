// Text for importing and exporting spreadsheets.
import { formatNumber, formatPercent, joinDetails } from '../utils/formatting.js';
import { formatCount, formatShortList } from './common.js';

const NOUNS_BY_KIND = { units: 'unit', sites: 'site' };
const MAX_LISTED_NAME_COUNT = 5;

function listSiteNames(sites) {
  const names = sites.map(({ name }) => name);
  return formatShortList(names, MAX_LISTED_NAME_COUNT);
}

export const importText = {
  title: (kind) => `Import ${kind}`,
  introductions: {
    units: {
      title: 'Start from a packing list',
      message:
        'A CSV or Excel file with one unit a row, up to 50,000 rows. You see a preview before anything is saved.',
    },
    sites: {
      title: 'Start from a list of sites',
      message: "A CSV or Excel file with each site's name and region. You see a preview before anything is saved.",
    },
  },
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  progress: (fraction) => (fraction < 1 ? `Uploading ${formatPercent(fraction)}` : 'Reading the rows…'),
  rowCount: (count) => formatCount(count, 'row'),
  newCount: (count) => `${formatNumber(count)} new`,
  existingCount: (count) => `${formatNumber(count)} already there`,
  rejectedCount: (count) => `${formatNumber(count)} with errors`,
  sheet: 'Sheet',
  question: ({ text, rowNumber }) => `What does "${text}" in row ${rowNumber} mean?`,
  changeAnswers: 'Change how dates and numbers are read',
  columns: 'Columns',
  fromColumn: (header) => `From "${header}"`,
  example: (value) => `e.g. ${value}`,
  defaultValue: (value) => `Default: ${value}`,
  noColumn: 'No column',
  missingField: 'Choose a column or a default',
  setDefault: 'Set a default value',
  setDefaultHint: 'Used where the file has no value',
  newSites: (sites) => `${formatCount(sites.length, 'site')} will be created: ${listSiteNames(sites)}`,
  unknownSites: (sites) => `These sites don't exist, so their units get no site: ${listSiteNames(sites)}`,
  errors: (listedCount, errorCount) =>
    joinDetails(
      'Rows that will be left out',
      listedCount < errorCount && `First ${formatNumber(listedCount)} of ${formatCount(errorCount, 'error')}`,
    ),
  row: (rowNumber) => `Row ${rowNumber}`,
  confirm: (kind, count) => (count > 0 ? `Import ${formatCount(count, NOUNS_BY_KIND[kind])}` : 'Nothing to import'),
  imported: (kind, { createdCount, rejectedCount }) =>
    joinDetails(
      `${formatCount(createdCount, NOUNS_BY_KIND[kind])} imported`,
      rejectedCount > 0 && `${formatCount(rejectedCount, 'row')} left out`,
    ),
};

export const exportText = {
  formats: { csv: 'Export as CSV', xlsx: 'Export as Excel' },
};
