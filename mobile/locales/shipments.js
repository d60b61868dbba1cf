// Text for shipments and live tracking.
import { SHIPMENT_STATUS_NAMES, STAGE_NAMES } from '@cellhaul/domain';
import { formatCalendarDate } from '../utils/formatting.js';
import { formatAge, formatCount } from './common.js';

export const shipmentText = {
  title: 'Shipments',
  detailTitle: 'Shipment',
  search: 'Search reference or place',
  empty: 'No shipments yet',
  emptyHint: 'A shipment carries units from the factory or the warehouse.',
  create: 'New shipment',
  confirmCreate: 'Create shipment',
  created: (reference) => `${reference} created`,
  edit: 'Edit shipment',
  reference: 'Reference',
  origin: 'Origin',
  destination: 'Destination',
  destinationSite: 'Destination site',
  eta: 'Expected arrival',
  route: ({ origin, destination }) => `${origin} → ${destination}`,
  due: (eta) => `Due ${formatCalendarDate(eta)}`,
  overdue: (eta) => `Overdue: due ${formatCalendarDate(eta)}`,
  timeline: 'Timeline',
  addUnits: 'Add units',
  addSelectedUnits: (count) => `Add ${formatCount(count, 'unit')}`,
  unitsAdded: (count) => `${formatCount(count, 'unit')} added`,
  inThisShipment: 'In this shipment',
  inAnotherShipment: 'In another shipment',
  anotherSite: 'Belongs to another site',
  removeUnit: (serial) => `Remove ${serial}`,
  unitRemoved: (serial) => `${serial} removed`,
  noUnits: { title: 'No units yet', message: 'A shipment needs at least one unit before it leaves.' },
  blockingDefect: 'Blocking defect',
  otherSiteUnits: (count) => `This shipment holds ${formatCount(count, 'unit')} for another site`,
  blockingDefects: (count) => `This shipment holds ${formatCount(count, 'unit')} with a blocking defect`,
};

export const statusChangeText = {
  title: 'Change status',
  confirm: (status) => `Set to ${SHIPMENT_STATUS_NAMES[status]}`,
  changed: (reference, status) => `${reference} is now ${SHIPMENT_STATUS_NAMES[status].toLowerCase()}`,
  allReceived: 'Every unit has been received. Mark the shipment as delivered.',
  finalStatus: "This ends the shipment and frees its units for another one. It can't be undone.",
  movedUnits: (count, stage) => `${formatCount(count, 'unit')} will move to ${STAGE_NAMES[stage]}`,
  unmovedUnits: (count) => `${formatCount(count, 'unit')} will not change stage`,
  dispatch: (count) => `Advance ${formatCount(count, 'unit')} to ${STAGE_NAMES.Dispatched}`,
  needsDispatch: (count) =>
    `Warehouse staff still have to advance ${formatCount(count, 'unit')} to ${STAGE_NAMES.Dispatched}`,
  nowAt: (stageName) => `Now at ${stageName}`,
  openItems: 'Open checklist items, which can be completed later',
};

export const checkpointText = {
  add: 'Add checkpoint',
  save: 'Save checkpoint',
  saved: 'Checkpoint saved',
  location: 'Location',
  locationHint: 'Such as Port of Felixstowe, Gate 2',
  time: 'Time',
  position: 'Position',
  usePosition: 'Use my position',
  locating: 'Finding your position…',
  status: 'Shipment status',
  statusIgnored: "The status has changed since this checkpoint's time, so it will stay as it is.",
  keepStatus: (status) => `Stays ${SHIPMENT_STATUS_NAMES[status].toLowerCase()}`,
};

export const trackingText = {
  title: 'Live tracking',
  latestPosition: 'Latest position',
  positionAge: (time, currentTime) => `Position updated ${formatAge(time, currentTime)}`,
  share: 'Share my position',
  shareHint: 'For whoever travels with the load, while the app is open',
  stopSharing: 'Stop sharing',
  stopSharingPosition: 'Stop sharing your position',
  sharingWith: (reference) => `Sharing your position with ${reference}`,
  tracker: "Carrier's tracker",
  trackerHint: ({ hasTrackingToken }) =>
    hasTrackingToken ? 'A tracking code is active' : 'For a driver with no Cellhaul account',
  trackerExplanation:
    'The carrier enters a server address and a tracking code in Traccar Client, or in any GPS logger that speaks the OsmAnd protocol. The code only reports positions for this shipment.',
  createToken: 'Create tracking code',
  replaceToken: 'Replace tracking code',
  revokeToken: 'Revoke tracking code',
  invalidateQuestion: (confirmLabel) => ({
    title: 'Stop the current tracking code?',
    message: 'The carrier sends no more positions until they enter a new code.',
    confirmLabel,
  }),
  revoked: 'Tracking code revoked',
  serverUrl: 'Server URL',
  deviceId: 'Device identifier',
  shownOnce: "Send these now. The code can't be shown again.",
  send: 'Send to carrier',
  carrierMessage: ({ reference, url, token }) =>
    `Tracking for shipment ${reference}. In Traccar Client, enter:\nServer URL: ${url}\nDevice identifier: ${token}`,
};
