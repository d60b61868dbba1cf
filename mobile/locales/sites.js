// Text for sites.
import { formatNumber } from '../utils/formatting.js';
import { formatCount } from './common.js';

const PHASE_STATES = {
  factory: 'at factory',
  logistics: 'on the way',
  installation: 'installing',
  operation: 'operating',
};

export const siteText = {
  title: 'Sites',
  detailTitle: 'Site',
  search: 'Search name or region',
  empty: { title: 'No sites yet', message: 'A site is where units are installed.' },
  showMap: 'Show map',
  hideMap: 'Hide map',
  noCoordinates: 'None of these sites has coordinates yet',
  partialMap: (count) => `The map covers the first ${formatCount(count, 'site')}. Search to find the others.`,
  create: 'New site',
  confirmCreate: 'Create site',
  created: 'Site created',
  edit: 'Edit site',
  name: 'Site name',
  region: 'Region',
  latitude: 'Latitude',
  longitude: 'Longitude',
  coordinateHint: 'In decimal degrees. South and west are negative.',
  viewUnits: (count) => `View ${formatCount(count, 'unit')}`,
  noUnits: "No units at this site yet. Set it as a unit's site to see its progress here.",
  phaseCount: (phase, count) => `${formatNumber(count)} ${PHASE_STATES[phase]}`,
  progress: (percent) => `${percent} complete`,
  progressLabel: (name) => `Progress of ${name}`,
};
